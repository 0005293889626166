import type { ServerContext } from '../context';
import type { App } from '../http/app';

export const registerCompassRoutes = (_app: App, _context: ServerContext): void => {};
