import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';

import { DAY_MS } from '../../server/src/clock';

import { describeApi, setUpTestServer } from './support/describeApi';
import { setUpFixtureContent } from './support/fixtureContent';
import { createPopulatedAccount, fetchUserData, PRIVATE_NAME, PRIVATE_TEXT } from './support/populateAccount';
import { answerQuestions } from './support/questionnaire';
import {
  createInputArbitrary,
  createMalformedInputArbitrary,
  FUZZ_MARKER,
  listOperations,
  sendInput
} from './support/requestArbitrary';
import { TEST_PASSWORD } from './support/startTestServer';
import { createChange, createStamp } from './support/syncClient';
import { queryDatabase } from './support/testDatabase';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const FUZZ_RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 40);

// Every other route must answer 401 without a session.
const PUBLIC_ROUTES = [
  'GET /auth/apple/authorize',
  'GET /auth/providers',
  'GET /covers/{key}',
  'GET /files/{key}',
  'GET /first-aid',
  'GET /health',
  'POST /auth/apple',
  'POST /auth/apple/callback',
  'POST /auth/login',
  'POST /auth/register',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
  'POST /auth/verify'
];

const ENTRY = { situation: FUZZ_MARKER, emotions: [{ name: 'anger', intensity: 6 }], createdAt: createStamp(0) };
const LATER_EDIT = { updatedAt: createStamp(5), baseUpdatedAt: createStamp(0) };
const OPTIONAL_CHANGE_FIELDS = {
  series: { id: 'series-1', index: 1 },
  addedVersions: [{ id: 'version-1', updatedAt: createStamp(0), data: ENTRY }],
  removedVersionIds: ['version-0']
};

// The record and attempt ids are those of createPopulatedAccount.
const SAMPLES = {
  email: [`${FUZZ_MARKER}@example.com`],
  password: [FUZZ_MARKER],
  newPassword: [FUZZ_MARKER],
  currentPassword: [TEST_PASSWORD],
  displayName: [FUZZ_MARKER],
  dailyReminderTime: ['08:00'],
  code: ['123456'],
  redirect_uri: ['leeward://apple'],
  code_challenge: ['a'.repeat(43)],
  id: ['free', 'entry-1'],
  key: ['free.en.m4a'],
  store: ['sandbox'],
  attemptId: ['attempt-1'],
  answers: [answerQuestions({ fight: 5 })],
  cursor: [null],
  changes: [
    [createChange('journalEntry', 'entry-1', ENTRY, LATER_EDIT)],
    [createChange('journalEntry', 'entry-1', ENTRY, OPTIONAL_CHANGE_FIELDS)],
    [
      createChange('journalEntry', 'entry-1', null, LATER_EDIT),
      createChange('genogramPerson', 'person-1', null, LATER_EDIT)
    ],
    [createChange('genogramRelation', 'relation-1', { kind: 'close', fromId: 'person-1', toId: 'person-2' })]
  ]
};

const sampleInputs = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns });
const fixtureContent = setUpFixtureContent();

describeApi(
  'authorization of every route',
  (server) => {
    const createEndedSession = async (method, url) => {
      const { token } = await server.createAccount();
      await server.request(method, url, { token });
      return token;
    };

    test.each([
      ['no token', async () => undefined],
      ['an unknown token', async () => 'unknown'],
      ['a signed-out token', () => createEndedSession('POST', '/auth/logout')],
      ["a deleted account's token", () => createEndedSession('DELETE', '/me')]
    ])('only the public routes answer with %s', async (_description, createToken) => {
      const token = await createToken();
      const answeringRoutes = [];
      for (const operation of listOperations(server)) {
        const [input] = sampleInputs(createInputArbitrary(operation, SAMPLES), 1);
        const { statusCode, body } = await sendInput(server, operation, input, token);
        if (statusCode !== 401 || body.includes('invalid_credentials')) answeringRoutes.push(operation.name);
      }
      expect(answeringRoutes.sort()).toEqual(PUBLIC_ROUTES);
    });

    describe("with another user's ids", () => {
      let owner;
      let ownerData;
      const responseBodies = [];

      beforeAll(async () => {
        owner = await createPopulatedAccount(server);
        ownerData = await fetchUserData(server, owner.token);
        const userId = owner.user.id;
        const samples = { ...SAMPLES, email: [owner.email], id: [userId, ownerData.maps[0].id, 'entry-1'] };

        for (const operation of listOperations(server)) {
          for (const { parameters, body } of sampleInputs(createInputArbitrary(operation, samples), 5)) {
            const { token } = await server.createAccount();
            const input = { parameters: { ...parameters, userId }, body: body && { ...body, userId, id: userId } };
            responseBodies.push((await sendInput(server, operation, input, token)).body);
          }
        }
      });

      test("no route returns that user's data", () => {
        const secrets = [PRIVATE_TEXT, PRIVATE_NAME, owner.email, owner.user.id, ownerData.maps[0].id];
        expect(responseBodies.filter((body) => secrets.some((secret) => body.includes(secret)))).toEqual([]);
      });

      test("no route changes that user's data", async () => {
        expect(await fetchUserData(server, owner.token)).toEqual(ownerData);
      });
    });
  },
  fixtureContent
);

