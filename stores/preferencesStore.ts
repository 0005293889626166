import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Locale } from '@leeward/domain';

import { createPersistStorage } from './persistStorage';

/** Device-wide preferences. Null means that the device's own setting applies. */
type Preferences = { locale: Locale | null; helpRegionCode: string | null };

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ locale: null, helpRegionCode: null }), {
    name: 'preferences',
    version: 1,
    storage: createPersistStorage(),
    skipHydration: true
  })
);
