import { pressButton } from '../support/actions.ts';
import { STAFF_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

test('the product list, editor, stock and sale', async ({ openApp, t }) => {
  const page = await openApp('/staff/products', { email: STAFF_EMAIL });

  await expect(page.getByText(t('staffProducts.statuses.published')).nth(1)).toBeVisible();
  await saveScreenshot(page, 'staff-products-1-list');
  await page.getByRole('searchbox').fill('bisiklet');
  await expect(page.getByText(t('staffProducts.noMatchesBody'))).toBeVisible();
  await saveScreenshot(page, 'staff-products-1-no-matches');
  await page.getByRole('searchbox').fill('riso');
  await pressButton(page, /^Riso Tahta/);
  await expect(page.getByRole('textbox', { name: t('staffProducts.fields.title') })).toHaveValue('Riso Tahta');
  await saveScreenshot(page, 'staff-products-2-editor');
  await page.getByRole('button', { name: t('staffProducts.variants.add') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'staff-products-3-variants');

  await pressButton(page, t('staffProducts.stock.title'), { exact: false });
  await expect(page.getByText(t('staffProducts.stock.reasons.initial'))).toBeVisible();
  await pressButton(page, t('staffProducts.stock.add'));
  await page.getByLabel(t('staffProducts.stock.amount')).fill('12');
  await saveScreenshot(page, 'staff-products-4-stock-change');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.save') })
    .click();
  await expect(page.getByText('+12').first()).toBeVisible();
  await saveScreenshot(page, 'staff-products-5-stock');
  await page.getByRole('tab', { name: t('staffProducts.stock.priceHistory') }).click();
  await saveScreenshot(page, 'staff-products-6-prices');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('staffProducts.sale.title'), { exact: false });
  await expect(page.getByText(t('staffProducts.sale.running'))).toBeVisible();
  await saveScreenshot(page, 'staff-products-7-sale');

  const salePriceFields = page.getByRole('textbox', { name: t('staffProducts.sale.price', { label: '' }) });
  await salePriceFields.nth(1).fill('169');
  await salePriceFields.first().fill('1.790');
  await saveScreenshot(page, 'staff-products-7-sale-repriced');
  await page.getByRole('button', { name: t('staffProducts.sale.end') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'staff-products-7-sale-end');
  await pressButton(page, t('staffProducts.sale.save'));
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot(page, 'staff-products-7-sale-price-cut');
});

test('a variant that a colleague has repriced', async ({ openApp, shop, t }) => {
  const { items } = await shop.sendRequest('GET', '/staff/products?query=Son+Vapur', { email: STAFF_EMAIL });
  const productPath = `/staff/products/${items[0].id}`;
  const page = await openApp(productPath, { email: STAFF_EMAIL });
  await page
    .getByRole('textbox', { name: t('staffProducts.variants.price') })
    .first()
    .fill('2.500');
  const { variants } = await shop.sendRequest('GET', productPath, { email: STAFF_EMAIL });
  const body = { variants: variants.map((variant) => ({ ...variant, priceKurus: 260_000 })) };
  await shop.sendRequest('PATCH', productPath, { email: STAFF_EMAIL, body });

  await pressButton(page, t('common.save'));

  await expect(page.getByText(t('staffProducts.errors.variants_changed'))).toBeVisible();
  await saveScreenshot(page, 'staff-products-conflict');
});

test.describe('an empty shop', () => {
  test.use({ firstStaffEmail: 'owner@example.com' });

  test('the first product', async ({ openApp, t }) => {
    const page = await openApp('/staff/products', { email: 'owner@example.com' });
    await expect(page.getByText(t('staffProducts.emptyTitle'))).toBeVisible();
    await saveScreenshot(page, 'staff-products-8-empty');
    await page.getByRole('button', { name: t('staffProducts.addFirst') }).click();
    await saveScreenshot(page, 'staff-products-9-new');
    await page.getByLabel(t('staffProducts.variants.price')).fill('1,299');
    await page.getByRole('button', { name: t('staffProducts.publish') }).click();
    await page.getByRole('switch').last().scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'staff-products-errors');
  });
});
