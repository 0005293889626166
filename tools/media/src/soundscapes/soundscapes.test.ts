import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRandom } from '../random';

import { filterSamples } from './filter';
import { synthesizeSoundscape } from './index';
import { addEvent, createLoop, LOOP_DURATION_SEC, LOOP_LENGTH, SAMPLE_RATE } from './loop';
import { createDrift } from './modulation';

test('an event that passes the end of the loop continues at its start', () => {
  const loop = createLoop();
  addEvent(loop, Float32Array.of(1, 2, 3), { timeSec: (LOOP_LENGTH - 1) / SAMPLE_RATE, gain: 1, pan: -1 });
  assert.deepEqual([loop[0].at(-1), loop[0][0], loop[0][1]], [1, 2, 3]);
});

test('a drift ends at its starting value', () => {
  const getValue = createDrift(createRandom('drift'), 7, 0, 1);
  assert.ok(Math.abs(getValue(LOOP_DURATION_SEC - 0.001) - getValue(0)) < 1e-6);
});

test('a filter with a warm-up has no start transient', () => {
  const output = filterSamples(new Float32Array(4096).fill(1), { type: 'lowpass', frequencyHz: 200 }, 2048);
  assert.ok(Math.abs(output[0] - 1) < 1e-6);
});

test('an unknown soundscape name is rejected with the valid names', () => {
  assert.throws(() => synthesizeSoundscape('hail'), /Unknown soundscape "hail".*rain, ocean/);
});
