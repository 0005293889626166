import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 30_000;

export const waitUntil = async (isDone) => {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`The condition was not met within ${WAIT_TIMEOUT_MS} ms.`);
    await sleep(5);
  }
};

/** Waits until another connection is blocked by a lock that `client` holds. */
export const waitForBlockedQuery = (client) => {
  const statement = 'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))';
  return waitUntil(async () => (await client.query(statement)).rowCount > 0);
};
