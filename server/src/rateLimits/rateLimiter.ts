import { addMilliseconds, type Clock } from '../clock';
import type { Signer } from '../crypto/signer';
import { ApiError } from '../http/ApiError';

import type { RateLimitStore } from './store';

/** At most `maximum` events of `subject` (a user id, an e-mail address, a network) in a fixed window. */
export type RateLimit = { name: string; subject: string; maximum: number; windowMs: number };

export type RateLimiter = {
  /**
   * Counts one event against each limit in order, and throws 429 at the first that is exceeded. Later limits are not
   * counted, so list a client's own limit before one that it shares with others.
   */
  consume: (limits: RateLimit[]) => Promise<void>;
  /** Reverts `consume`, for limits that count failures only. Counting first keeps parallel requests within the limit. */
  refund: (limits: RateLimit[]) => Promise<void>;
};

export const createRateLimiter = (store: RateLimitStore, signer: Signer, clock: Clock): RateLimiter => {
  // The key is an HMAC, so the store holds no e-mail or IP address.
  const getKey = ({ name, subject }: RateLimit) => signer.sign(['rate-limit', name, subject]);

  return {
    consume: async (limits) => {
      const now = clock.now();
      for (const limit of limits) {
        const { count, endsAt } = await store.increment(getKey(limit), now, addMilliseconds(now, limit.windowMs));
        if (count > limit.maximum) {
          const retryAfterSec = Math.ceil((endsAt.getTime() - now.getTime()) / 1000);
          throw new ApiError(429, 'rate_limited', `Rate limit ${limit.name} is exceeded.`, { retryAfterSec });
        }
      }
    },

    refund: async (limits) => {
      for (const limit of limits) await store.decrement(getKey(limit));
    }
  };
};
