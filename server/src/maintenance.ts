import { sendAppleRevocations } from './apple/revocation';
import type { App } from './http/app';
import { recheckDuePurchases } from './purchases/recheck';
import { MINUTE_MS } from './clock';
import type { ServerContext } from './context';

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;

declare module 'fastify' {
  interface FastifyInstance {
    /** Deletes expired rows, retries Apple revocations and rechecks purchases. Instances may run it concurrently. */
    runMaintenance: () => Promise<void>;
  }
}

export const registerMaintenance = (app: App, context: ServerContext): void => {
  const { stores, clock, logger } = context;
  let timer: ReturnType<typeof setInterval> | undefined;

  app.decorate('runMaintenance', async () => {
    for (const store of [stores.sessions, stores.pendingActions, stores.rateLimits]) {
      await store.deleteExpired(clock.now());
    }
    await sendAppleRevocations(context, await stores.pendingActions.listByPurpose('apple_revocation'));
    await recheckDuePurchases(context);
  });

  app.addHook('onListen', async () => {
    timer = setInterval(() => {
      app.runMaintenance().catch((error: unknown) => logger.error({ err: error }, 'Maintenance failed.'));
    }, MAINTENANCE_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
};
