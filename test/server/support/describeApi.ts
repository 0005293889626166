import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer';

/** Runs one server for the enclosing Jest suite. The returned object is filled in before the first test. */
export const setUpTestServer = (options?: TestServerOptions) => {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => {
    server.clock.reset();
    server.mailbox.isAvailable = true;
  });
  afterAll(() => server.stop());
  return server;
};

/** Defines the same Jest suite on the PostgreSQL stores and on the in-memory stores. */
export const describeApi = (title: string, defineTests: (server: TestServer) => void, options?: TestServerOptions) =>
  describe.each(['postgres', 'memory'] as const)(`${title} (%s)`, (storeKind) => {
    defineTests(setUpTestServer({ ...options, storeKind }));
  });
