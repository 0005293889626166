import type { Random } from '../random';

import { createBandFilters, filterLoop } from './filter';
import { addEvent, addReflections, createLoop, type Loop, mixLayers } from './loop';
import { createAttackDecay, createDrift, sampleJitteredTimes } from './modulation';
import { ROOF, synthesizeDrops } from './rain';
import { synthesizeNoiseBurst, synthesizeNoiseLoop } from './sources';

const CHANNEL_SEGMENT_COUNT = 6;

/** Farther segments of the lightning channel arrive later, and air absorption leaves them quieter and duller. */
const addThunder = (random: Random, loop: Loop, startSec: number) => {
  const proximity = random.nextFloat(0.5, 1);
  const bearing = random.nextFloat(-0.45, 0.45);
  let timeSec = startSec;
  for (let index = 0; index < CHANNEL_SEGMENT_COUNT; index++) {
    const gain = proximity * 0.78 ** index;
    const getEnergy = createAttackDecay(random.nextFloat(0.35, 0.9), random.nextFloat(0.9, 1.6));
    const getRoughness = createDrift(random, random.nextFloat(0.05, 0.13), 0.25, 1);
    const filters = createBandFilters(45, (time) => 120 + 420 * gain ** 2 * getEnergy(time));
    const rumble = synthesizeNoiseBurst(random, 11, filters, (time) => getEnergy(time) * getRoughness(time));
    addEvent(loop, rumble, { timeSec, gain: Math.sqrt(gain), pan: bearing + random.nextFloat(-0.5, 0.5) });
    timeSec += random.nextFloat(0.5, 1.6);
  }
};

/** Distant thunder and rain on the roof, both heard from indoors. */
export const synthesizeStorm = (random: Random) => {
  const thunder = createLoop();
  for (const timeSec of sampleJitteredTimes(random, 20, 0.5)) addThunder(random, thunder, timeSec);
  const getIntensity = createDrift(random, 6, 0.65, 1);
  const roof = synthesizeDrops(random, { ...ROOF, dropRateHz: 420, highHz: 1000 }, getIntensity);
  return mixLayers([
    { loop: filterLoop(addReflections(random, thunder, 1.2, 0.35), createBandFilters(30, 2400)), levelDb: 0 },
    { loop: filterLoop(roof, createBandFilters(80, 1800)), levelDb: -7 },
    { loop: synthesizeNoiseLoop(random, createBandFilters(70, 250), getIntensity), levelDb: -8 }
  ]);
};
