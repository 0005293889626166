/** Acoustic parameters for 5 ms of speech. `pitchHz` is 0 in an unvoiced frame. */
export type Frame = { cepstrum: Float32Array; pitchHz: number };

export type Segment = { phone: string; frames: Frame[] };

export type Voice = {
  festivalName: string;
  modelPath: string;
  /** The header of the file at `modelPath` gives the next three values. */
  sampleRate: number;
  cepstrumLength: number;
  allPassConstant: number;
  /** Returns the Scheme expressions that set up the lexicon, and each sentence as Festival should read it. */
  prepareInput: (sentences: string[]) => { setup: string[]; texts: string[] };
  adjustSegments?: (segments: Segment[], sentence: string) => Segment[];
};

export const PAUSE_PHONE = 'pau';
