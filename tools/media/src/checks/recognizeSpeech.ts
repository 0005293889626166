import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { TimeRange } from '../../../../domain/src/content/types';
import { runFfmpeg } from '../audio/ffmpeg';
import { hasCacheEntry, readCacheEntry, writeCacheEntry } from '../cache';
import { runCommand, runWithTemporaryDirectory } from '../system';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const PADDING_SEC = 0.1;

const getByteOffset = (seconds: number) => Math.round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE;

/** Uses the general US English models, which know nothing of the scripts. */
const runPocketSphinx = (clips: Buffer[]) =>
  runWithTemporaryDirectory((directory) => {
    const controlPath = path.join(directory, 'control');
    const hypothesisPath = path.join(directory, 'hypotheses');
    clips.forEach((clip, index) => writeFileSync(path.join(directory, `${index}.raw`), clip));
    writeFileSync(controlPath, [...clips.keys()].join('\n'));
    const inputArgs = ['-adcin', 'yes', '-cepdir', directory, '-cepext', '.raw', '-ctl', controlPath];
    runCommand('pocketsphinx_batch', [...inputArgs, '-hyp', hypothesisPath]);
    return readFileSync(hypothesisPath, 'utf8');
  });

/** Returns the text recognised in each of `ranges` of the encoded file. */
export const recognizeSpeech = async (filePath: string, ranges: TimeRange[]) => {
  const audio = runFfmpeg(['-i', filePath, '-ac', 1, '-ar', SAMPLE_RATE, '-f', 's16le', '-']);
  const clips = ranges.map(({ startSec, endSec }) =>
    audio.subarray(getByteOffset(startSec - PADDING_SEC), getByteOffset(endSec + PADDING_SEC))
  );
  const cacheKey = Buffer.concat(clips);
  if (!hasCacheEntry(cacheKey)) writeCacheEntry(cacheKey, await runPocketSphinx(clips));
  // Each line has the format "text (clip score)".
  const lines = readCacheEntry(cacheKey).toString().trimEnd().split('\n');
  return lines.map((line) => line.slice(0, line.lastIndexOf('(')).trim());
};
