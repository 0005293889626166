import { randomUUID } from 'node:crypto';
import {
  AnswerError,
  type Answers,
  type AutopilotMap,
  DEFAULT_LOCALE,
  explainTechniques,
  getRetakeOpensAt,
  isRetakeLocked,
  isValidAnswer,
  pickTechniques,
  type Question,
  rateAnswers,
  type RatedAnswer,
  scoreProfile
} from '@leeward/domain';

import type { ContentStore } from '../content/store';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { markAttemptSubmitted } from '../sync/markAttemptSubmitted';

type Submission = { userId: string; attemptId: string; answers: Record<string, unknown> };

const parseAnswers = (questions: Question[], answers: Submission['answers']): RatedAnswer[] => {
  try {
    return rateAnswers(questions, answers);
  } catch (error) {
    if (!(error instanceof AnswerError)) throw error;
    throw new ApiError(400, error.code, error.message, { questionId: error.questionId });
  }
};

export const buildMap = async (
  content: ContentStore,
  { userId, attemptId, answers }: Submission,
  now: Date
): Promise<AutopilotMap> => {
  const ratedAnswers = parseAnswers(await content.listQuestions(DEFAULT_LOCALE), answers);
  const profile = scoreProfile(ratedAnswers);
  const items = (await content.listItems(DEFAULT_LOCALE, now)).map(({ item }) => item);
  const techniques = pickTechniques(items, profile, ratedAnswers);

  return {
    id: randomUUID(),
    userId,
    attemptId,
    ...profile,
    techniqueIds: techniques.map(({ id }) => id),
    techniqueReasons: explainTechniques(techniques, profile, ratedAnswers),
    createdAt: now.toISOString()
  };
};

const findOrCreateMap = async (context: ServerContext, submission: Submission): Promise<AutopilotMap> => {
  const existingMaps = await context.stores.maps.listByUser(submission.userId);
  const existingMap = existingMaps.find(({ attemptId }) => attemptId === submission.attemptId);
  if (existingMap) return existingMap;

  const [latestMap] = existingMaps;
  if (latestMap && isRetakeLocked(latestMap.createdAt, context.clock.now())) {
    const opensAt = getRetakeOpensAt(latestMap.createdAt);
    throw new ApiError(409, 'retake_locked', `A retake is locked until ${opensAt}.`, { opensAt });
  }

  const map = await buildMap(context.stores.content, submission, context.clock.now());
  const isInserted = await context.stores.maps.insert(map, existingMaps.length);
  // After a concurrent submission, the retry returns that map or reports the lock.
  return isInserted ? map : findOrCreateMap(context, submission);
};

/** Idempotent: a repeated `attemptId` returns the map that it created, and finishes an interrupted submission. */
export const submitAttempt = async (context: ServerContext, submission: Submission): Promise<AutopilotMap> => {
  const map = await findOrCreateMap(context, submission);

  const answers: Answers = {};
  for (const { id } of await context.stores.content.listQuestions(DEFAULT_LOCALE)) {
    const answer = submission.answers[id];
    if (isValidAnswer(answer)) answers[id] = answer;
  }
  await markAttemptSubmitted(context.stores.sync, { ...submission, answers, submittedAt: map.createdAt });
  return map;
};
