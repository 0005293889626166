import { createRandom, type Random } from '../random';

import { synthesizeBrownNoise } from './brownNoise';
import { synthesizeFire } from './fire';
import { convertDbToGain, type Loop, measureLoopRms, SAMPLE_RATE } from './loop';
import { synthesizeNight } from './night';
import { synthesizeOcean } from './ocean';
import { synthesizeRain } from './rain';
import { synthesizeStorm } from './storm';
import { synthesizeStream } from './stream';
import { synthesizeWind } from './wind';

/** Leaves headroom for AAC overshoot, so that true peaks stay under -1 dBTP. */
const PEAK_CEILING = convertDbToGain(-4);

/** `rmsDb` is in dBFS. It is lower for sounds with sharp peaks or with most energy near 4 kHz. */
const SOUNDSCAPES: Record<string, { synthesize: (random: Random) => Loop; rmsDb: number }> = {
  rain: { synthesize: synthesizeRain, rmsDb: -29 },
  ocean: { synthesize: synthesizeOcean, rmsDb: -28 },
  stream: { synthesize: synthesizeStream, rmsDb: -30 },
  wind: { synthesize: synthesizeWind, rmsDb: -25 },
  fire: { synthesize: synthesizeFire, rmsDb: -33 },
  night: { synthesize: synthesizeNight, rmsDb: -33 },
  storm: { synthesize: synthesizeStorm, rmsDb: -26 },
  'brown-noise': { synthesize: synthesizeBrownNoise, rmsDb: -24 }
};

/** Returns a seamless stereo loop at its final level. */
export const synthesizeSoundscape = (name: string) => {
  const soundscape = SOUNDSCAPES[name];
  if (!soundscape) {
    throw new Error(`Unknown soundscape "${name}". Expected one of: ${Object.keys(SOUNDSCAPES).join(', ')}.`);
  }
  const loop = soundscape.synthesize(createRandom(name));
  const gain = convertDbToGain(soundscape.rmsDb) / measureLoopRms(loop);
  const limitSample = (sample: number) => PEAK_CEILING * Math.tanh((sample * gain) / PEAK_CEILING);
  return { sampleRate: SAMPLE_RATE, left: loop[0].map(limitSample), right: loop[1].map(limitSample) };
};
