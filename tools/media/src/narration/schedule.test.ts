import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTimeline, scheduleScript } from './schedule';

const say = { en: 'Breathing in.', es: 'Inhala.' };
const getSpeechSec = () => 1.37;
const createBreathing = (inSeconds) => ({
  breathe: {
    repeat: 2,
    phases: [
      { phase: 'in', seconds: inSeconds, say },
      { phase: 'out', seconds: 6 }
    ]
  }
});
const listStartTimes = (ranges) => ranges.map(({ startSec }) => startSec);

test('a pause adds to the gap after an utterance', () => {
  const { utterances } = scheduleScript([{ say }, { pause: 4 }, { say }], getSpeechSec);
  assert.deepEqual(listStartTimes(utterances), [0.8, 7.07]);
});

test('speech does not change the length of a breath phase', () => {
  const { breathCues } = scheduleScript([createBreathing(4)], getSpeechSec);
  assert.deepEqual(listStartTimes(breathCues), [0.8, 4.8, 10.8, 14.8]);
});

test('a spoken cue starts with its phase', () => {
  const { utterances } = scheduleScript([createBreathing(4)], getSpeechSec);
  assert.deepEqual(listStartTimes(utterances), [0.8, 10.8]);
});

test('a spoken cue longer than its phase is rejected', () => {
  assert.throws(() => scheduleScript([createBreathing(1)], getSpeechSec), /lasts 1.37 s, but its phase lasts 1 s/);
});

test('steps cover the whole duration', () => {
  const step = { title: say, animation: 'resting' };
  const { steps, durationSec } = scheduleScript([{ step }, { pause: 5 }, { step }, { pause: 5 }], getSpeechSec);
  assert.deepEqual(
    steps.flatMap(({ startSec, endSec }) => [startSec, endSec]),
    [0, 5.8, 5.8, durationSec]
  );
});

test('translated captions keep the timing of the narration', () => {
  const { captions } = createTimeline(scheduleScript([{ say }], getSpeechSec), 'es');
  assert.deepEqual(captions, [{ startSec: 0.8, endSec: 2.17, text: 'Inhala.' }]);
});
