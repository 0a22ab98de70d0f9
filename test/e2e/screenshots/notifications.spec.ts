import { SHOPPER_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

async function reloadWith(page, storageEntries) {
  await page.evaluate((entries) => Object.assign(localStorage, entries), storageEntries);
  await page.reload();
}

test('notifications', async ({ openApp, t }) => {
  const page = await openApp('/notifications', { email: SHOPPER_EMAIL });
  await page
    .getByRole('button', { name: t('notifications.unread') })
    .first()
    .waitFor();
  await saveScreenshot(page, 'notifications-inbox');

  await page.getByRole('button', { name: t('notifications.markAllRead') }).click();
  await expect(page.getByRole('button', { name: t('notifications.unread') })).toHaveCount(0);
  await page.context().setOffline(true);
  await page.getByText(t('errors.offline')).last().waitFor();
  await saveScreenshot(page, 'notifications-offline');
  await page.context().setOffline(false);

  await reloadWith(page, { 'preview.pushPermission': 'blocked' });
  await page.getByRole('tab', { name: t('notifications.preferences') }).click();
  await saveScreenshot(page, 'notifications-preferences-blocked');
});

test('notifications of a new user', async ({ openApp, t }) => {
  const page = await openApp('/notifications', { email: 'new@example.com' });
  await reloadWith(page, {
    'preview.pushPermission': 'undetermined',
    'rampa.notificationOptIn': JSON.stringify({ state: { isDue: true, hasAsked: false }, version: 1 }),
  });
  await page.getByText(t('notifications.emptyTitle')).waitFor();
  await saveScreenshot(page, 'notifications-empty');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('heading', { name: t('notifications.optIn.title') }).waitFor();
  await saveScreenshot(page, 'notifications-opt-in');
});
