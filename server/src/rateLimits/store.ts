export type RateLimitWindow = { count: number; endsAt: Date };

export type RateLimitStore = {
  /** Atomically counts one event. If the window of `key` ended by `now`, a new one starts and ends at `nextEndsAt`. */
  increment: (key: string, now: Date, nextEndsAt: Date) => Promise<RateLimitWindow>;
  decrement: (key: string) => Promise<void>;
  deleteExpired: (now: Date) => Promise<void>;
};
