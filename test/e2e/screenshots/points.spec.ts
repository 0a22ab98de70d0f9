import { SHOPPER_EMAIL } from '../support/fixtures.ts';
import { saveScreenshot, test } from '../support/screenshots.ts';

test('points', async ({ openApp, t }) => {
  const page = await openApp('/points', { email: SHOPPER_EMAIL });
  await page.getByRole('heading', { name: t('points.rewards') }).waitFor();
  await saveScreenshot(page, 'points');

  await page
    .getByRole('button', { name: t('points.redeem') })
    .first()
    .click();
  await saveScreenshot(page, 'points-confirmation');

  await page.getByRole('button', { name: t('points.confirm') }).click();
  await page.getByText(t('points.redeemed')).waitFor();
  await saveScreenshot(page, 'points-redeemed');

  await page.getByRole('heading', { name: t('points.history') }).evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot(page, 'points-history');

  await page.context().setOffline(true);
  await page.getByRole('status').getByText(t('errors.offline')).waitFor();
  await saveScreenshot(page, 'points-offline');

  const newUserPage = await openApp('/points', { email: 'ada@example.com' });
  await newUserPage.getByText(t('points.emptyTitle')).waitFor();
  await saveScreenshot(newUserPage, 'points-empty');
});
