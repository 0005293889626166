import type { ServerContext } from '../context';
import type { App } from '../http/app';

import { registerLoginRoutes } from './loginRoutes';
import { registerPasswordRoutes } from './passwordRoutes';
import { registerRegistrationRoutes } from './registrationRoutes';

export const registerAuthRoutes = (app: App, context: ServerContext): void => {
  registerRegistrationRoutes(app, context);
  registerLoginRoutes(app, context);
  registerPasswordRoutes(app, context);
};
