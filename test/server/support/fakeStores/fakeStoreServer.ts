import fastify, { type FastifyInstance } from 'fastify';

/** A subscription in store-neutral terms. A test changes its fields, and each fake reports them in its own format. */
export type FakeSubscription = {
  token: string;
  appId: string;
  productId: string;
  accountId?: string;
  state: 'active' | 'grace_period' | 'billing_retry' | 'refunded' | 'pending';
  expiresAtMs: number;
  isAutoRenewOn: boolean;
  isAcknowledged?: boolean;
  isSandbox?: boolean;
};

/** Applies to each request whose URL contains `urlPart`. Without `status`, the request gets no response. */
type Failure = { urlPart?: string; status?: number; body?: unknown };

export const APP_ID = 'com.example.leeward';
export const GRACE_PERIOD_MS = 16 * 86_400_000;

const DEFAULT_TIMEOUT_MS = 30_000;
const NO_RESPONSE_TIMEOUT_MS = 50;

export const startFakeStoreServer = async (
  registerRoutes: (app: FastifyInstance, subscriptions: Map<string, FakeSubscription>) => void
) => {
  const subscriptions = new Map<string, FakeSubscription>();
  const app = fastify({ forceCloseConnections: true });
  let failure: Failure | null = null;

  app.addHook('onRequest', (request, reply, done) => {
    if (!failure || !request.url.includes(failure.urlPart ?? '')) done();
    else if (failure.status) reply.code(failure.status).send(failure.body);
  });
  registerRoutes(app, subscriptions);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    subscriptions,
    setFailure: (newFailure: Failure | null) => {
      failure = newFailure;
    },
    /** Short only while no response is intended, so that a slow machine causes no timeout. */
    getTimeoutMs: () => (failure && !failure.status ? NO_RESPONSE_TIMEOUT_MS : DEFAULT_TIMEOUT_MS),
    stop: () => app.close()
  };
};
