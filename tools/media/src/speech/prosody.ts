import { type Frame, PAUSE_PHONE, type Segment } from './types';

export const PROSODY = {
  /** The models generate 5 ms frames. Stretching all of them equally is clearer than the engine's rate setting. */
  frameDurationSec: 0.006,
  pitchShiftSemitones: -1.5,
  phrasePauseSec: 0.4
};

const EDGE_FRAME_COUNT = 10;

const extendPause = (frames: Frame[]) => {
  const middleIndex = Math.floor(frames.length / 2);
  const missingFrameCount = Math.max(0, Math.round(PROSODY.phrasePauseSec / PROSODY.frameDurationSec) - frames.length);
  return frames.flatMap((frame, index) =>
    index === middleIndex ? Array<Frame>(missingFrameCount + 1).fill(frame) : frame
  );
};

/** Trims the silence around a sentence, extends the pauses between its phrases and lowers its pitch. */
export const applyProsody = (segments: Segment[]): Frame[] =>
  segments
    .flatMap(({ phone, frames }, index) => {
      if (index === 0) return frames.slice(-EDGE_FRAME_COUNT);
      if (index === segments.length - 1) return frames.slice(0, EDGE_FRAME_COUNT);
      return phone === PAUSE_PHONE ? extendPause(frames) : frames;
    })
    .map((frame) => ({ ...frame, pitchHz: frame.pitchHz * 2 ** (PROSODY.pitchShiftSemitones / 12) }));
