import { createAttemptData, createEntryData, createPersonData, createRelationData } from '../support/recordFixtures';

const PERSON_IDS = ['person-1', 'person-2', 'person-3'];
const QUESTION_IDS = ['question-1', 'question-2', 'question-3'];
const TEXT_REFERENCES = [
  ...['entry-1', 'entry-2'].map((id) => ({ kind: 'journalEntry', id })),
  ...PERSON_IDS.map((id) => ({ kind: 'genogramPerson', id }))
];

export const getText = (data) => data?.situation ?? data?.notes;

/** Logs what is stored afterwards, and not the call's result, because a call that a kill fails may still have written. */
const logWrite = async ({ device, history, world, runKillable }, { kind, id }, write) => {
  const readText = async () => getText((await device.readRecord(kind, id))?.data);
  const replacedText = await readText();
  const isSaved = await runKillable(device, write);
  const text = await readText();
  if (text !== replacedText) history.edits.push({ id, text, replacedText, timeMs: world.timeMs });
  return { isSaved, text };
};

const editText = async (context) => {
  const { device, random, world } = context;
  const { kind, id } = random.pickItem(TEXT_REFERENCES);
  const text = `text at ${world.timeMs}`;
  const createdAt = new Date(world.timeMs - random.getInteger(0, 1e8)).toISOString();
  const current = (await device.readRecord(kind, id))?.data;
  const data =
    kind === 'journalEntry'
      ? createEntryData({ situation: text, createdAt })
      : createPersonData({ ...current, notes: text });
  const result = await logWrite(context, { kind, id }, () => device.saveRecord(kind, id, data));
  if (result.isSaved) expect(result.text).toBe(text);
};

const deleteRecord = (context) => {
  const { kind, id } = context.random.pickItem(TEXT_REFERENCES);
  return logWrite(context, { kind, id }, () => context.device.saveRecord(kind, id, null));
};

const movePerson = ({ device, random, runKillable }) =>
  runKillable(device, () =>
    device.patchRecord('genogramPerson', random.pickItem(PERSON_IDS), { x: random.getInteger(0, 999) })
  );

const addRelation = ({ device, random, world, runKillable }) => {
  const kind = random.pickItem(['parent', 'close']);
  const data = createRelationData(random.pickItem(PERSON_IDS), random.pickItem(PERSON_IDS), kind);
  return runKillable(device, () => device.saveRecord('genogramRelation', `relation-${world.timeMs}`, data));
};

const answerQuestion = async ({ device, history, random, world, runKillable }) => {
  const readAnswers = async () => (await device.readRecord('questionnaireAttempt', 'attempt-1'))?.data.answers ?? {};
  const questionId = random.pickItem(QUESTION_IDS);
  const answers = await readAnswers();
  const data = createAttemptData({ ...answers, [questionId]: random.getInteger(1, 5) });
  await runKillable(device, () => device.saveRecord('questionnaireAttempt', 'attempt-1', data));
  const answer = (await readAnswers())[questionId];
  if (answer !== answers[questionId]) history.answers.push({ questionId, answer, timeMs: world.timeMs });
};

/** An action is listed once for each unit of its weight. */
export const USER_ACTIONS = [
  editText,
  editText,
  editText,
  editText,
  deleteRecord,
  movePerson,
  addRelation,
  addRelation,
  answerQuestion
];
