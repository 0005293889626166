import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';

import { DEV_SETTINGS } from '../../../dev/server/devSettings';

import { type RequestOptions, sendRequest } from './sendRequest';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
export const RELEASE_PUBLIC_URL = 'https://api.example';

export const buildReleaseServer = () => execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });

const createReleaseEnvironment = (settings: Record<string, string>) => ({
  LISTEN_HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: RELEASE_PUBLIC_URL,
  MAIL_FROM: 'hello@example.com',
  DATA_KEY: DEV_SETTINGS.dataKeys[0].toString('base64'),
  ...settings
});

/** Runs a Node.js program until it logs its URL. Rejects with its stderr if it exits first. */
export const startServerProcess = async (nodeArguments: string[], environment: Record<string, string>) => {
  const child = spawn(process.execPath, nodeArguments, { env: environment });
  const errorOutput = readText(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = line.match(/listening at (http:[^"]+)/);
      if (match) resolve(match[1]);
    });
    void exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await errorOutput}`)));
  });

  return {
    url,
    pid: child.pid,
    request: (method: string, route: string, options?: RequestOptions) =>
      sendRequest(method, `${url}${route}`, options),
    /** Resolves with the exit code. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    }
  };
};

/** Starts the built release server. `settings` must include DATABASE_URL and SMTP_URL. */
export const startReleaseServer = (settings: Record<string, string>) =>
  startServerProcess([path.join(SERVER_DIRECTORY, 'dist/main.js')], createReleaseEnvironment(settings));

export const runAdminCommand = (command: string, settings: Record<string, string>) =>
  execFileSync(process.execPath, [path.join(SERVER_DIRECTORY, 'dist/admin.js'), command], {
    env: createReleaseEnvironment(settings),
    encoding: 'utf8'
  });
