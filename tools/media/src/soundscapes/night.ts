import type { Random } from '../random';

import { createBandFilters } from './filter';
import { addEvent, addReflections, createLoop, mixLayers, SAMPLE_RATE } from './loop';
import { createDrift, sampleJitteredTimes } from './modulation';
import { synthesizeNoiseLoop } from './sources';

type Cricket = { carrierHz: number; intervalSec: number; gain: number; pan: number };

const PULSE_INTERVAL_SEC = 0.032;
const PULSE_DURATION_SEC = 0.02;
const NEAR_CRICKETS: Cricket[] = [
  { carrierHz: 4150, intervalSec: 0.82, gain: 1, pan: -0.5 },
  { carrierHz: 4500, intervalSec: 1.13, gain: 0.65, pan: 0.6 },
  { carrierHz: 3700, intervalSec: 1.61, gain: 0.45, pan: 0.1 }
];

/** Each wing closure is one pulse, whose pitch falls slightly as the wing slows. */
const synthesizeChirp = (carrierHz: number, pulseCount: number) => {
  const samples = new Float32Array(Math.floor(pulseCount * PULSE_INTERVAL_SEC * SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) {
    const pulseTimeSec = (index / SAMPLE_RATE) % PULSE_INTERVAL_SEC;
    const progress = Math.min(1, pulseTimeSec / PULSE_DURATION_SEC);
    const gain = Math.sin(Math.PI * progress) ** 2 * Math.min(1, 0.5 + index / samples.length);
    samples[index] = gain * Math.sin(2 * Math.PI * carrierHz * pulseTimeSec * (1.02 - 0.02 * progress));
  }
  return samples;
};

const synthesizeCrickets = (random: Random, crickets: Cricket[]) => {
  const loop = createLoop();
  for (const { carrierHz, intervalSec, gain, pan } of crickets) {
    // The cricket is silent while this is negative.
    const getActivity = createDrift(random, 5, -0.25, 1);
    const times = sampleJitteredTimes(random, intervalSec, 0.12).filter((timeSec) => getActivity(timeSec) > 0);
    for (const timeSec of times) {
      const chirp = synthesizeChirp(carrierHz * random.nextFloat(0.995, 1.005), random.nextInteger(3, 4));
      addEvent(loop, chirp, { timeSec, gain: gain * getActivity(timeSec) ** 0.25, pan });
    }
  }
  return loop;
};

export const synthesizeNight = (random: Random) => {
  const distantCrickets = Array.from({ length: 16 }, () => ({
    carrierHz: random.nextFloat(2900, 4900),
    intervalSec: random.nextFloat(0.35, 0.8),
    gain: random.nextFloat(0.4, 1),
    pan: random.nextFloat(-1, 1)
  }));
  const getBreeze = createDrift(random, 7, 0.7, 1);
  return mixLayers([
    { loop: addReflections(random, synthesizeCrickets(random, NEAR_CRICKETS), 0.16, 0.12), levelDb: 0 },
    { loop: addReflections(random, synthesizeCrickets(random, distantCrickets), 0.4, 0.9), levelDb: -9 },
    { loop: synthesizeNoiseLoop(random, createBandFilters(45, 100), getBreeze), levelDb: -2 },
    { loop: synthesizeNoiseLoop(random, createBandFilters(300, 1100), getBreeze), levelDb: -13 }
  ]);
};
