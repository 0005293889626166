import { DEFAULT_LOCALE } from '@leeward/domain';

import { hashPassword } from '../../../server/src/auth/passwords';
import { systemClock } from '../../../server/src/clock';
import type { App } from '../../../server/src/http/app';
import { startSession } from '../../../server/src/sessions/session';
import type { Stores } from '../../../server/src/stores';
import type { UserRecord } from '../../../server/src/users/store';
import { createUserRecord } from '../../../server/src/users/user';

import { addCompassSamples } from './compassSamples';
import { addCourseSamples } from './courseSamples';
import { addGenogramSamples } from './genogramSamples';
import { addJournalSamples } from './journalSamples';
import { addMapSamples } from './mapSamples';
import { addPracticeSamples } from './practiceSamples';
import type { SampleAccount, SampleClient } from './sampleContext';

const password = 'calm-harbour';
const MAYA = { email: 'maya@example.com', password, displayName: 'Maya', description: 'maps, journal and genogram' };
const SAM = { email: 'sam@example.com', password, displayName: 'Sam', description: "Maya's partner, with premium" };
const NOOR = { email: 'noor@example.com', password, displayName: 'Noor', description: 'a new, empty account' };

export const SAMPLE_ACCOUNTS: SampleAccount[] = [MAYA, SAM, NOOR];

const SAMPLE_LOADERS = [
  addMapSamples,
  addJournalSamples,
  addGenogramSamples,
  addPracticeSamples,
  addCompassSamples,
  addCourseSamples
];

/** Returns undefined if the account already exists. */
const insertAccount = async (stores: Stores, account: SampleAccount): Promise<UserRecord | undefined> => {
  const passwordHash = await hashPassword(account.password);
  const user = createUserRecord({ ...account, locale: DEFAULT_LOCALE, passwordHash }, systemClock.now());
  return (await stores.users.insert(user)) ? user : undefined;
};

const createSampleClient = async (app: App, stores: Stores, user: UserRecord): Promise<SampleClient> => {
  const { token } = await startSession({ stores, clock: systemClock }, user);
  return {
    userId: user.id,
    request: async (method, url, body) => {
      const response = await app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });
      if (response.statusCode >= 400) throw new Error(`${method} ${url} failed for sample data: ${response.body}`);
      return JSON.parse(response.body || 'null');
    }
  };
};

/** Creates the missing sample accounts. Their data is added on the first run only, so a developer's changes stay. */
export const loadSampleData = async (app: App, stores: Stores): Promise<void> => {
  const [mayaUser, samUser] = await Promise.all(SAMPLE_ACCOUNTS.map((account) => insertAccount(stores, account)));
  if (!mayaUser || !samUser) return;

  const maya = await createSampleClient(app, stores, mayaUser);
  const sam = await createSampleClient(app, stores, samUser);
  for (const addSamples of SAMPLE_LOADERS) await addSamples({ stores, now: systemClock.now(), maya, sam });
};
