import { BUYER_EMAIL, createAddress, fillCard, findSeedVariant, getBankButton } from '../support/checkoutActions.ts';
import { SHOPPER_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

const SMALL_CART = ['Sokak Teker', 'Kilim Zımpara', 'ABEC 7'];

/** Stores one unit of each product as the phone's cart, with `lineOverrides` applied in order, and opens `path`. */
async function openWithCart({ shop, openApp }, path, { email, titles = SMALL_CART, lineOverrides = [] } = {}) {
  const variants = await Promise.all(titles.map((title) => findSeedVariant(shop, title)));
  const body = { lines: variants.map((variant) => ({ variantId: variant.id, qty: 1 })) };
  const quote = await shop.sendRequest('POST', '/cart/quote', { body });
  const lines = quote.lines.map((line, index) => ({ ...line, ...lineOverrides[index] }));
  const page = await openApp('/cart', { email });
  const storedCart = JSON.stringify({ version: 1, state: { lines, couponId: null } });
  await page.evaluate((text) => localStorage.setItem('rampa.cart', text), storedCart);
  await page.goto(path);
  return page;
}

const getButton = (page, name) => page.getByRole('button', { name });
const getTotal = (page, t) => page.getByRole('group', { name: new RegExp(`^${t('orders.total')}:`) });
const getSubmitButton = (page) => page.getByRole('button', { name: /₺/ });

test('cart', async ({ shop, openApp, t }) => {
  const body = { kind: 'amount', idempotencyKey: 'screenshot' };
  const { code } = await shop.sendRequest('POST', '/points/redeem', { email: SHOPPER_EMAIL, body });
  const page = await openWithCart({ shop, openApp }, '/cart', { email: SHOPPER_EMAIL });

  await getButton(page, t('cart.useCoupon')).click();
  await saveScreenshot(page, 'cart-coupons');
  await page.getByRole('radio', { name: code }).click();
  await expect(page.getByText(t('cart.couponApplied', { code }))).toBeVisible();
  await saveScreenshot(page, 'cart');

  await getButton(page, t('cart.increaseQuantity', { itemName: 'Misket' })).click();
  await expect(page.getByText(t('orders.freeShipping'), { exact: true }).last()).toBeVisible();
  await getButton(page, code).click();
  await saveScreenshot(page, 'cart-coupon-without-effect');
  await getButton(page, t('common.close')).click();

  await page.context().setOffline(true);
  await getButton(page, t('cart.decreaseQuantity', { itemName: 'Misket' })).click();
  await expect(getTotal(page, t)).toBeHidden();
  await saveScreenshot(page, 'cart-offline');
  await page.context().setOffline(false);

  await page.route('**/cart/quote', () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: t('common.loading') }).first()).toBeVisible();
  await saveScreenshot(page, 'cart-loading');

  await page.route('**/cart/quote', (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'cart-error');
});

test('cart with changed lines, then empty', async ({ shop, openApp, t }) => {
  const page = await openWithCart({ shop, openApp }, '/cart', {
    titles: ['Sokak Teker', 'Son Vapur', 'Selçuklu Yıldızı'],
    lineOverrides: [{ unitPriceKurus: 69990 }, { qty: 5 }],
  });
  await expect(page.getByText(t('errors.cart_changed'))).toBeVisible();
  await saveScreenshot(page, 'cart-changed');

  await page.evaluate(() => localStorage.removeItem('rampa.cart'));
  await page.reload();
  await expect(page.getByText(t('cart.emptyShippingHint', { threshold: '₺1.500' }))).toBeVisible();
  await saveScreenshot(page, 'cart-empty');
});

