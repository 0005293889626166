import {
  addPositionSample,
  getSecondsPlayed,
  interruptListening,
  isListeningComplete,
  NEW_LISTENING
} from './listening';

const playRange = (listening, startSec, endSec) => {
  let result = listening;
  let timeMs = listening.lastSample?.timeMs ?? 0;
  for (let positionSec = startSec; positionSec <= endSec; positionSec++) {
    timeMs += 1000;
    result = addPositionSample(result, { positionSec, timeMs });
  }
  return result;
};

describe('listening', () => {
  it.each([
    [89, false],
    [90, true]
  ])('after %i of 100 seconds, is complete: %s', (endSec, expected) => {
    expect(isListeningComplete(playRange(NEW_LISTENING, 0, endSec), 100)).toBe(expected);
  });

  it('does not count a forward seek', () => {
    expect(getSecondsPlayed(playRange(playRange(NEW_LISTENING, 0, 10), 90, 100))).toBe(20);
  });

  it('counts a replayed range once', () => {
    expect(getSecondsPlayed(playRange(playRange(NEW_LISTENING, 0, 50), 20, 60))).toBe(60);
  });

  it('counts playback during which no sample arrived', () => {
    const listening = addPositionSample(NEW_LISTENING, { positionSec: 0, timeMs: 0 });
    expect(getSecondsPlayed(addPositionSample(listening, { positionSec: 60, timeMs: 60_000 }))).toBe(60);
  });

  it('does not count a seek made during a long pause', () => {
    const listening = interruptListening(playRange(NEW_LISTENING, 0, 10));
    expect(getSecondsPlayed(addPositionSample(listening, { positionSec: 95, timeMs: 600_000 }))).toBe(10);
  });
});
