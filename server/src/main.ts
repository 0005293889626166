import { createAppleClient } from './apple/httpClient';
import { startListening, stopListening } from './http/lifecycle';
import { createSmtpMailer } from './mail/smtpMailer';
import { createPurchaseVerifier } from './purchases/createPurchaseVerifier';
import { systemClock } from './clock';
import { createServer } from './createServer';
import { loadCatalogue } from './loadCatalogue';
import { openSqlStores } from './openSqlStores';
import { CONTENT_DIRECTORY } from './paths';
import { runEntryPoint } from './runEntryPoint';
import { readReleaseSettings } from './settings';

// Shorter than the 10 seconds that process managers commonly wait before SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 8000;

runEntryPoint(async () => {
  const settings = readReleaseSettings(process.env);
  const purchases = createPurchaseVerifier(process.env);
  const stores = await openSqlStores(settings.databaseUrl, settings.server.dataKeys);
  await loadCatalogue(stores, CONTENT_DIRECTORY, systemClock.now());

  const app = await createServer({
    ...settings.server,
    stores,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailSender),
    apple: settings.apple && createAppleClient(settings.apple),
    purchases,
    clock: systemClock
  });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await startListening(app, settings.host, settings.port);

  await stopSignal;
  app.log.info('Stopping after the requests in progress.');
  await stopListening(app, SHUTDOWN_TIMEOUT_MS);
  await stores.close();
});
