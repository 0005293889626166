import type { AddressInfo } from 'node:net';

import { createAppleClient } from '../../server/src/apple/httpClient';
import { systemClock } from '../../server/src/clock';
import { createServer } from '../../server/src/createServer';
import { startListening, stopListening } from '../../server/src/http/lifecycle';
import { loadCatalogue } from '../../server/src/loadCatalogue';
import type { MailMessage } from '../../server/src/mail/mailer';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { openSqlStores } from '../../server/src/openSqlStores';
import { CONTENT_DIRECTORY } from '../../server/src/paths';

import { startAppleIssuer } from './apple/startAppleIssuer';
import { loadSampleData, SAMPLE_ACCOUNTS } from './sampleData/loadSampleData';
import type { SampleAccount } from './sampleData/sampleContext';
import { createMemoryStores } from './stores/createMemoryStores';
import { DEV_SETTINGS, DEV_SHUTDOWN_TIMEOUT_MS, type StoreKind } from './devSettings';
import { extractCode } from './extractCode';
import { startMailSink } from './mailSink';
import { ensureDevDatabase } from './postgres';
import { createSandboxPurchaseVerifier } from './sandboxPurchaseVerifier';

type DevServerOptions = { storeKind: StoreKind; port: number };

type DevServer = { url: string; inboxUrl: string; accounts: SampleAccount[]; stop: () => Promise<void> };

const printMail = (message: MailMessage) =>
  console.log(`Mail to ${message.to}: ${message.subject} ${extractCode(message) ?? ''}`);

/** Starts the real API with local stand-ins for mail, Apple and the stores' billing. Phones on the LAN can reach it. */
export const startDevServer = async ({ storeKind, port }: DevServerOptions): Promise<DevServer> => {
  const cleanupSteps: (() => Promise<void>)[] = [];
  const stop = async () => {
    for (const runCleanup of cleanupSteps.splice(0).reverse()) await runCleanup();
  };

  try {
    const stores =
      storeKind === 'memory'
        ? createMemoryStores()
        : await openSqlStores(await ensureDevDatabase(), DEV_SETTINGS.dataKeys);
    cleanupSteps.push(stores.close);
    const mailSink = await startMailSink(printMail);
    cleanupSteps.push(mailSink.stop);
    const appleIssuer = await startAppleIssuer();
    cleanupSteps.push(appleIssuer.stop);

    const app = await createServer({
      ...DEV_SETTINGS,
      stores,
      mailer: createSmtpMailer(mailSink.smtpUrl, 'Leeward <hello@example.com>'),
      apple: createAppleClient(appleIssuer.settings),
      purchases: createSandboxPurchaseVerifier(),
      clock: systemClock
    });
    cleanupSteps.push(() => stopListening(app, DEV_SHUTDOWN_TIMEOUT_MS));

    await loadCatalogue(stores, CONTENT_DIRECTORY, systemClock.now());
    await loadSampleData(app, stores);
    await startListening(app, '0.0.0.0', port);

    const url = `http://localhost:${(app.server.address() as AddressInfo).port}`;
    return { url, inboxUrl: mailSink.inboxUrl, accounts: SAMPLE_ACCOUNTS, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
