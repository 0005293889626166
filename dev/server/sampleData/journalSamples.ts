import type { SampleContext } from './sampleContext';

export const addJournalSamples = async (_context: SampleContext): Promise<void> => {};
