import type { Stores } from '../../../server/src/stores';

import { createMemoryAppleAccountStore } from './appleAccountStore';
import { createMemoryCompassStore } from './compassStore';
import { createMemoryContentStore } from './contentStore';
import { createMemoryCourseStore } from './courseStore';
import { createMemoryMapStore } from './mapStore';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryPendingActionStore } from './pendingActionStore';
import { createMemoryPurchaseStore } from './purchaseStore';
import { createMemoryRateLimitStore } from './rateLimitStore';
import { createMemorySessionStore } from './sessionStore';
import { createMemorySyncStore } from './syncStore';
import { createMemoryUserStore } from './userStore';

export const createMemoryStores = (): Stores => {
  const database = createMemoryDatabase();
  return {
    appleAccounts: createMemoryAppleAccountStore(database),
    compass: createMemoryCompassStore(database),
    content: createMemoryContentStore(),
    courses: createMemoryCourseStore(),
    maps: createMemoryMapStore(database),
    pendingActions: createMemoryPendingActionStore(),
    purchases: createMemoryPurchaseStore(database),
    rateLimits: createMemoryRateLimitStore(),
    sessions: createMemorySessionStore(database),
    sync: createMemorySyncStore(database),
    users: createMemoryUserStore(database),
    checkHealth: async () => {},
    close: async () => {}
  };
};
