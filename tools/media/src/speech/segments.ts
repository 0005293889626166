import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { decodeFloats } from '../audio/samples';
import { runCommand, runWithTemporaryDirectory } from '../system';

import type { Segment, Voice } from './types';

/** Label times are in units of 100 ns. */
const TIME_UNITS_PER_FRAME = 50_000;
const ALIGNED_LABEL = /^(\d+) (\d+) [^-]+-([^+]+)\+/gm;

/** Runs the acoustic model on the labels of one sentence. */
export const generateSegments = (labels: string, voice: Voice): Promise<Segment[]> =>
  runWithTemporaryDirectory((directory) => {
    const labelPath = path.join(directory, 'labels');
    const alignmentPath = path.join(directory, 'alignment');
    const cepstrumPath = path.join(directory, 'cepstrum');
    const pitchPath = path.join(directory, 'pitch');
    const outputArgs = ['-od', alignmentPath, '-om', cepstrumPath, '-of', pitchPath];
    writeFileSync(labelPath, labels);
    // One sample per frame minimises the work of the built-in vocoder, whose output is unused.
    runCommand('hts_engine', ['-m', voice.modelPath, '-s', 200, '-p', 1, ...outputArgs, labelPath]);

    const cepstra = decodeFloats(readFileSync(cepstrumPath));
    const frames = Array.from(decodeFloats(readFileSync(pitchPath)), (logPitch, index) => ({
      cepstrum: cepstra.subarray(index * voice.cepstrumLength, (index + 1) * voice.cepstrumLength),
      pitchHz: Math.exp(logPitch)
    }));
    return [...readFileSync(alignmentPath, 'utf8').matchAll(ALIGNED_LABEL)].map(([, start, end, phone]) => ({
      phone: String(phone),
      frames: frames.slice(Number(start) / TIME_UNITS_PER_FRAME, Number(end) / TIME_UNITS_PER_FRAME)
    }));
  });
