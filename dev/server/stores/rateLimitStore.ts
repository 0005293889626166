import type { RateLimitStore, RateLimitWindow } from '../../../server/src/rateLimits/store';

import { deleteWhere } from './memoryDatabase';

export const createMemoryRateLimitStore = (): RateLimitStore => {
  const windows = new Map<string, RateLimitWindow>();

  return {
    increment: async (key, now, nextEndsAt) => {
      const storedWindow = windows.get(key);
      const window = storedWindow && storedWindow.endsAt > now ? storedWindow : { count: 0, endsAt: nextEndsAt };
      window.count += 1;
      windows.set(key, window);
      return { ...window };
    },
    decrement: async (key) => {
      const window = windows.get(key);
      if (window && window.count > 0) window.count -= 1;
    },
    deleteExpired: async (now) => deleteWhere(windows, ({ endsAt }) => endsAt <= now)
  };
};
