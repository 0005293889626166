import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { concatenateFloats, decodeFloats, encodeFloats } from '../audio/samples';
import { createRandom } from '../random';
import { runCommand, runWithTemporaryDirectory } from '../system';

import type { Frame, Voice } from './types';

/** Voiced frames are pulses below this frequency and noise above it. Full-band pulses cause an audible buzz. */
const CROSSOVER_HZ = 5000;
const KERNEL_RADIUS_SEC = 0.0005;

/** Adds a low-passed impulse (a Hann-windowed sinc) at a fractional sample position. */
const addLowPassImpulse = (output: Float32Array, position: number, amplitude: number, sampleRate: number) => {
  const radius = KERNEL_RADIUS_SEC * sampleRate;
  const bandwidth = (2 * CROSSOVER_HZ) / sampleRate;
  for (let index = Math.ceil(position - radius); index < position + radius; index++) {
    const angle = Math.PI * (index - position);
    const sinc = angle === 0 ? bandwidth : Math.sin(angle * bandwidth) / angle;
    output[index] = (output[index] ?? 0) + amplitude * sinc * (0.5 + 0.5 * Math.cos(angle / radius));
  }
};

const createExcitation = (frames: Frame[], samplesPerFrame: number, sampleRate: number) => {
  const excitation = new Float32Array((frames.length - 1) * samplesPerFrame);
  const random = createRandom('excitation');
  let phase = 0;
  for (let index = 0; index < excitation.length; index++) {
    const noise = Math.sqrt(3) * random.nextFloat(-1, 1);
    excitation[index] = (excitation[index] ?? 0) + noise;

    const pitchHz = frames[Math.round(index / samplesPerFrame)]?.pitchHz;
    if (!pitchHz) {
      phase = 1;
      continue;
    }
    addLowPassImpulse(excitation, index, -noise, sampleRate);
    const period = sampleRate / pitchHz;
    if (phase >= 1) {
      phase -= 1;
      addLowPassImpulse(excitation, index - phase * period, Math.sqrt(period), sampleRate);
    }
    phase += 1 / period;
  }
  return excitation;
};

/** Returns samples at the voice's sample rate, scaled to the range -1 to 1. */
export const synthesizeWaveform = (frames: Frame[], frameDurationSec: number, voice: Voice) =>
  runWithTemporaryDirectory((directory) => {
    const samplesPerFrame = Math.round(frameDurationSec * voice.sampleRate);
    const cepstrumPath = path.join(directory, 'cepstrum');
    writeFileSync(cepstrumPath, encodeFloats(concatenateFloats(frames.map(({ cepstrum }) => cepstrum))));
    const excitation = createExcitation(frames, samplesPerFrame, voice.sampleRate);
    const filterArgs = ['-m', voice.cepstrumLength - 1, '-a', voice.allPassConstant, '-p', samplesPerFrame, '-P', 5];
    const output = runCommand('sptk', ['mlsadf', ...filterArgs, cepstrumPath], encodeFloats(excitation));
    return decodeFloats(output).map((sample) => sample / 2 ** 15);
  });
