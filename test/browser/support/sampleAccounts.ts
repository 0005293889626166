import { loadSampleData, SAMPLE_ACCOUNTS } from '../../../dev/server/sampleData/loadSampleData';

/** Returns a session of the sample account `displayName`. The tests of one worker share these accounts. */
export const signInSampleAccount = async (server, displayName: 'Maya' | 'Sam' | 'Noor') => {
  await loadSampleData(server.app, server.stores);
  const { email, password } = SAMPLE_ACCOUNTS.find((account) => account.displayName === displayName);
  return (await server.request('POST', '/auth/login', { body: { email, password } })).body;
};
