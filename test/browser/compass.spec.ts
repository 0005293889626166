import { DAY_MS } from '@leeward/domain';

import { createCompassClient, linkAccounts } from '../server/support/compassClient';
import { createMap } from '../server/support/createMap';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { addSampleJournal } from './support/journal';
import { openSignedIn, registerFromWelcome } from './support/session';

const enterCode = async (page, code) => {
  await page.getByRole('button', { name: 'I have a code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(` ${code.toLowerCase()}`);
  await page.getByRole('button', { name: 'Join and share' }).click();
};

test('acceptance check 5: a code links two users, and the compass opens once both have a map', async ({
  page,
  server,
  openDevice
}) => {
  const inviter = await server.createAccount({ displayName: 'User A' });
  const invitee = await server.createAccount({ displayName: 'User B' });
  await createMap(server, inviter, { fight: 5, fawn: 4, flight: 3, freeze: 2 });
  await openSignedIn(page, inviter, '/compass');
  await expect(page.getByText('Never shared')).toBeVisible();
  await auditScreen(page, 'compass-start');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  const code = await page.getByText(/^[A-Z0-9]{6}$/).innerText();
  await auditScreen(page, 'compass-invite');

  const inviteePage = await openDevice();
  await openSignedIn(inviteePage, invitee, '/compass');
  await enterCode(inviteePage, code);
  await expect(inviteePage.getByText('You are linked with User A')).toBeVisible();
  await expect(inviteePage.getByText('The compass stays locked')).toBeVisible();
  await auditScreen(inviteePage, 'compass-locked');

  await createMap(server, invitee, { freeze: 5, flight: 3, fawn: 2, strength_empathy: 5 });
  await expect(inviteePage.getByRole('img', { name: 'Fight: you 0, User A 100' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Freeze: you 25, User B 100' })).toBeVisible();
  await expect(page.getByText('What User B may need')).toBeVisible();
  await auditScreen(page, 'compass');
});

test('acceptance check 6: a code that is 8 days old shows "Invite expired" and makes no link', async ({
  page,
  server,
  account
}) => {
  const code = await createCompassClient(server, await server.createAccount()).createCode();
  server.clock.advance(8 * DAY_MS);
  await openSignedIn(page, account, '/compass');

  await enterCode(page, code);

  await expect(page.getByRole('alert')).toContainText('Invite expired');
  expect((await createCompassClient(server, account).fetchCompass()).state).toBe('none');
  await auditScreen(page, 'join');
});

test('acceptance check 12: deleting an account ends its link, and the same address starts empty', async ({
  page,
  server,
  account,
  openDevice
}) => {
  const partner = await server.createAccount();
  await linkAccounts(server, account, partner);
  await createMap(server, account, { fight: 5 });
  await addSampleJournal(server, account);
  await openSignedIn(page, account, '/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await auditScreen(page, 'delete-account');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await registerFromWelcome(page, server, account.email);

  await expect(page.getByRole('button', { name: 'Take the Autopilot Map' })).toBeVisible();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('button', { name: 'Write an entry' })).toBeVisible();
  const partnerPage = await openDevice();
  await openSignedIn(partnerPage, partner, '/compass');
  await expect(partnerPage.getByRole('heading', { name: 'Link ended' })).toBeVisible();
});

test('an invite link survives signing up', async ({ page, server, account }) => {
  const code = await createCompassClient(server, account).createCode();
  await page.goto(`/join/${code}`);
  await expect(page.getByText('You have been invited')).toBeVisible();
  await auditScreen(page, 'join-as-guest');
  await page.getByRole('button', { name: 'Sign in or create an account' }).click();

  await registerFromWelcome(page, server, `new-${account.email}`);

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code);
});

test('a user with an open invite can enter another code', async ({ page, server, account }) => {
  const code = await createCompassClient(server, await server.createAccount({ displayName: 'User B' })).createCode();
  await createCompassClient(server, account).createCode();
  await openSignedIn(page, account, '/compass');

  await enterCode(page, code);

  await expect(page.getByText('You are linked with User B')).toBeVisible();
});

test('ending the link asks first', async ({ page, server, account }) => {
  await linkAccounts(server, account, await server.createAccount());
  await openSignedIn(page, account, '/compass');
  await page.getByRole('button', { name: 'End the link' }).click();
  await auditScreen(page, 'end-link');
  await page.getByRole('dialog').getByRole('button', { name: 'End the link' }).click();
  await expect(page.getByRole('heading', { name: 'Link ended' })).toBeVisible();
});

test('two people talk it through offline and save their agreement', async ({ page, context, account }) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await openSignedIn(page, account, '/talk');
  await page.getByRole('radiogroup', { name: 'Person 1' }).getByRole('radio', { name: 'Push back' }).click();
  await context.setOffline(true);
  await auditScreen(page, 'talk-participants');
  await page.getByRole('radiogroup', { name: 'Person 2' }).getByRole('radio', { name: 'Go quiet' }).click();
  await pressButton('We’re both willing');
  await auditScreen(page, 'talk-pause');
  await pressButton('We’re ready to talk');
  await expect(page.getByText('Go at half your usual speed.')).toBeVisible();
  await auditScreen(page, 'talk-turn');
  for (const name of ['I’ve said it', 'Yes, that’s it', 'I’ve said it', 'Yes, that’s it']) await pressButton(name);
  await page.getByRole('textbox', { name: 'We agree to' }).fill('Take a walk first');
  await auditScreen(page, 'talk-agreement');
  await pressButton('Save to my journal');
  await expect(page.getByText('Saved to your journal')).toBeVisible();
  await pressButton('Finish');

  await expect(page.getByRole('button', { name: 'We talked it through' })).toBeVisible();
});

test('system Back in the middle of a talk asks first', async ({ page, account }) => {
  await openSignedIn(page, account);
  await page.getByRole('button', { name: 'Talk it through' }).click();
  await page.getByRole('button', { name: 'We’re both willing' }).click();

  await page.goBack();

  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
});

test('a double tap saves the agreement once', async ({ page, account }) => {
  await openSignedIn(page, account, '/talk');
  for (const name of ['both willing', 'ready to talk', 'said it', 'that’s it', 'said it', 'that’s it']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('textbox', { name: 'We agree to' }).fill('Take a walk first');

  await page.getByRole('button', { name: 'Save to my journal' }).dblclick();

  await expect(page.getByText('Saved to your journal')).toBeVisible();
  await page.goto('/journal');
  await expect(page.getByRole('button', { name: 'We talked it through' })).toHaveCount(1);
});

test('a double tap does not skip the pause', async ({ page, account }) => {
  await openSignedIn(page, account, '/talk');
  await page.getByRole('button', { name: 'We’re both willing' }).dblclick();
  await expect(page.getByText('First, a pause')).toBeVisible();
});
