import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { pressSliderKey } from './support/journal';
import { getButton } from './support/page';
import { openSignedIn } from './support/session';

const answerStep = async (page, label, text) => {
  await page.getByRole('textbox', { name: label }).fill(text);
  await getButton(page, 'Next').click();
};

test('acceptance check 9: a worksheet created offline, from 80 to 40, reaches a second device', async ({
  page,
  account,
  openDevice
}) => {
  await openSignedIn(page, account, '/beliefs');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await auditScreen(page, 'beliefs-empty');
  await page.context().setOffline(true);

  await getButton(page, 'Examine a thought').click();
  await pressSliderKey(page, 'How much do you believe it?', 'ArrowRight', 6);
  await auditScreen(page, 'worksheet-thought');
  await answerStep(page, 'Automatic thought', 'I always fail');
  await answerStep(page, 'Evidence for', 'One missed deadline');
  await answerStep(page, 'Evidence against', 'Ten met deadlines');
  await page.getByRole('radio', { name: /^Partly/ }).click();
  await auditScreen(page, 'worksheet-serves');
  await getButton(page, 'Next').click();
  await answerStep(page, 'Supportive alternative', 'I usually manage');
  await pressSliderKey(page, 'After', 'ArrowLeft', 8);
  await getButton(page, 'Review').click();
  await expect(page.getByText('Its grip has loosened by 40 points.')).toBeVisible();
  await auditScreen(page, 'worksheet-review');
  await getButton(page, 'Done').click();
  await expect(page.getByText('1 change saved on this device only')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Everything is synced')).toBeVisible();

  const secondPage = await openDevice();
  await openSignedIn(secondPage, account, '/beliefs');
  await expect(getButton(secondPage, /I usually manage/)).toContainText('80 → 40');
  await auditScreen(secondPage, 'beliefs-list');
});
