import { createFinishedWorksheetData } from '../../../test/support/journalFixtures';

import { createWorksheetData, getResumeStepIndex, resolveWorksheetStatus, WORKSHEET_REVIEW_INDEX } from './worksheet';

test.each([
  [{}, 0],
  [{ thought: 'I always fail', evidenceFor: ' ' }, 0],
  [{ thought: 'I always fail', serves: 'no' }, 3],
  [{ thought: 'I always fail', strengthAfter: 0 }, 5]
])('the draft %j resumes at step index %i', (fields, expectedIndex) => {
  expect(getResumeStepIndex(createWorksheetData(new Date(), fields))).toBe(expectedIndex);
});

test('a finished worksheet opens at the review page', () => {
  expect(getResumeStepIndex(createFinishedWorksheetData())).toBe(WORKSHEET_REVIEW_INDEX);
});

test.each([
  [{ evidenceFor: '', evidenceAgainst: '', strengthAfter: 0 }, 'done'],
  [{ thought: '' }, 'draft'],
  [{ alternative: ' ' }, 'draft'],
  [{ serves: null }, 'draft']
])('a finished worksheet changed to %j has the status %s', (fields, expectedStatus) => {
  expect(resolveWorksheetStatus(createFinishedWorksheetData(fields))).toBe(expectedStatus);
});
