import { SHOPPER_EMAIL } from '../support/fixtures';
import { expect, saveScreenshot, test } from '../support/screenshots';

const getButton = (page, name) => page.getByRole('button', { name });
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'end' }));

test('home', async ({ openApp, t }) => {
  const page = await openApp('/', { email: SHOPPER_EMAIL });
  await expect(getButton(page, /İznik Lale/)).toBeVisible();
  await saveScreenshot(page, 'home');

  await scrollTo(getButton(page, t('home.builderTitle')));
  await saveScreenshot(page, 'home-end');
});

test('catalog', async ({ openApp, shop, t }) => {
  const page = await openApp('/catalog');
  await expect(getButton(page, /İznik Lale/)).toBeVisible();
  await saveScreenshot(page, 'catalog');

  await getButton(page, t('catalog.sort.title')).click();
  await saveScreenshot(page, 'catalog-sort');
  await page.getByRole('radio', { name: t('catalog.sort.options.price_asc') }).click();

  await page.getByRole('radio', { name: t('catalog.categories.deck') }).click();
  await getButton(page, t('catalog.filters.title')).click();
  await page.getByRole('checkbox', { name: '8.25"' }).click();
  await page.getByRole('checkbox', { name: t('catalog.filters.inStock') }).click();
  await expect(getButton(page, t('catalog.filters.applyCount', { count: 8 }))).toBeVisible();
  await saveScreenshot(page, 'catalog-filters');
  await getButton(page, t('catalog.filters.applyCount', { count: 8 })).click();
  await expect(getButton(page, /Mahalle Kedisi/)).toBeHidden();
  await saveScreenshot(page, 'catalog-filtered');

  await page.getByRole('searchbox').fill('bisiklet');
  await expect(page.getByText(t('catalog.noProducts'))).toBeVisible();
  await saveScreenshot(page, 'catalog-no-matches');

  await getButton(page, t('catalog.showAllProducts')).click();
  await expect(getButton(page, /İznik Lale/)).toBeVisible();
  // Unlike offline mode, this leaves the images readable, as a phone's image cache does.
  await page.route(
    (url) => url.origin === shop.url && !url.pathname.startsWith('/media'),
    (route) => route.abort(),
  );
  await page.getByRole('searchbox').fill('lodos');
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await saveScreenshot(page, 'catalog-offline-search');
  await getButton(page, t('catalog.filters.title')).click();
  await page.getByText(t('catalog.filters.offlineHint')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'catalog-offline-filters');
  await getButton(page, t('common.close')).click();
  await getButton(page, /İznik Lale/).click();
  await expect(page.getByText(t('catalog.product.offlineBody'))).toBeVisible();
  await saveScreenshot(page, 'product-offline');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('searchbox').fill('kask');
  await expect(page.getByText(t('catalog.noOfflineMatchesHint'))).toBeVisible();
  await saveScreenshot(page, 'catalog-offline-no-matches');
  await getButton(page, t('catalog.showAllProducts')).click();
  await expect(page.getByText(t('catalog.offlineCached'))).toBeVisible();
  await saveScreenshot(page, 'catalog-offline');
});

test('product detail', async ({ openApp, t }) => {
  const page = await openApp('/catalog');
  async function openProduct(title) {
    await page.getByRole('searchbox').fill(title);
    await getButton(page, new RegExp(title)).click();
    await expect(page.getByRole('radiogroup')).toBeVisible();
  }

  await openProduct('İznik Lale');
  await getButton(page, t('catalog.product.addToCart')).click();
  await saveScreenshot(page, 'product-missing-variant');
  await page.getByRole('radio', { name: '8.25"' }).click();
  await scrollTo(page.getByRole('radio', { name: t('catalog.product.photo', { position: 1, total: 3 }) }));
  await saveScreenshot(page, 'product');
  await scrollTo(getButton(page, /Nazar Tahta/));
  await saveScreenshot(page, 'product-end');
  await getButton(page, t('catalog.sizeGuide.title')).click();
  await saveScreenshot(page, 'product-size-guide');
  await getButton(page, t('common.close')).click();

  for (const [title, name] of [
    ['Sahil Teker', 'product-sale'],
    ['Selçuklu', 'product-sold-out'],
  ]) {
    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
    await openProduct(title);
    await saveScreenshot(page, name);
  }
  await getButton(page, t('media.enlargePhoto', { number: 1 })).click();
  await saveScreenshot(page, 'product-photo');
});

test('the size guide of bolts', async ({ openApp, t }) => {
  const page = await openApp('/catalog');
  await page.getByRole('searchbox').fill('Vida Seti');
  await getButton(page, /Vida Seti/).click();
  await getButton(page, t('catalog.sizeGuide.title')).click();
  await saveScreenshot(page, 'product-size-guide-bolts');
});

test('a product that no longer exists', async ({ openApp, t }) => {
  const page = await openApp('/products/5f0c2a54-8b0e-4d37-9a41-2c5e7d90b113');
  await expect(page.getByText(t('common.notFoundTitle'))).toBeVisible();
  await saveScreenshot(page, 'product-not-found');
});

test.describe('a new shop', () => {
  const email = 'owner@rampa.test';
  test.use({ firstStaffEmail: email });

  test('empty shop, then a long title without a photo', async ({ openApp, shop, t }) => {
    const page = await openApp('/');
    await expect(page.getByText(t('catalog.emptyShopTitle'))).toBeVisible();
    await saveScreenshot(page, 'home-empty');
    await page.getByRole('tab', { name: t('common.tabs.Catalog') }).click();
    await saveScreenshot(page, 'catalog-empty');

    const body = {
      title: 'Profesyonel Seri Çift Kuyruklu Kanada Akçaağacı Gösteri Tahtası, Özel Baskı',
      brand: 'Karadeniz Kaykay Atölyesi',
      category: 'deck',
      variants: ['Gece mavisi, parlak vernikli', 'Doğal'].map((label, index) => ({
        label,
        priceKurus: 1_249_990 + index * 10_000,
        stock: 2,
      })),
    };
    const product = await shop.sendRequest('POST', '/staff/products', { email, body });
    await page.goto(`/products/${product.id}`);
    await page.getByRole('radio', { name: /Gece/ }).click();
    await saveScreenshot(page, 'product-long-title');
  });
});
