import path from 'node:path';
import fastify from 'fastify';
import httpProxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';

import { REPOSITORY_ROOT } from '../../../tools/build/expoCli';
import { startTestServer } from '../../server/support/startTestServer';

export const DEV_WEB_DIRECTORY = process.env.WEB_DIRECTORY ?? path.join(REPOSITORY_ROOT, 'dev/dist');

/** Serves the web app, with the real server on a new PostgreSQL database behind `/api`, as a reverse proxy would. */
export const startWebApp = async (webDirectory = DEV_WEB_DIRECTORY) => {
  const proxy = fastify({ forceCloseConnections: true });
  await proxy.register(httpProxy, { prefix: '/api', upstream: '', replyOptions: { getUpstream: () => server.url } });
  if (process.env.METRO_URL) {
    await proxy.register(httpProxy, { upstream: process.env.METRO_URL });
  } else {
    await proxy.register(staticFiles, { root: webDirectory });
    proxy.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  }
  const url = await proxy.listen({ host: '127.0.0.1', port: 0 });
  const server = await startTestServer({ storeKind: 'postgres', publicUrl: `${url}/api` });

  const stop = async () => {
    await proxy.close();
    await server.stop();
  };
  return { url, server, stop };
};
