import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

type ExpoOptions = { projectRoot: string; env?: Record<string, string | undefined> };

/** Offline mode, because the project uses no Expo account or hosted Expo service. */
export const spawnExpo = (args: string[], { projectRoot, env }: ExpoOptions) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env }
  });

export const runExpo = async (args: string[], options: ExpoOptions): Promise<void> => {
  const [exitCode] = await once(spawnExpo(args, options), 'exit');
  if (exitCode !== 0) throw new Error(`"expo ${args.join(' ')}" exited with code ${exitCode}.`);
};
