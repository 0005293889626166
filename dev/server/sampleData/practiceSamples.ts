import type { SampleContext } from './sampleContext';

export const addPracticeSamples = async (_context: SampleContext): Promise<void> => {};
