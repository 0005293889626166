import { type Answers, overwriteRecord, type QuestionnaireAttemptData } from '@leeward/domain';

import type { SyncStore } from './store';

type Submission = { userId: string; attemptId: string; answers: Answers; submittedAt: string };

/** Stores the final answers of an attempt, which no device can change afterwards. Idempotent. */
export const markAttemptSubmitted = async (store: SyncStore, submission: Submission): Promise<void> => {
  const { userId, attemptId, answers, submittedAt } = submission;
  const reference = { kind: 'questionnaireAttempt', id: attemptId } as const;

  await store.updateRecords(userId, { references: [reference], kinds: [] }, ([stored]) => {
    const attempt = stored?.data as QuestionnaireAttemptData | null | undefined;
    if (attempt?.status === 'submitted') return { writtenRecords: [] };
    const data = { answers, status: 'submitted', startedAt: attempt?.startedAt ?? submittedAt, submittedAt } as const;
    return { writtenRecords: [overwriteRecord(stored ?? reference, data, submittedAt)] };
  });
};
