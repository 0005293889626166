import type { Random } from '../random';

import { createBandFilters, filterLoop } from './filter';
import { addEvent, addReflections, createLoop, mixLayers } from './loop';
import { createDrift, samplePoissonTimes } from './modulation';
import { sampleDistanceGain, synthesizeImpact, synthesizeNoiseLoop } from './sources';

/** Wood fibres fracture in short clusters. */
const synthesizeCrackles = (random: Random) => {
  const loop = createLoop();
  const getActivity = createDrift(random, 0.15, 0.3, 1);
  for (const timeSec of samplePoissonTimes(random, 110, (time) => getActivity(time) ** 4)) {
    const crackle = synthesizeImpact(
      random,
      random.nextLogFloat(3000, 10_000),
      random.nextLogFloat(0.0002, 0.001),
      1.2
    );
    addEvent(loop, crackle, { timeSec, gain: sampleDistanceGain(random, 16), pan: random.nextFloat(-0.6, 0.6) });
  }
  return addReflections(random, loop, 0.03, 0.2);
};

/** Pockets of steam burst and make the log resonate. */
const synthesizePops = (random: Random) => {
  const loop = createLoop();
  for (const timeSec of samplePoissonTimes(random, 4, createDrift(random, 3, 0.2, 1))) {
    const pop = synthesizeImpact(random, random.nextLogFloat(700, 3200), random.nextLogFloat(0.0008, 0.003), 3);
    addEvent(loop, pop, { timeSec, gain: sampleDistanceGain(random, 7), pan: random.nextFloat(-0.4, 0.4) });
  }
  return addReflections(random, loop, 0.05, 0.25);
};

export const synthesizeFire = (random: Random) => {
  const combustion = synthesizeNoiseLoop(random, createBandFilters(42, 95), createDrift(random, 0.25, 0.75, 1));
  const flames = synthesizeNoiseLoop(
    random,
    createBandFilters(150, createDrift(random, 0.2, 300, 800)),
    createDrift(random, 0.11, 0.3, 1)
  );
  const steam = synthesizeNoiseLoop(random, createBandFilters(6500, 9000), createDrift(random, 0.35, 0.7, 1));
  const mix = mixLayers([
    { loop: combustion, levelDb: -2 },
    { loop: flames, levelDb: -19 },
    { loop: steam, levelDb: -8 },
    { loop: synthesizeCrackles(random), levelDb: -12 },
    { loop: synthesizePops(random), levelDb: -19 }
  ]);
  return filterLoop(mix, createBandFilters(30, 12_000));
};
