import { pressButton } from '../support/actions.ts';
import { STAFF_EMAIL } from '../support/fixtures.ts';
import { saveScreenshot, test } from '../support/screenshots.ts';

test('staff overview, export and campaigns', async ({ openApp, t }) => {
  const page = await openApp('/', { email: STAFF_EMAIL });
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await page.getByRole('slider', { name: t('staff.sales.chart') }).waitFor();
  await saveScreenshot(page, 'staff-overview');

  await page.getByRole('tab', { name: t('staff.sales.period', { dayCount: 30 }) }).click();
  await page.locator('[role=slider][aria-valuemax="29"]').click();
  await page.getByRole('heading', { name: t('staff.sales.title'), exact: true }).evaluate((h) => h.scrollIntoView());
  await saveScreenshot(page, 'staff-overview-sales');

  await pressButton(page, t('staff.areas.StaffExport'));
  await page.getByRole('radio', { name: t('staff.export.presets.thisYear') }).click();
  await page.getByText(t('common.loading')).waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'staff-export');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('staff.areas.StaffCampaigns'));
  await page.getByText(t('notifications.topics.discounts')).first().waitFor();
  await saveScreenshot(page, 'staff-campaigns');

  await pressButton(page, t('staff.campaigns.new'));
  await pressButton(page, t('staff.campaigns.send'));
  await saveScreenshot(page, 'staff-campaign-form-errors');

  await page.getByLabel(t('staff.campaigns.title')).fill('Hafta sonu kargo bedava');
  await page.getByLabel(t('staff.campaigns.body')).fill('Pazar gece yarısına kadar tüm tahtalarda kargo bizden.');
  await page.getByRole('switch', { name: t('staff.campaigns.addLink') }).click();
  await saveScreenshot(page, 'staff-campaign-form');

  await pressButton(page, t('staff.campaigns.send'));
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot(page, 'staff-campaign-confirmation');
});

test.describe('an empty shop', () => {
  test.use({ firstStaffEmail: 'owner@example.com' });

  test('staff overview and campaigns', async ({ openApp, t }) => {
    const page = await openApp('/', { email: 'owner@example.com' });
    await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
    await page.getByText(t('staff.sales.empty')).waitFor();
    await saveScreenshot(page, 'staff-overview-empty');

    await page.getByRole('slider').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'staff-overview-empty-sales');

    await pressButton(page, t('staff.areas.StaffCampaigns'));
    await page.getByText(t('staff.campaigns.emptyTitle')).waitFor();
    await saveScreenshot(page, 'staff-campaigns-empty');

    await pressButton(page, t('staff.campaigns.addFirst'));
    await page.getByText(t('staff.campaigns.noAudience')).waitFor();
    await saveScreenshot(page, 'staff-campaign-no-audience');
  });
});
