import { SHOPPER_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

test('a screen for users, opened by a guest', async ({ openApp, t }) => {
  const page = await openApp('/orders');
  await expect(page.getByRole('heading', { name: t('common.signInRequiredTitle') })).toBeVisible();
  await saveScreenshot(page, 'access-sign-in-required');
});

test('a staff screen, opened by a shopper', async ({ openApp, t }) => {
  const page = await openApp('/staff/orders', { email: SHOPPER_EMAIL });
  await expect(page.getByRole('heading', { name: t('common.staffOnlyTitle') })).toBeVisible();
  await saveScreenshot(page, 'access-staff-only');
});
