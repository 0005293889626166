import type { Random } from '../random';

import { createBandFilters, filterLoop } from './filter';
import { addEvent, addReflections, createLoop, type Envelope, mixLayers } from './loop';
import { createDrift, samplePoissonTimes } from './modulation';
import { sampleDistanceGain, synthesizeBubble, synthesizeImpact, synthesizeNoiseLoop } from './sources';

type Surface = { dropRateHz: number; lowHz: number; highHz: number; decaySec: number; quality: number };

const PAVING: Surface = { dropRateHz: 1100, lowHz: 3500, highHz: 11_000, decaySec: 0.0005, quality: 0.9 };
const LEAVES: Surface = { dropRateHz: 260, lowHz: 600, highHz: 2600, decaySec: 0.0016, quality: 2 };
export const ROOF: Surface = { dropRateHz: 130, lowHz: 130, highHz: 700, decaySec: 0.003, quality: 2.5 };

export const synthesizeDrops = (random: Random, surface: Surface, getIntensity: Envelope) => {
  const loop = createLoop();
  for (const timeSec of samplePoissonTimes(random, surface.dropRateHz, getIntensity)) {
    const frequencyHz = random.nextLogFloat(surface.lowHz, surface.highHz);
    const drop = synthesizeImpact(random, frequencyHz, surface.decaySec * random.nextFloat(0.5, 1.5), surface.quality);
    addEvent(loop, drop, { timeSec, gain: sampleDistanceGain(random, 20), pan: random.nextFloat(-0.9, 0.9) });
  }
  return loop;
};

const synthesizePuddles = (random: Random, getIntensity: Envelope) => {
  const loop = createLoop();
  for (const timeSec of samplePoissonTimes(random, 22, getIntensity)) {
    const bubble = synthesizeBubble(random.nextLogFloat(0.7, 3), random.nextFloat(0.04, 0.14));
    addEvent(loop, bubble, { timeSec, gain: sampleDistanceGain(random, 9), pan: random.nextFloat(-0.8, 0.8) });
  }
  return addReflections(random, loop, 0.12, 0.3);
};

/** Single drops on four surfaces, over the merged sound of distant ones. */
export const synthesizeRain = (random: Random) => {
  const getIntensity = createDrift(random, 8, 0.5, 1);
  const mix = mixLayers([
    { loop: synthesizeDrops(random, PAVING, getIntensity), levelDb: -7 },
    { loop: synthesizeDrops(random, LEAVES, getIntensity), levelDb: -7 },
    { loop: synthesizeDrops(random, ROOF, getIntensity), levelDb: -10 },
    { loop: synthesizePuddles(random, getIntensity), levelDb: -19 },
    { loop: synthesizeNoiseLoop(random, createBandFilters(5500, 9500), getIntensity), levelDb: -7 },
    { loop: synthesizeNoiseLoop(random, createBandFilters(350, 1400), getIntensity), levelDb: -8 },
    { loop: synthesizeNoiseLoop(random, createBandFilters(80, 200), getIntensity), levelDb: -11 }
  ]);
  return filterLoop(mix, createBandFilters(40, 12_000));
};
