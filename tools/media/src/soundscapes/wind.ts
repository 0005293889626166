import type { Random } from '../random';

import { createBandFilters, type Filter } from './filter';
import { type Envelope, mixLayers } from './loop';
import { createDrift } from './modulation';
import { synthesizeNoiseLoop } from './sources';

const STROUHAL_NUMBER = 0.2;

/** Vortex shedding behind a branch: the pitch is proportional to the wind speed (m/s). */
const synthesizeAeolianTone = (random: Random, getSpeed: Envelope, diameterMm: number, lagSec: number) => {
  const frequencyHz: Envelope = (timeSec) => (STROUHAL_NUMBER * getSpeed(timeSec + lagSec) * 1000) / diameterMm;
  return synthesizeNoiseLoop(
    random,
    [{ type: 'bandpass', frequencyHz, quality: 14 }],
    (timeSec) => getSpeed(timeSec + lagSec) ** 2.5
  );
};

export const synthesizeWind = (random: Random) => {
  const getGust = createDrift(random, 5.5, 4.5, 10);
  const getEddy = createDrift(random, 0.9, 0.92, 1.08);
  const getFlutter = createDrift(random, 0.06, 0.55, 1);
  const getSpeed: Envelope = (timeSec) => getGust(timeSec) * getEddy(timeSec);

  const turbulenceFilters: Filter[] = [
    ...createBandFilters(70, (timeSec) => 22 * getSpeed(timeSec)),
    { type: 'lowpass', frequencyHz: 900 }
  ];
  const turbulence = synthesizeNoiseLoop(random, turbulenceFilters, getSpeed);
  const leaves = synthesizeNoiseLoop(
    random,
    createBandFilters(900, 4000),
    (timeSec) => getSpeed(timeSec) ** 2 * getFlutter(timeSec)
  );
  return mixLayers([
    { loop: turbulence, levelDb: 0 },
    { loop: synthesizeAeolianTone(random, getSpeed, 7, 0), levelDb: -9 },
    { loop: synthesizeAeolianTone(random, getSpeed, 4, 0.6), levelDb: -17 },
    { loop: synthesizeAeolianTone(random, getSpeed, 2.1, 1.1), levelDb: -25 },
    { loop: leaves, levelDb: -27 }
  ]);
};
