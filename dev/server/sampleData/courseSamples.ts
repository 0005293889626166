import { randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

import { createSandboxToken, SANDBOX_STORE } from '../../sandboxToken';

import type { SampleContext } from './sampleContext';

const COMPLETED_LESSON_IDS = ['conflict-the-loop', 'conflict-underneath'];

export const addCourseSamples = async ({ sam, now }: SampleContext): Promise<void> => {
  const token = createSandboxToken(PREMIUM_PRODUCT_IDS.yearly, sam.userId, now);
  await sam.request('POST', '/me/purchases', { store: SANDBOX_STORE, token });

  const changes = COMPLETED_LESSON_IDS.map((lessonId) => ({
    changeId: randomUUID(),
    kind: 'lessonProgress',
    id: lessonId,
    updatedAt: now.toISOString(),
    baseUpdatedAt: null,
    data: { lessonId, completedAt: now.toISOString(), answers: {} }
  }));
  await sam.request('POST', '/sync', { cursor: null, changes });
};
