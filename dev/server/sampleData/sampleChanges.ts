import { randomUUID } from 'node:crypto';
import type { RecordKind, SyncResponse } from '@leeward/domain';

import type { SampleClient } from './sampleContext';

/** Returns the sync change that creates a record at `now`. */
export const createSampleChange = (kind: RecordKind, id: string, data: object, now: Date) => ({
  changeId: randomUUID(),
  kind,
  id,
  updatedAt: now.toISOString(),
  baseUpdatedAt: null,
  data
});

/** Throws if the server refuses a change, which it reports with status 200. */
export const pushSampleChanges = async ({ request }: SampleClient, changes: object[]): Promise<void> => {
  const { refused } = await request<SyncResponse>('POST', '/sync', { cursor: null, changes });
  if (refused.length > 0) throw new Error(`POST /sync refused sample data: ${JSON.stringify(refused)}`);
};
