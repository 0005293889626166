import { concatenateFloats, measureRms } from '../audio/samples';

const CONTEXT_SEC = 1;
const CLICK_WINDOW_SEC = 0.001;
const DIP_WINDOW_SEC = 0.02;

/** Returns the level of the window at the centre of `samples` and the level range of all other windows, in dB. */
const measureWindows = (samples: Float32Array, windowLength: number) => {
  const sideCount = Math.floor((samples.length / windowLength - 1) / 2);
  const firstOffset = Math.round((samples.length - windowLength) / 2) - sideCount * windowLength;
  const levelsDb = Array.from({ length: 2 * sideCount + 1 }, (_, index) => {
    const offset = firstOffset + index * windowLength;
    return 20 * Math.log10(measureRms(samples.subarray(offset, offset + windowLength)));
  });
  const otherLevelsDb = levelsDb.toSpliced(sideCount, 1);
  return { seamDb: levelsDb[sideCount]!, minimumDb: Math.min(...otherLevelsDb), maximumDb: Math.max(...otherLevelsDb) };
};

/**
 * Joins the end of one channel to its start. `clickDb` is how far the seam exceeds the sharpest transient within a second
 * of it, and `dipDb` how far it falls below the quietest moment there. At 0 dB or less, it does not stand out.
 */
export const measureLoopSeam = (samples: Float32Array, sampleRate: number) => {
  const contextLength = CONTEXT_SEC * sampleRate;
  const joined = concatenateFloats([samples.subarray(-contextLength), samples.subarray(0, contextLength)]);
  const differences = joined.map((sample, index) => sample - (joined[index - 1] ?? sample));
  const transients = measureWindows(differences, Math.round(CLICK_WINDOW_SEC * sampleRate));
  const levels = measureWindows(joined, Math.round(DIP_WINDOW_SEC * sampleRate));
  return { clickDb: transients.seamDb - transients.maximumDb, dipDb: levels.minimumDb - levels.seamDb };
};
