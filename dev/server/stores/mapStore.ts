import type { AutopilotMap } from '@leeward/domain';

import type { MapStore } from '../../../server/src/maps/store';

import type { MemoryDatabase } from './memoryDatabase';

export const createMemoryMapStore = ({ onUserDeleted }: MemoryDatabase): MapStore => {
  const mapsByUserId = new Map<string, AutopilotMap[]>();
  onUserDeleted((userId) => mapsByUserId.delete(userId));

  return {
    listByUser: async (userId) => mapsByUserId.get(userId) ?? [],
    insert: async (map, expectedMapCount) => {
      const existingMaps = mapsByUserId.get(map.userId) ?? [];
      if (existingMaps.length !== expectedMapCount) return false;
      const maps = [map, ...existingMaps].sort((first, second) => second.createdAt.localeCompare(first.createdAt));
      mapsByUserId.set(map.userId, maps);
      return true;
    }
  };
};