test('checkout by card', async ({ shop, openApp, t }) => {
  await createAddress(shop, SHOPPER_EMAIL, { fullName: 'Deniz Yılmaz' });
  const page = await openWithCart({ shop, openApp }, '/checkout', { email: SHOPPER_EMAIL });
  await expect(getSubmitButton(page)).toBeVisible();
  await saveScreenshot(page, 'checkout');

  await getButton(page, t('checkout.changeAddress')).click();
  await saveScreenshot(page, 'checkout-addresses');
  await getButton(page, t('common.close')).click();

  await getSubmitButton(page).click();
  await expect(page.getByText(t('errors.card_number_invalid'))).toBeVisible();
  await saveScreenshot(page, 'checkout-card-errors');

  await fillCard(page, t('checkout.card', { returnObjects: true }));
  await getSubmitButton(page).click();
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, 'checkout-terms');

  await getButton(page, t('orders.documents.preInformationForm')).click();
  await expect(page.getByRole('dialog').getByText('Deniz Yılmaz').first()).toBeAttached();
  await saveScreenshot(page, 'checkout-document');
  await getButton(page, t('common.close')).click();

  await page.getByRole('checkbox').click();
  await getSubmitButton(page).click();
  await expect(getBankButton(page, 'Fail')).toBeVisible();
  await saveScreenshot(page, 'checkout-bank-page');
  await getBankButton(page, 'Fail').click();
  await expect(page.getByText(t('checkout.failureReason.authentication_failed'))).toBeVisible();
  await page.getByLabel(t('checkout.card.number')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'checkout-payment-failed');

  await getSubmitButton(page).click();
  await expect(getBankButton(page, 'Pass')).toBeVisible();
  await page.route(`${shop.url}/**`, (route) => route.abort());
  await getBankButton(page, 'Pass').click();
  await expect(page.getByRole('heading', { name: t('checkout.bank.loadFailedTitle') })).toBeVisible();
  await saveScreenshot(page, 'checkout-bank-page-failed');
  await page.unrouteAll();
  await getButton(page, t('checkout.bank.backToPayment')).click();

  await getSubmitButton(page).click();
  await expect(getBankButton(page, 'Pass')).toBeVisible();
  await page.route(`${shop.url}/orders/*`, async (route) => {
    const order = await (await route.fetch()).json();
    await route.fulfill({ json: { ...order, lastPayment: { ...order.lastPayment, status: 'authorizing' } } });
  });
  await expect(page.getByRole('heading', { name: t('checkout.bank.confirmingTitle') })).toBeVisible();
  await saveScreenshot(page, 'checkout-payment-confirming');
  await page.unrouteAll({ behavior: 'wait' });

  await getBankButton(page, 'Pass').click();
  await expect(page.getByRole('heading', { name: t('orders.confirmed.title') })).toBeVisible();
  await saveScreenshot(page, 'order-confirmed');
});

test('checkout by transfer', async ({ shop, openApp, t }) => {
  const page = await openWithCart({ shop, openApp }, '/checkout', { email: BUYER_EMAIL });
  await page.getByRole('radio', { name: t('orders.paymentMethod.cod') }).click();
  await expect(page.getByText(t('orders.codFee'))).toBeVisible();
  await saveScreenshot(page, 'checkout-no-address');

  await createAddress(shop, BUYER_EMAIL);
  await page.evaluate(() => localStorage.removeItem('rampa.queryCache'));
  await page.reload();
  await page.getByRole('radio', { name: t('orders.paymentMethod.transfer') }).click();
  await expect(page.getByText(t('orders.codFee'))).toBeHidden();
  await page.context().setOffline(true);
  await saveScreenshot(page, 'checkout-offline');
  await page.context().setOffline(false);

  await page.getByRole('checkbox').click();
  await getSubmitButton(page).click();
  await expect(page.getByRole('heading', { name: t('orders.confirmed.transferTitle') })).toBeVisible();
  await saveScreenshot(page, 'order-confirmed-transfer');
});

test('checkout of a phone-only account on a failing connection', async ({ shop, openApp, t }) => {
  await createAddress(shop, BUYER_EMAIL);
  const page = await openWithCart({ shop, openApp }, '/cart', { email: BUYER_EMAIL });
  const user = await shop.sendRequest('GET', '/me', { email: BUYER_EMAIL });
  await page.route('**/me', (route) => route.fulfill({ json: { ...user, email: null, phone: '+905320001234' } }));
  await page.goto('/checkout');
  await fillCard(page, t('checkout.card', { returnObjects: true }));
  const emailField = page.getByRole('textbox', { name: t('checkout.card.email') });
  await emailField.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot(page, 'checkout-email');

  await getButton(page, t('common.back')).click();
  await saveScreenshot(page, 'checkout-leave');
  await getButton(page, t('checkout.bank.stay')).click();

  await emailField.fill('ada@example.com');
  await page.getByRole('checkbox').click();
  await page.route(`${shop.url}/orders`, (route) => route.abort());
  await getSubmitButton(page).click();
  await expect(page.getByText(t('checkout.connectionLost'))).toBeVisible();
  await expect(getSubmitButton(page)).toBeEnabled();
  await saveScreenshot(page, 'checkout-connection-lost');

  await page.route('**/cart/quote', (route) => route.fulfill({ status: 503, json: {} }));
  await page.getByRole('radio', { name: t('orders.paymentMethod.cod') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'checkout-quote-error');
});

test('checkout in a shop without seller details', async ({ shop, openApp, t }) => {
  const page = await openWithCart({ shop, openApp }, '/cart', { email: BUYER_EMAIL });
  const config = await shop.sendRequest('GET', '/config');
  await page.route('**/config', (route) => route.fulfill({ json: { ...config, seller: null } }));
  await page.goto('/checkout');
  await expect(page.getByRole('heading', { name: t('checkout.closedTitle') })).toBeVisible();
  await saveScreenshot(page, 'checkout-shop-closed');
});
