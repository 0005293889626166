import { FULL_TURN } from '../drawing/geometry';

type Animatable = number | { [key: string]: Animatable };
export type Keyframe<Value> = [timeSec: number, value: Value];

/** Eases from 0 at `start` to 1 at `end`, and is constant outside that range. */
export const easeBetween = (value: number, start: number, end: number) => {
  const progress = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return (1 - Math.cos(Math.PI * progress)) / 2;
};

/** Eases up to 1 after `startSec` and back to 0 by `endSec`. */
export const easeWindow = (timeSec: number, startSec: number, endSec: number, fadeSec = 0.7) =>
  easeBetween(timeSec, startSec, startSec + fadeSec) * easeBetween(timeSec, endSec, endSec - fadeSec);

/** Sine wave from -1 to 1. `phase` is in cycles. */
export const sampleSine = (timeSec: number, periodSec: number, phase = 0) =>
  Math.sin(FULL_TURN * (timeSec / periodSec + phase));

/** Linear interpolation of a number, or of every number in a nested object. */
export const interpolateValues = <Value extends Animatable>(from: Value, to: Value, amount: number): Value => {
  if (typeof from === 'number') return (from + ((to as number) - from) * amount) as Value;
  const targets = to as Record<string, Animatable>;
  const entries = Object.entries(from).map(([key, value]) => [key, interpolateValues(value, targets[key]!, amount)]);
  return Object.fromEntries(entries);
};

/** Eases between `keyframes`, which are in time order, and holds the first and last values. */
export const sampleKeyframes = <Value extends Animatable>(timeSec: number, keyframes: Keyframe<Value>[]) => {
  const nextIndex = keyframes.findIndex(([keyframeSec]) => keyframeSec > timeSec);
  if (nextIndex === -1) return keyframes.at(-1)![1];
  if (nextIndex === 0) return keyframes[0]![1];
  const [startSec, from] = keyframes[nextIndex - 1]!;
  const [endSec, to] = keyframes[nextIndex]!;
  return interpolateValues(from, to, easeBetween(timeSec, startSec, endSec));
};
