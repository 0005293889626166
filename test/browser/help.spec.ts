import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { getEntryCards } from './support/journal';
import { getButton } from './support/page';
import { openSignedIn } from './support/session';

const getBanner = (page) => page.getByRole('alert').getByRole('button', { name: /crisis line or emergency services/ });

test('a guest who is offline gets from first aid to a crisis line', async ({ page }) => {
  await page.goto('/first-aid');
  const field = page.getByRole('textbox', { name: /What is going on/ });
  await field.fill('So furious I could scream');
  await expect(getButton(page, /Anger.*A good place to start/)).toBeVisible();
  await auditScreen(page, 'need-suggestion');
  await page.context().setOffline(true);

  await field.fill('I don’t want to be here anymore');
  await expect(getBanner(page)).toBeVisible();
  await auditScreen(page, 'need-finder-banner');
  await getBanner(page).click();
  await getButton(page, 'Change country').click();
  await auditScreen(page, 'help-regions');
  await page.getByRole('radio', { name: 'Germany' }).click();

  await expect(getButton(page, /Call TelefonSeelsorge, 0800 111 0 111/)).toBeVisible();
  await expect(getButton(page, /Call Emergency services, 112/)).toBeVisible();
  await auditScreen(page, 'help');
});

test('Help gives advice in Spanish in a region without numbers', async ({ openDevice }) => {
  const page = await openDevice({ locale: 'es-BO' });
  await page.goto('/help');

  await expect(page.getByText(/Llama al número de emergencias de tu zona/)).toBeVisible();
  await auditScreen(page, 'help-unlisted');
});

test('the banner does not block saving a journal entry', async ({ page, account }) => {
  await openSignedIn(page, account, '/journal');
  await getButton(page, 'Write an entry').click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('I keep thinking about killing myself');
  await expect(getBanner(page)).toBeInViewport();
  await auditScreen(page, 'crisis-banner');

  await getButton(page, 'Save').click();

  await expect(getEntryCards(page)).toHaveCount(1);
});

test('a safety plan survives a reload as a draft and reaches a second device', async ({
  page,
  account,
  openDevice
}) => {
  await openSignedIn(page, account, '/help');
  await getButton(page, /My safety plan/).click();
  await expect(getButton(page, 'Make my plan')).toBeVisible();
  await auditScreen(page, 'safety-plan-empty');
  await getButton(page, 'Make my plan').click();
  await page.getByRole('textbox', { name: 'Warning signs' }).fill('I stop answering messages\nI sleep all day');
  await page.getByRole('textbox', { name: 'Ways to cope' }).fill('Walk to the harbour');
  await getButton(page, 'Add a person').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('My sister');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+44 7700 900123');
  await auditScreen(page, 'safety-plan-editor');

  await page.reload();
  await getButton(page, /Continue editing/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();

  const secondPage = await openDevice();
  await openSignedIn(secondPage, account, '/safety-plan');
  await expect(secondPage.getByText('Walk to the harbour')).toBeVisible();
  await expect(getButton(secondPage, 'Call My sister, +44 7700 900123')).toBeVisible();
  await auditScreen(secondPage, 'safety-plan');
});
