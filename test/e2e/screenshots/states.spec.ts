import { createDeck } from '../support/checkoutActions.ts';
import { SHOPPER_EMAIL, STAFF_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

// No request of these routes reaches the server, so the ID need not exist.
const ID = '5f0c2a54-8b0e-4d37-9a41-2c5e7d90b113';

// Each group is one test, with one server. Cart has its states in checkout.spec.ts.
const PATHS_BY_GROUP = {
  shop: [
    '/',
    '/catalog',
    `/products/${ID}`,
    '/builder',
    `/builder?variantIds=${ID}`,
    '/help-me-choose/suggestion?shoeSize=40&terrain=park',
    '/favourites',
    '/checkout',
  ],
  orders: ['/orders', `/orders/${ID}`, `/orders/${ID}/confirmed`, `/orders/${ID}/return`, `/orders/${ID}/pay`],
  community: ['/spots', `/spots/${ID}`, `/spots/${ID}/edit`, '/my-spots', '/blocked-users', '/videos', `/videos/${ID}`],
  account: ['/points', '/notifications', '/addresses', '/address', '/contact'],
  'staff orders and products': [
    '/staff',
    '/staff/orders',
    `/staff/orders/${ID}`,
    '/staff/export',
    '/staff/products',
    `/staff/products/${ID}`,
    `/staff/products/${ID}/stock`,
    `/staff/products/${ID}/sale`,
  ],
  'staff content': [
    '/staff/banners',
    `/staff/banners/edit?bannerId=${ID}`,
    '/staff/campaigns',
    '/staff/spots',
    '/staff/videos',
    `/staff/videos/${ID}`,
  ],
  'staff settings': [
    '/staff/settings',
    '/staff/settings/seller',
    '/staff/settings/bank-account',
    '/staff/settings/carriers',
    `/staff/settings/carrier?carrierId=${ID}`,
    '/staff/settings/members',
  ],
};

/** Converts "/orders/<ID>/pay" to "state-orders-id-pay". */
function toScreenshotName(path) {
  const words = path.replaceAll(ID, 'id').match(/[a-z]+/gi) ?? ['home'];
  return ['state', ...words].join('-');
}

for (const [group, paths] of Object.entries(PATHS_BY_GROUP)) {
  test(`loading and load errors: ${group}`, async ({ openApp, shop, t }) => {
    const page = await openApp('/privacy', { email: group.startsWith('staff') ? STAFF_EMAIL : SHOPPER_EMAIL });
    if (paths.includes('/checkout')) await fillCart(page, shop, t);
    const isDataRequest = (url) => url.origin === shop.url && url.pathname !== '/me';
    const loadingIndicators = page.getByRole('progressbar');
    await page.addInitScript(() => localStorage.removeItem('rampa.queryCache'));

    await page.route(isDataRequest, () => undefined);
    for (const path of paths) {
      await page.goto(path);
      await expect.soft(loadingIndicators.first(), `loading indicator of ${path}`).toBeVisible();
      await saveScreenshot(page, `${toScreenshotName(path)}-loading`);
    }

    await page.route(isDataRequest, (route) => route.fulfill({ status: 503, json: { code: 'service_unavailable' } }));
    for (const path of paths) {
      await page.goto(path);
      await expect
        .soft(page.getByRole('button', { name: t('common.retry') }).first(), `retry button of ${path}`)
        .toBeVisible();
      await expect.soft(loadingIndicators, `loading indicators of ${path}`).toHaveCount(0);
      await saveScreenshot(page, `${toScreenshotName(path)}-error`);
    }
  });
}

async function fillCart(page, shop, t) {
  const deck = await createDeck(shop);
  await page.goto(`/products/${deck.id}`);
  await page.getByRole('button', { name: t('catalog.product.addToCart') }).click();
}

test('an unknown link', async ({ openApp, t }) => {
  const page = await openApp('/contests/1');
  await expect(page.getByRole('heading', { name: t('common.notFoundTitle') })).toBeVisible();
  await saveScreenshot(page, 'state-unknown-link');
});

test('a crash', async ({ openApp, shop, t }) => {
  const page = await openApp('/privacy', { email: SHOPPER_EMAIL });
  const isOrdersRequest = (url) => url.origin === shop.url && url.pathname === '/orders';
  await page.route(isOrdersRequest, (route) => route.fulfill({ json: { items: [null], nextCursor: null } }));

  await page.goto('/orders');

  await expect(page.getByRole('heading', { name: t('common.crashTitle') })).toBeVisible();
  await saveScreenshot(page, 'state-crash');
});
