import type { Random } from '../random';

import { applyEnvelope, type Filter, filterLoop, filterSamples } from './filter';
import { type Envelope, LOOP_LENGTH, SAMPLE_RATE } from './loop';

const createWhiteNoise = (random: Random, length: number) => {
  const samples = new Float32Array(length);
  for (let index = 0; index < length; index++) samples[index] = random.nextFloat(-1, 1);
  return samples;
};

/** Diffuse turbulence: independent noise in each channel. */
export const synthesizeNoiseLoop = (random: Random, filters: Filter[], getGain: Envelope) => {
  const loop = filterLoop([createWhiteNoise(random, LOOP_LENGTH), createWhiteNoise(random, LOOP_LENGTH)], filters);
  for (const channel of loop) applyEnvelope(channel, getGain);
  return loop;
};

export const synthesizeNoiseBurst = (random: Random, durationSec: number, filters: Filter[], getGain: Envelope) => {
  const noise = createWhiteNoise(random, Math.ceil(durationSec * SAMPLE_RATE));
  const samples = filters.reduce((input, filter) => filterSamples(input, filter), noise);
  applyEnvelope(samples, getGain);
  return samples;
};

/** A short contact force that excites a damped surface resonance at `frequencyHz`. */
export const synthesizeImpact = (random: Random, frequencyHz: number, decaySec: number, quality: number) => {
  const durationSec = 7 * decaySec + (2 * quality) / frequencyHz;
  const force = createWhiteNoise(random, Math.ceil(durationSec * SAMPLE_RATE));
  for (let index = 0; index < force.length; index++) force[index]! *= Math.exp(-index / (decaySec * SAMPLE_RATE));
  return filterSamples(force, { type: 'bandpass', frequencyHz, quality });
};

/** An air bubble ringing at its Minnaert frequency. The pitch rises as the bubble nears the surface. */
export const synthesizeBubble = (radiusMm: number, pitchRise: number) => {
  const frequencyHz = 3260 / radiusMm;
  const decayRate = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  const samples = new Float32Array(Math.ceil((6 / decayRate) * SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) {
    const timeSec = index / SAMPLE_RATE;
    const cycleCount = frequencyHz * timeSec * (1 + (pitchRise * decayRate * timeSec) / 2);
    samples[index] = Math.min(1, cycleCount) * Math.exp(-decayRate * timeSec) * Math.sin(2 * Math.PI * cycleCount);
  }
  return samples;
};

/** Gain of a source placed uniformly on a ring around the listener, 1 to `maximumDistance` away: few are near. */
export const sampleDistanceGain = (random: Random, maximumDistance: number) =>
  1 / Math.sqrt(random.nextFloat(1, maximumDistance ** 2));
