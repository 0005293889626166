import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';

import { rateLimits } from './schema';
import type { RateLimitStore } from './store';

export const createSqlRateLimitStore = (database: Database): RateLimitStore => ({
  increment: async (key, now, nextEndsAt) => {
    const hasEnded = lte(rateLimits.endsAt, now);
    const [window] = await database
      .insert(rateLimits)
      .values({ key, count: 1, endsAt: nextEndsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${hasEnded} then 1 else ${rateLimits.count} + 1 end`,
          endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateLimits.endsAt} end`
        }
      })
      .returning();
    if (!window) throw new Error('The rate limit upsert returned no row.');
    return window;
  },

  decrement: async (key) => {
    await database
      .update(rateLimits)
      .set({ count: sql`${rateLimits.count} - 1` })
      .where(and(eq(rateLimits.key, key), gt(rateLimits.count, 0)));
  },

  deleteExpired: async (now) => {
    await database.delete(rateLimits).where(lte(rateLimits.endsAt, now));
  }
});
