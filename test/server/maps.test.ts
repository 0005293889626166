import { DAY_MS } from '../../server/src/clock';

import { describeApi } from './support/describeApi';
import { setUpFixtureContent } from './support/fixtureContent';
import { answerQuestions, QUESTIONS } from './support/questionnaire';

const FIGHT_ANSWERS = answerQuestions({ fight: 5 });

describeApi(
  'maps',
  (server) => {
    let token;
    beforeEach(async () => {
      ({ token } = await server.createAccount());
    });

    const submitAttempt = (attemptId, answers = FIGHT_ANSWERS) =>
      server.request('POST', '/maps', { token, body: { attemptId, answers } });
    const listMaps = async () => (await server.request('GET', '/maps', { token })).body.maps;
    const pullRecords = async () => (await server.request('POST', '/sync', { token, body: {} })).body.changes;

    test('lists the questions in order', async () => {
      expect((await server.request('GET', '/questions', { token })).body.questions).toEqual(QUESTIONS);
    });

    test('translates the questions', async () => {
      const { body } = await server.request('GET', '/questions?locale=es', { token });
      expect(body.questions[0]).toEqual({ ...QUESTIONS[0], text: 'Frase 1' });
    });

    test('scores the answers and picks three techniques with reasons', async () => {
      expect((await submitAttempt('attempt-1')).body).toMatchObject({
        patternScores: { fight: 100, flight: 0, freeze: 0, fawn: 0 },
        dominantPattern: 'fight',
        secondaryPattern: 'flight',
        techniqueIds: ['first-aid', 'free', 'sound'],
        techniqueReasons: Array(3).fill({ dimension: 'fight', answer: 5 })
      });
    });

    test.each([
      [undefined, 'missing_answer'],
      [6, 'invalid_answer']
    ])('refuses the answer %j by question id', async (answer, code) => {
      expect(await submitAttempt('attempt-1', { ...FIGHT_ANSWERS, 'freeze-3': answer })).toMatchObject({
        status: 400,
        body: { code, questionId: 'freeze-3', message: expect.stringContaining('freeze-3') }
      });
      expect(await listMaps()).toEqual([]);
    });

    test('a repeated attemptId returns the first map', async () => {
      const { body: map } = await submitAttempt('attempt-1');
      expect((await submitAttempt('attempt-1', answerQuestions({ fawn: 5 }))).body).toEqual(map);
    });

    test('marks the synced attempt as submitted', async () => {
      await submitAttempt('attempt-1');
      expect(await pullRecords()).toMatchObject([{ id: 'attempt-1', data: { status: 'submitted' } }]);
    });

    test('stores no answer to an unknown question', async () => {
      await submitAttempt('attempt-1', { ...FIGHT_ANSWERS, unknown: 'text' });
      expect((await pullRecords())[0].data.answers).toEqual(FIGHT_ANSWERS);
    });

    test('a retake after 10 days is locked until day 30', async () => {
      const { body: map } = await submitAttempt('attempt-1');
      server.clock.advance(10 * DAY_MS);

      const opensAt = new Date(Date.parse(map.createdAt) + 30 * DAY_MS).toISOString();
      expect(await submitAttempt('attempt-2')).toMatchObject({ status: 409, body: { code: 'retake_locked', opensAt } });
    });

    test('a retake after 30 days adds to the history, newest first', async () => {
      const { body: firstMap } = await submitAttempt('attempt-1');
      server.clock.advance(30 * DAY_MS);
      const { body: secondMap } = await submitAttempt('attempt-2');

      expect(await listMaps()).toEqual([secondMap, firstMap]);
    });

    test('concurrent attempts create one map', async () => {
      const responses = await Promise.all(['a', 'b', 'c', 'd'].map((attemptId) => submitAttempt(attemptId)));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
      expect(await listMaps()).toHaveLength(1);
    });
  },
  setUpFixtureContent()
);
