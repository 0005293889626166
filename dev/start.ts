import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { StartupError } from '../server/src/StartupError';
import { spawnExpo } from '../tools/build/expoCli';

import { startDevServer } from './server/startDevServer';

const API_PORT = process.env.PORT ?? '4000';
const APP_PORT = process.env.APP_PORT ?? '8081';

const printAddresses = ({ url, inboxUrl, accounts }: Awaited<ReturnType<typeof startDevServer>>) => {
  console.log(`\nApp    http://localhost:${APP_PORT}\nAPI    ${url}\nInbox  ${inboxUrl}\n\nSample accounts`);
  for (const { email, password, description } of accounts) console.log(`  ${email}  ${password}  (${description})`);
  console.log();
};

const runDevEnvironment = async () => {
  const { values } = parseArgs({ options: { memory: { type: 'boolean' } } });
  const server = await startDevServer({ storeKind: values.memory ? 'memory' : 'postgres', port: Number(API_PORT) });
  printAddresses(server);

  const expo = spawnExpo(['start', '--port', APP_PORT], {
    projectRoot: __dirname,
    env: { EXPO_PUBLIC_DEV_API_PORT: API_PORT }
  });
  // Expo reads Ctrl-C itself while it owns the terminal, so its exit is the one signal to stop the server.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = exitCode ?? 0;
};

runDevEnvironment().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