describe('every route', () => {
  const logLines = [];
  const log = { level: 'trace', stream: { write: (line) => logLines.push(line) } };
  const server = setUpTestServer({ ...fixtureContent, log });
  const findLogLines = (texts) => logLines.filter((line) => texts.some((text) => line.includes(text)));

  test('is in the OpenAPI document, which the other tests rely on', () => {
    const routeCount = server.app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g).length;
    expect(listOperations(server).filter(({ summary }) => summary)).toHaveLength(routeCount);
  });

  test('matches docs/openapi.json (update it with `npm run openapi -w server`)', () => {
    const document = JSON.parse(readFileSync(path.join(__dirname, '../../docs/openapi.json'), 'utf8'));
    expect(JSON.parse(JSON.stringify(server.app.swagger()))).toEqual(document);
  });

  test('refuses a body over 1 MB', async () => {
    const { token } = await server.createAccount();
    const input = { parameters: {}, body: { text: 'x'.repeat(1024 * 1024) } };
    for (const operation of listOperations(server).filter(({ requestBody }) => requestBody)) {
      const response = await sendInput(server, operation, input, token);
      expect([operation.name, response.json().code]).toEqual([operation.name, 'request_too_large']);
    }
  });

  test.each([
    ['truncated JSON', { method: 'POST', url: '/auth/login', body: `{"email":"${FUZZ_MARKER}` }, 400],
    ['a __proto__ key', { method: 'POST', url: '/auth/login', body: '{"__proto__":{}}' }, 400],
    ['invalid percent-encoding', { url: `/media/${FUZZ_MARKER}%ED%A0%80` }, 400],
    ['an unknown path', { url: `/${FUZZ_MARKER}` }, 404]
  ])('answers %s with an error that does not quote it', async (_description, request, expectedStatus) => {
    const response = await server.app.inject({ ...request, headers: { 'content-type': 'application/json' } });
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({ code: expect.any(String), message: expect.not.stringContaining(FUZZ_MARKER) });
  });

  describe('given wrong types, NUL, unpaired surrogates and deep nesting', () => {
    const failures = [];
    const tokens = [];

    beforeAll(async () => {
      for (const operation of listOperations(server)) {
        const runCount = operation.parameters || operation.requestBody ? FUZZ_RUN_COUNT : 3;
        for (const input of sampleInputs(createMalformedInputArbitrary(operation, SAMPLES), runCount)) {
          // A new day and a new account keep rate limits and earlier requests from masking a failure.
          server.clock.advance(DAY_MS);
          const { token } = await server.createAccount();
          const { statusCode } = await sendInput(server, operation, input, token);
          if (statusCode >= 500) failures.push({ route: operation.name, input: JSON.stringify(input).slice(0, 1000) });
          tokens.push(token);
        }
      }
    }, FUZZ_RUN_COUNT * 3000);

    test('never fails with a 5xx status', () => {
      expect(failures).toEqual([]);
    });

    test('logs no input and no token', () => {
      expect(findLogLines([FUZZ_MARKER, '@example.com', ...tokens])).toEqual([]);
    });
  });

  test('a database error is logged without the row or the query parameters', async () => {
    const { token, email } = await server.createAccount();
    await queryDatabase(
      server.databaseUrl,
      `alter table users add constraint test_failure check (display_name <> '${PRIVATE_NAME}')`
    );
    const { body } = await server.request('PATCH', '/me', { token, body: { displayName: PRIVATE_NAME } });

    expect(body).toEqual({ code: 'internal_error', message: 'The server failed to handle the request.' });
    expect(JSON.parse(logLines.at(-1))).toMatchObject({ req: { route: '/me' }, err: { constraint: 'test_failure' } });
    expect(findLogLines([PRIVATE_NAME, email, token])).toEqual([]);
  });

  test('a mail error is logged without the recipient', async () => {
    server.mailbox.isAvailable = false;
    await server.request('POST', '/auth/reset', { body: { email: 'recipient@example.com' } });

    expect(findLogLines(['The mailer failed'])).toHaveLength(1);
    expect(findLogLines(['recipient@example.com'])).toEqual([]);
  });
});
