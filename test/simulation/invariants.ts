import { createGenogramGraph, findRelationViolation, RECORD_KINDS } from '@leeward/domain';

import { getText } from './userActions';

const toComparableRecords = (records) =>
  records
    .map(({ id, data, updatedAt, earlierVersions = [] }) => ({ id, data, updatedAt, earlierVersions }))
    .sort((left, right) => left.id.localeCompare(right.id));

const expectConvergence = async ({ devices, serverRecords }) => {
  for (const device of devices) {
    const records = (await Promise.all(RECORD_KINDS.map(device.readRecords))).flat();
    expect(toComparableRecords(records)).toEqual(toComparableRecords(serverRecords));
    expect((await device.readPendingRecords()).filter(({ unsent }) => unsent)).toEqual([]);
  }
};

/** A saved text is readable, unless the user replaced it while seeing it or deleted its record later. */
const expectNoTextLost = async ({ history: { edits }, serverRecords }) => {
  const readableTexts = serverRecords
    .flatMap((record) => [record, ...(record.earlierVersions ?? [])])
    .map(({ data }) => getText(data));
  const isRemovedByUser = (edit) =>
    edits.some(
      (other) => other.replacedText === edit.text || (!other.text && other.id === edit.id && other.timeMs > edit.timeMs)
    );
  expect(edits.filter((edit) => edit.text && !isRemovedByUser(edit) && !readableTexts.includes(edit.text))).toEqual([]);
};

/** By true time, whatever the devices' clocks say. So neither an older edit nor a move undoes a deletion. */
const expectLastEditWins = async ({ history: { edits }, serverRecords }) => {
  const expectedTexts = Object.fromEntries(edits.map(({ id, text }) => [id, text]));
  const actualTexts = Object.fromEntries(serverRecords.map(({ id, data }) => [id, getText(data)]));
  expect(actualTexts).toEqual(expectedTexts);
};

const expectLastAnswerWins = async ({ history: { answers }, serverRecords }) => {
  const attempt = serverRecords.find(({ kind }) => kind === 'questionnaireAttempt');
  expect(attempt?.data.answers ?? {}).toEqual(
    Object.fromEntries(answers.map(({ questionId, answer }) => [questionId, answer]))
  );
};

const expectValidGenogram = async ({ serverRecords }) => {
  for (const relation of serverRecords.filter(({ kind }) => kind === 'genogramRelation')) {
    const graph = createGenogramGraph(serverRecords.filter((record) => record !== relation));
    expect(findRelationViolation(graph, relation.id, relation.data)).toBeNull();
  }
};

const expectCorrectLatestEntry = async ({ devices, serverRecords }) => {
  const [latestEntry] = serverRecords
    .filter(({ kind }) => kind === 'journalEntry')
    .sort((left, right) => right.data.createdAt.localeCompare(left.data.createdAt));
  for (const { engine } of devices) {
    await engine.repository.loadLatestEntry();
    expect(engine.repository.getLatestEntryId()).toBe(latestEntry?.id ?? null);
  }
};

export const INVARIANTS = [
  expectConvergence,
  expectNoTextLost,
  expectLastEditWins,
  expectLastAnswerWins,
  expectValidGenogram,
  expectCorrectLatestEntry
];
