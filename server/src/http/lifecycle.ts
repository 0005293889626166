import { StartupError } from '../StartupError';

import type { App } from './app';

const IDLE_CHECK_INTERVAL_MS = 50;

export const startListening = async (app: App, host: string, port: number): Promise<void> => {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}): free that port or set PORT.`);
  });
};

/** Lets requests in progress finish for up to `timeoutMs`. A paused media stream would otherwise block forever. */
export const stopListening = async (app: App, timeoutMs: number): Promise<void> => {
  // A keep-alive connection that was busy when closing began would stay open after its response.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
};
