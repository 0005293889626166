import type { Random } from '../random';

import { createBandFilters, filterLoop } from './filter';
import { addEvent, createLoop, type Loop, mixLayers } from './loop';
import { createAttackDecay, createDrift, sampleJitteredTimes, samplePoissonTimes } from './modulation';
import {
  sampleDistanceGain,
  synthesizeBubble,
  synthesizeImpact,
  synthesizeNoiseBurst,
  synthesizeNoiseLoop
} from './sources';

type Breaker = { timeSec: number; gain: number; pan: number };

/** Each wave breaks in three sections that run along the shore, from the left or from the right. */
const sampleBreakers = (random: Random): Breaker[] =>
  sampleJitteredTimes(random, 9.3, 0.62).flatMap((startSec) => {
    const height = random.nextFloat(0.42, 1);
    const direction = random.pickItem([-1, 1]);
    return [-0.65, 0, 0.65].map((pan, index) => ({
      timeSec: startSec + index * random.nextFloat(0.4, 0.85),
      gain: height * random.nextFloat(0.65, 1),
      pan: pan * direction
    }));
  });

/** The collapsing crest: brightest at impact, then duller as the water slows. */
const addCollapse = (random: Random, loop: Loop, breaker: Breaker) => {
  const getEnergy = createAttackDecay(random.nextFloat(1.1, 1.8), random.nextFloat(1.2, 1.8));
  const getTurbulence = createDrift(random, 0.09, 0.65, 1);
  const filters = createBandFilters(170, (timeSec) => 450 + 1300 * getEnergy(timeSec) ** 1.5);
  addEvent(
    loop,
    synthesizeNoiseBurst(random, 12, filters, (timeSec) => getEnergy(timeSec) * getTurbulence(timeSec)),
    breaker
  );
};

/** Foam that runs up the beach after the collapse. */
const addFoam = (random: Random, loop: Loop, breaker: Breaker) => {
  const getEnergy = createAttackDecay(random.nextFloat(0.7, 1.3), random.nextFloat(1.4, 2));
  const getTurbulence = createDrift(random, 0.04, 0.6, 1);
  const filters = createBandFilters((timeSec) => 1000 + 350 * timeSec, 6500);
  const foam = synthesizeNoiseBurst(random, 12, filters, (timeSec) => getEnergy(timeSec) * getTurbulence(timeSec));
  addEvent(loop, foam, { ...breaker, timeSec: breaker.timeSec + 1 });
};

const addSplashes = (random: Random, loop: Loop, breaker: Breaker) => {
  const getEnergy = createAttackDecay(0.5, 1.7);
  for (const delaySec of samplePoissonTimes(random, 900, getEnergy, 8)) {
    const isSpray = random.nextUnit() < 0.06;
    const samples = isSpray
      ? synthesizeImpact(random, random.nextLogFloat(1200, 5000), random.nextLogFloat(0.006, 0.03), 1.5)
      : synthesizeBubble(random.nextLogFloat(0.5, 6), 0.08);
    addEvent(loop, samples, {
      timeSec: breaker.timeSec + 1.1 + delaySec,
      gain: breaker.gain * (isSpray ? 2.5 : 1) * (0.3 + 0.7 * getEnergy(delaySec)) * sampleDistanceGain(random, 7),
      pan: breaker.pan + random.nextFloat(-0.3, 0.3)
    });
  }
};

export const synthesizeOcean = (random: Random) => {
  const collapses = createLoop();
  const foam = createLoop();
  const splashes = createLoop();
  for (const breaker of sampleBreakers(random)) {
    addCollapse(random, collapses, breaker);
    addFoam(random, foam, breaker);
    addSplashes(random, splashes, breaker);
  }
  const distantSurf = synthesizeNoiseLoop(random, createBandFilters(90, 750), createDrift(random, 3, 0.65, 1));
  const mix = mixLayers([
    { loop: collapses, levelDb: -2 },
    { loop: foam, levelDb: -8 },
    { loop: splashes, levelDb: -10 },
    { loop: distantSurf, levelDb: -7 }
  ]);
  return filterLoop(mix, createBandFilters(40, 12_000));
};
