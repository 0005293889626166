import { type Envelope, type Loop, LOOP_LENGTH, SAMPLE_RATE } from './loop';

/** Samples between two evaluations of an envelope. */
const CONTROL_INTERVAL = 32;

export type Filter = { type: 'lowpass' | 'bandpass' | 'highpass'; frequencyHz: number | Envelope; quality?: number };

/**
 * Two-pole state-variable filter (trapezoidal integration), which stays stable while `frequencyHz` is modulated.
 * The last `warmUpLength` samples are run first, which makes the output of a circular input circular too.
 */
export const filterSamples = (
  input: Float32Array,
  { type, frequencyHz, quality = Math.SQRT1_2 }: Filter,
  warmUpLength = 0
) => {
  const output = new Float32Array(input.length);
  const damping = 1 / quality;
  let coefficient = 0;
  let bandState = 0;
  let lowState = 0;
  for (let position = -warmUpLength; position < input.length; position++) {
    const index = position < 0 ? position + input.length : position;
    if (index % CONTROL_INTERVAL === 0) {
      const cutoffHz = typeof frequencyHz === 'number' ? frequencyHz : frequencyHz(index / SAMPLE_RATE);
      coefficient = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
    }
    const high =
      (input[index]! - (damping + coefficient) * bandState - lowState) / (1 + coefficient * (damping + coefficient));
    const band = coefficient * high + bandState;
    const low = coefficient * band + lowState;
    bandState = coefficient * high + band;
    lowState = coefficient * band + low;
    output[index] = type === 'lowpass' ? low : type === 'bandpass' ? band : high;
  }
  return output;
};

export const filterLoop = (loop: Loop, filters: Filter[]) => {
  const warmUpLength = LOOP_LENGTH / 64;
  return filters.reduce<Loop>(
    ([left, right], filter) => [filterSamples(left, filter, warmUpLength), filterSamples(right, filter, warmUpLength)],
    loop
  );
};

export const createBandFilters = (lowHz: number | Envelope, highHz: number | Envelope): Filter[] => [
  { type: 'highpass', frequencyHz: lowHz },
  { type: 'lowpass', frequencyHz: highHz }
];

/** Multiplies `samples` by `getGain` in place. */
export const applyEnvelope = (samples: Float32Array, getGain: Envelope) => {
  let gain = 0;
  for (let index = 0; index < samples.length; index++) {
    if (index % CONTROL_INTERVAL === 0) gain = getGain(index / SAMPLE_RATE);
    samples[index]! *= gain;
  }
};
