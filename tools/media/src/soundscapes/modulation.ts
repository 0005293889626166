import type { Random } from '../random';

import { type Envelope, LOOP_DURATION_SEC } from './loop';

/** Smooth value noise from `minimum` to `maximum` with a knot about every `intervalSec`. Periodic in the loop. */
export const createDrift = (random: Random, intervalSec: number, minimum: number, maximum: number): Envelope => {
  const knotCount = Math.round(LOOP_DURATION_SEC / intervalSec);
  const knots = Array.from({ length: knotCount }, () => random.nextFloat(minimum, maximum));
  return (timeSec) => {
    const position = (timeSec / LOOP_DURATION_SEC) * knotCount;
    const index = Math.floor(position);
    const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
    return knots[index % knotCount]! * (1 - weight) + knots[(index + 1) % knotCount]! * weight;
  };
};

/** Rises to 1 over `attackSec`, then decays exponentially with the time constant `decaySec`. */
export const createAttackDecay =
  (attackSec: number, decaySec: number): Envelope =>
  (timeSec) =>
    timeSec < attackSec
      ? Math.sin((Math.PI * timeSec) / (2 * attackSec)) ** 2
      : Math.exp((attackSec - timeSec) / decaySec);

/** Event times of a Poisson process whose rate is `maximumRateHz` times `getDensity` (0 to 1). */
export const samplePoissonTimes = (
  random: Random,
  maximumRateHz: number,
  getDensity: Envelope,
  durationSec = LOOP_DURATION_SEC
) => {
  const sampleInterval = () => -Math.log(random.nextUnit()) / maximumRateHz;
  const times: number[] = [];
  for (let timeSec = sampleInterval(); timeSec < durationSec; timeSec += sampleInterval()) {
    if (random.nextUnit() < getDensity(timeSec)) times.push(timeSec);
  }
  return times;
};

/** Event times about `intervalSec` apart, each delayed by up to `jitter` (0 to 1) of an interval. */
export const sampleJitteredTimes = (random: Random, intervalSec: number, jitter: number) => {
  const eventCount = Math.round(LOOP_DURATION_SEC / intervalSec);
  const phase = random.nextUnit();
  return Array.from(
    { length: eventCount },
    (_, index) => ((index + phase + jitter * random.nextUnit()) * LOOP_DURATION_SEC) / eventCount
  );
};
