import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRandom } from '../random';

import { measureLoopSeam } from './loopSeam';

const SAMPLE_RATE = 8000;
const createSignal = (getSample) =>
  Float32Array.from({ length: 4 * SAMPLE_RATE }, (_, index) => getSample(index / SAMPLE_RATE));
const createNoise = (getGain) => {
  const random = createRandom('noise');
  return createSignal((timeSec) => getGain(timeSec) * random.nextFloat(-1, 1));
};

test('the seam of steady noise does not stand out', () => {
  const samples = createNoise(() => 1);
  const { clickDb, dipDb } = measureLoopSeam(samples, SAMPLE_RATE);
  assert.ok(Math.max(clickDb, dipDb) < 0);
});

test('a tone that ends at its peak has a click', () => {
  const samples = createSignal((timeSec) => Math.sin(2 * Math.PI * 50.0625 * timeSec));
  assert.ok(measureLoopSeam(samples, SAMPLE_RATE).clickDb > 0);
});

test('noise that fades in and out has a dip', () => {
  const samples = createNoise((timeSec) => Math.min(1, timeSec / 0.02, (4 - timeSec) / 0.02));
  assert.ok(measureLoopSeam(samples, SAMPLE_RATE).dipDb > 0);
});
