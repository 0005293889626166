import { findCurrentCue, getBreathFullness } from './cues';

const cues = [
  { phase: 'in', startSec: 10, endSec: 14 },
  { phase: 'top_up', startSec: 14, endSec: 15 },
  { phase: 'hold', startSec: 15, endSec: 17 },
  { phase: 'out', startSec: 17, endSec: 23 }
];

describe('findCurrentCue', () => {
  it.each([
    [9.9, undefined],
    [10, 'in'],
    [14, 'top_up'],
    [23, undefined]
  ])('at %d s returns %s', (positionSec, expectedPhase) => {
    expect(findCurrentCue(cues, positionSec)?.phase).toBe(expectedPhase);
  });

  it('keeps a cue for extensionSec after its end', () => {
    expect(findCurrentCue(cues, 24, 2)?.phase).toBe('out');
  });
});

describe('getBreathFullness', () => {
  it.each([
    [0, 0],
    [14, 0.75],
    [16, 1],
    [20, 0.5],
    [30, 0]
  ])('at %d s returns %d', (positionSec, expected) => {
    expect(getBreathFullness(cues, positionSec)).toBeCloseTo(expected);
  });
});
