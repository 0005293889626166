import type { ServerContext } from '../context';
import type { App } from '../http/app';

import { authenticateRequest, type Session } from './session';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }

  interface FastifyContextConfig {
    /** Exempts the route from the session check. */
    isPublic?: boolean;
  }
}

/** Requires a session on every route that does not opt out. It runs before the body is read. */
export const registerSessionHook = (app: App, context: ServerContext): void => {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.session = await authenticateRequest(context, request);
  });
};
