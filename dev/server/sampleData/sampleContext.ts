import type { Stores } from '../../../server/src/stores';

export type SampleAccount = { email: string; password: string; displayName: string; description: string };

/** A signed-in sample account. `request` calls the real API, and throws on an error status. */
export type SampleClient = {
  userId: string;
  request: <Reply>(method: 'GET' | 'POST' | 'PATCH' | 'DELETE', url: string, body?: object) => Promise<Reply>;
};

export type SampleContext = { stores: Stores; now: Date; maya: SampleClient; sam: SampleClient };
