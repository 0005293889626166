import { registerAppleRoutes } from './apple/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerCompassRoutes } from './compass/routes';
import { registerContentRoutes } from './content/routes';
import { registerCourseRoutes } from './courses/routes';
import { createSigner } from './crypto/signer';
import type { App } from './http/app';
import { createApp } from './http/createApp';
import { registerHealthRoute } from './http/healthRoute';
import { registerOpenApi } from './http/openApi';
import { registerMapRoutes } from './maps/routes';
import { registerMeRoutes } from './me/routes';
import { registerMediaRoutes } from './media/routes';
import { registerPurchaseRoutes } from './purchases/routes';
import { createRateLimiter } from './rateLimits/rateLimiter';
import { registerSessionHook } from './sessions/sessionHook';
import { registerSyncRoutes } from './sync/routes';
import type { ServerContext, ServerOptions } from './context';
import { registerMaintenance } from './maintenance';

const ROUTE_REGISTRARS: ((app: App, context: ServerContext) => void | Promise<void>)[] = [
  registerHealthRoute,
  registerAuthRoutes,
  registerAppleRoutes,
  registerMeRoutes,
  registerContentRoutes,
  registerMediaRoutes,
  registerMapRoutes,
  registerSyncRoutes,
  registerCompassRoutes,
  registerCourseRoutes,
  registerPurchaseRoutes
];

/** Builds the API over the given dependencies. The caller starts listening, and closes `stores` after the server. */
export const createServer = async ({ dataKeys, ...options }: ServerOptions): Promise<App> => {
  const app = await createApp(options);
  const signer = createSigner(dataKeys);
  const rateLimiter = createRateLimiter(options.stores.rateLimits, signer, options.clock);
  const context: ServerContext = { ...options, signer, rateLimiter, logger: app.log };

  await registerOpenApi(app);
  registerSessionHook(app, context);
  registerMaintenance(app, context);
  // Each feature gets its own scope, so its plugins and hooks do not apply to the others.
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await app.register(async (scope: App) => registerRoutes(scope, context));
  }
  return app;
};
