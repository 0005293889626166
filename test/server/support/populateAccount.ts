import { createAppleFlow } from './appleFlow';
import { linkAccounts } from './compassClient';
import { purchasePremium } from './purchasePremium';
import { answerQuestions } from './questionnaire';
import type { TestServer } from './startTestServer';
import { createChange, createStamp, createSyncClient } from './syncClient';

export const PRIVATE_TEXT = 'Only-the-owner-reads-this';
export const PRIVATE_NAME = 'Private-name';

export const createJournalChange = (id: string, situation: string) =>
  createChange('journalEntry', id, { situation, createdAt: createStamp(0) });

/** Creates an account with data in every feature. The server must have the fixture catalogue. */
export const createPopulatedAccount = async (server: TestServer) => {
  const account = await purchasePremium(server, await server.createAccount({ displayName: PRIVATE_NAME }));
  const { token, email } = account;
  const { sendChanges } = await createSyncClient(server, account);

  await linkAccounts(server, account, await server.createAccount());
  await sendChanges([
    createJournalChange('entry-1', PRIVATE_TEXT),
    createChange('genogramPerson', 'person-1', { name: PRIVATE_TEXT })
  ]);
  const responses = [
    await server.request('POST', '/maps', {
      token,
      body: { attemptId: 'attempt-1', answers: answerQuestions({ fawn: 5 }) }
    }),
    await server.request('POST', '/auth/reset', { body: { email } }),
    await createAppleFlow(server).signIn({ email })
  ];
  const failure = responses.find(({ status }) => status >= 400);
  if (failure) throw new Error(`Populating the account failed with code ${failure.body.code}.`);
  return account;
};

/** The user's data export without its timestamp, so that two exports compare equal. */
export const fetchUserData = async (server: Pick<TestServer, 'request'>, token: string) => {
  const { status, body } = await server.request('GET', '/me/export', { token });
  if (status !== 200) throw new Error(`GET /me/export returned status ${status}.`);
  return { ...body, exportedAt: undefined };
};
