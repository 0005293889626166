import { type Dimension, getOpenAttemptId, type Question } from '@leeward/domain';

import { addMilliseconds, DAY_MS } from '../../../server/src/clock';
import { buildMap } from '../../../server/src/maps/submitAttempt';

import type { SampleClient, SampleContext } from './sampleContext';

/** `answers` lists each dimension's answers in question order. Other statements get DEFAULT_ANSWER. */
type SampleMap = { ageInDays: number; answers: Partial<Record<Dimension, number[]>> };

const DEFAULT_ANSWER = 2;

const MAYA_BASE_ANSWERS = {
  trigger_criticism: [5],
  trigger_not_being_heard: [4],
  trigger_time_pressure: [4],
  strength_courage: [5],
  strength_humour: [4],
  strength_persistence: [4]
};

const MAYA_MAPS: SampleMap[] = [
  { ageInDays: 75, answers: { ...MAYA_BASE_ANSWERS, fight: [5, 5, 4, 5], flight: [4, 3, 4, 4], fawn: [2, 1, 2, 2] } },
  { ageInDays: 12, answers: { ...MAYA_BASE_ANSWERS, fight: [4, 5, 4, 4], flight: [3, 3, 4, 3], freeze: [2, 3, 2, 2] } }
];

const SAM_MAPS: SampleMap[] = [
  {
    ageInDays: 40,
    answers: {
      freeze: [4, 4, 5, 3],
      fawn: [4, 3, 4, 3],
      fight: [1, 2, 2, 1],
      trigger_conflict: [5],
      trigger_overload: [4],
      trigger_uncertainty: [3],
      strength_patience: [5],
      strength_empathy: [5],
      strength_perspective: [4]
    }
  }
];

/** Writes to the store, because the API cannot create a map in the past. */
const addMaps = async ({ stores, now }: SampleContext, { userId, request }: SampleClient, samples: SampleMap[]) => {
  const { questions } = await request<{ questions: Question[] }>('GET', '/questions');

  for (const [mapCount, sample] of samples.entries()) {
    const remainingAnswers = structuredClone(sample.answers);
    const answers = Object.fromEntries(
      questions.map(({ id, dimension }) => [id, remainingAnswers[dimension]?.shift() ?? DEFAULT_ANSWER])
    );
    const map = await buildMap(stores.content, { userId, attemptId: getOpenAttemptId(mapCount), answers }, now);
    const createdAt = addMilliseconds(now, -sample.ageInDays * DAY_MS).toISOString();
    await stores.maps.insert({ ...map, createdAt }, mapCount);
  }
};

export const addMapSamples = async (context: SampleContext): Promise<void> => {
  await addMaps(context, context.maya, MAYA_MAPS);
  await addMaps(context, context.sam, SAM_MAPS);
};
