import type { CompassStore } from './store';

export const loadCompassCatalogue = async (_store: CompassStore, _contentDirectory: string): Promise<void> => {};
