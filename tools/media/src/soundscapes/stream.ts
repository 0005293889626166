import type { Random } from '../random';

import { createBandFilters } from './filter';
import { addEvent, addReflections, createLoop, mixLayers } from './loop';
import { createDrift, samplePoissonTimes } from './modulation';
import { sampleDistanceGain, synthesizeBubble, synthesizeNoiseLoop } from './sources';

/** Places where water falls over a stone and entrains air. A deeper one makes fewer and larger bubbles. */
const BUBBLE_SOURCES = [
  { radiusMm: 5, rateHz: 45, pan: 0.15, levelDb: -13 },
  { radiusMm: 3, rateHz: 260, pan: -0.5, levelDb: -6 },
  { radiusMm: 2, rateHz: 420, pan: 0.5, levelDb: -5 },
  { radiusMm: 1.1, rateHz: 700, pan: -0.25, levelDb: -6 },
  { radiusMm: 0.55, rateHz: 1100, pan: 0.2, levelDb: -6 }
];

const synthesizeBubbleSource = (random: Random, { radiusMm, rateHz, pan }: (typeof BUBBLE_SOURCES)[number]) => {
  const loop = createLoop();
  const getFlow = createDrift(random, 4, 0.65, 1);
  // Bubbles form in short clusters of similar size, which is heard as gurgling.
  const getClusterDensity = createDrift(random, 0.07, 0.15, 1);
  const getClusterScale = createDrift(random, 0.11, 0.75, 1.3);
  const getDensity = (timeSec: number) => getFlow(timeSec) * getClusterDensity(timeSec) ** 3;
  for (const timeSec of samplePoissonTimes(random, rateHz, getDensity)) {
    const scale = getClusterScale(timeSec) * random.nextLogFloat(0.7, 1.45);
    const bubble = synthesizeBubble(radiusMm * scale, random.nextFloat(0.03, 0.16));
    addEvent(loop, bubble, { timeSec, gain: sampleDistanceGain(random, 30), pan: pan + random.nextFloat(-0.4, 0.4) });
  }
  return loop;
};

export const synthesizeStream = (random: Random) => {
  const bubbles = mixLayers(
    BUBBLE_SOURCES.map((source) => ({ loop: synthesizeBubbleSource(random, source), levelDb: source.levelDb }))
  );
  const current = synthesizeNoiseLoop(random, createBandFilters(500, 4500), createDrift(random, 0.3, 0.75, 1));
  const deepWater = synthesizeNoiseLoop(random, createBandFilters(110, 380), createDrift(random, 0.2, 0.5, 1));
  return mixLayers([
    { loop: addReflections(random, bubbles, 0.07, 0.25), levelDb: 0 },
    { loop: current, levelDb: -8 },
    { loop: deepWater, levelDb: -18 }
  ]);
};
