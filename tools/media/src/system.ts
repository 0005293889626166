import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the standard output. On a non-zero exit code, throws an error that includes the standard error. */
export const runCommand = (command: string, args: (string | number)[], input?: Buffer) =>
  execFileSync(command, args.map(String), { input, maxBuffer: Infinity, stdio: 'pipe' });

export const runWithTemporaryDirectory = async <T>(callback: (directory: string) => T | Promise<T>) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'leeward-media-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
};
