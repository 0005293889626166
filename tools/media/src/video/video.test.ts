import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ANIMATIONS } from './animations';
import { createBreathKeyframes } from './breath';
import { createStageRenderer } from './frames';
import { sampleKeyframes } from './motion';
import { FRAME_WIDTH } from './stage';

const STEP_DURATION_SEC = 20;
const ROW_BYTE_COUNT = FRAME_WIDTH * 4;

const createRenderer = (...animations) =>
  createStageRenderer({
    steps: animations.map((animation, index) => ({
      animation,
      startSec: index * STEP_DURATION_SEC,
      endSec: (index + 1) * STEP_DURATION_SEC
    })),
    breathCues: [],
    durationSec: 60
  });

const getEdgeRows = (pixels) => Buffer.concat([pixels.subarray(0, ROW_BYTE_COUNT), pixels.subarray(-ROW_BYTE_COUNT)]);

test('the breath level is full at the end of an in cue and empty at the end of an out cue', () => {
  const cues = [
    { phase: 'in', startSec: 13, endSec: 17 },
    { phase: 'out', startSec: 17, endSec: 23 }
  ];
  const keyframes = createBreathKeyframes(cues, 40);
  assert.deepEqual(
    [13, 17, 23].map((timeSec) => sampleKeyframes(timeSec, keyframes)),
    [0, 1, 0]
  );
});

test('a step with the same subject starts from the previous pose', () => {
  const expected = createRenderer('resting')(STEP_DURATION_SEC);
  const actual = createRenderer('resting', 'arms-crossed')(STEP_DURATION_SEC);
  assert.equal(Buffer.compare(actual, expected), 0);
});

test('a step with another subject dissolves from the previous frame', () => {
  const expected = createRenderer('resting')(STEP_DURATION_SEC);
  const actual = createRenderer('resting', 'iceberg')(STEP_DURATION_SEC);
  assert.equal(Buffer.compare(actual, expected), 0);
});

test('no animation is clipped by the top or bottom edge of the stage', () => {
  const expected = getEdgeRows(createRenderer('iceberg')(0));
  const clippedKeys = Object.keys(ANIMATIONS).filter((key) => {
    const renderStage = createRenderer(key);
    return [0, 3.6, 5.5, 8, 14].some((timeSec) => !getEdgeRows(renderStage(timeSec)).equals(expected));
  });
  assert.deepEqual(clippedKeys, []);
});

test('an unknown animation key is rejected with the valid keys', () => {
  assert.throws(() => createRenderer('juggling'), /Unknown animation "juggling".*resting/);
});
