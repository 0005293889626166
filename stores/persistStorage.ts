import { createJSONStorage } from 'zustand/middleware';
import { getServices } from '@/services/registry';

/** Storage for zustand's `persist`. Use it with `skipHydration`, since services are registered after module load. */
export const createPersistStorage = <State>() =>
  createJSONStorage<State>(() => ({
    getItem: (key) => getServices().storage.getItem(key),
    setItem: (key, value) => getServices().storage.setItem(key, value),
    removeItem: (key) => getServices().storage.removeItems([key])
  }));
