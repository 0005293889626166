import { AAC_FRAME_LENGTH } from '../audio/samples';
import type { Random } from '../random';

export const SAMPLE_RATE = 44_100;
/** Whole AAC frames, so that the encoder appends no padding. */
export const LOOP_LENGTH = 5184 * AAC_FRAME_LENGTH;
export const LOOP_DURATION_SEC = LOOP_LENGTH / SAMPLE_RATE;

/** Left and right circular buffers. Every operation wraps at LOOP_LENGTH, so the seam needs no crossfade. */
export type Loop = [left: Float32Array, right: Float32Array];
export type Envelope = (timeSec: number) => number;
/** `pan` runs from -1 (left) to 1 (right). */
type Placement = { timeSec: number; gain: number; pan: number };

export const convertDbToGain = (levelDb: number) => 10 ** (levelDb / 20);

export const createLoop = (): Loop => [new Float32Array(LOOP_LENGTH), new Float32Array(LOOP_LENGTH)];

export const measureLoopRms = (channels: Float32Array[]) => {
  let energy = 0;

  for (const channel of channels) {
    for (let index = 0; index < channel.length; index++) {
      energy += channel[index]! ** 2 / channel.length;
    }
  }
  return Math.sqrt(energy / channels.length);
};

const addSamples = (target: Float32Array, samples: Float32Array, offset: number, gain: number) => {
  for (let index = 0; index < samples.length; index++) {
    target[(offset + index) % LOOP_LENGTH]! += samples[index]! * gain;
  }
};

export const addEvent = ([left, right]: Loop, samples: Float32Array, { timeSec, gain, pan }: Placement) => {
  const offset = Math.round(timeSec * SAMPLE_RATE);
  const angle = ((pan + 1) * Math.PI) / 4;
  addSamples(left, samples, offset, gain * Math.cos(angle));
  addSamples(right, samples, offset, gain * Math.sin(angle));
};

/** Sums the layers, each scaled to an RMS level of `levelDb`. */
export const mixLayers = (layers: { loop: Loop; levelDb: number }[]) => {
  const mix = createLoop();
  for (const { loop, levelDb } of layers) {
    const gain = convertDbToGain(levelDb) / measureLoopRms(loop);
    addSamples(mix[0], loop[0], 0, gain);
    addSamples(mix[1], loop[1], 0, gain);
  }
  return mix;
};

/** Returns `loop` with sparse, decaying echoes, as from trees and walls outdoors. */
export const addReflections = (random: Random, loop: Loop, maximumDelaySec: number, gain: number) => {
  const output: Loop = [loop[0].slice(), loop[1].slice()];
  for (const channel of output) {
    for (let index = 0; index < 10; index++) {
      const distance = random.nextFloat(0.1, 1);
      const offset = Math.round(distance * maximumDelaySec * SAMPLE_RATE);
      addSamples(channel, random.pickItem(loop), offset, gain * Math.exp(-2.5 * distance) * random.pickItem([-1, 1]));
    }
  }
  return output;
};
