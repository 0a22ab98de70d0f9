import { STAFF_EMAIL } from '../support/fixtures';
import { expect, saveScreenshot, test } from '../support/screenshots';

test('staff banners', async ({ openApp, shop, t }) => {
  const page = await openApp('/staff/banners', { email: STAFF_EMAIL });
  const editButton = page.getByRole('button', { name: t('staffBanners.edit', { title: 'Teker ve truck' }) });
  await expect(editButton).toBeVisible();
  await saveScreenshot(page, 'staff-banners');

  await editButton.click();
  await saveScreenshot(page, 'staff-banner-form');
  await page.getByRole('button', { name: t('staffBanners.delete') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'staff-banner-form-end');
  await page.getByRole('button', { name: t('catalog.linkTarget.label') }).click();
  await page.getByRole('radio', { name: t('catalog.linkTarget.types.product'), exact: true }).click();
  await page.getByRole('button', { name: `${t('catalog.linkTarget.product')}:` }).click();
  await expect(page.getByRole('radio', { name: /İznik/ })).toBeVisible();
  await saveScreenshot(page, 'staff-banner-product-picker');

  await page.route(`${shop.url}/staff/banners`, (route) => route.fulfill({ json: { items: [] } }));
  await page.goto('/staff/banners');
  await expect(page.getByText(t('staffBanners.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'staff-banners-empty');

  await page.getByRole('button', { name: t('staffBanners.add') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await saveScreenshot(page, 'staff-banner-form-errors');
});
