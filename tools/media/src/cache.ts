import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from './paths';

type CacheKey = string | Buffer;

const getEntryPath = (key: CacheKey) => path.join(CACHE_DIRECTORY, createHash('sha256').update(key).digest('hex'));

export const hasCacheEntry = (key: CacheKey) => existsSync(getEntryPath(key));

export const readCacheEntry = (key: CacheKey) => readFileSync(getEntryPath(key));

/** Atomic, so an interrupted run leaves no truncated entry. */
export const writeCacheEntry = (key: CacheKey, value: string | Buffer) => {
  const entryPath = getEntryPath(key);
  const temporaryPath = `${entryPath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, value);
  renameSync(temporaryPath, entryPath);
};
