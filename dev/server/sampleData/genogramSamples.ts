import type { SampleContext } from './sampleContext';

export const addGenogramSamples = async (_context: SampleContext): Promise<void> => {};
