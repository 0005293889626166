import type { SampleContext } from './sampleContext';

export const addCompassSamples = async (_context: SampleContext): Promise<void> => {};
