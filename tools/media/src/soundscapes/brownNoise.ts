import type { Random } from '../random';

import { synthesizeNoiseLoop } from './sources';

/** Above its centre frequency a band-pass filter is an integrator: the spectrum falls by 6 dB an octave. */
export const synthesizeBrownNoise = (random: Random) =>
  synthesizeNoiseLoop(random, [{ type: 'bandpass', frequencyHz: 70, quality: 0.45 }], () => 1);
