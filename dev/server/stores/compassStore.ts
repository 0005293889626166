import type { CompassStore } from '../../../server/src/compass/store';
import type { MemoryDatabase } from './memoryDatabase';

export const createMemoryCompassStore: (database: MemoryDatabase) => CompassStore = () => ({
  exportUserData: async () => ({})
});
