import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

import { createSandboxToken, SANDBOX_STORE } from '../../sandboxToken';

import { createSampleChange, pushSampleChanges } from './sampleChanges';
import type { SampleContext } from './sampleContext';

const COMPLETED_LESSON_IDS = ['conflict-the-loop', 'conflict-underneath'];

export const addCourseSamples = async ({ sam, now }: SampleContext): Promise<void> => {
  const token = createSandboxToken(PREMIUM_PRODUCT_IDS.yearly, sam.userId, now);
  await sam.request('POST', '/me/purchases', { store: SANDBOX_STORE, token });

  const changes = COMPLETED_LESSON_IDS.map((lessonId) =>
    createSampleChange('lessonProgress', lessonId, { lessonId, completedAt: now.toISOString() }, now)
  );
  await pushSampleChanges(sam, changes);
};
