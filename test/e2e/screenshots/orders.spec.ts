import { BUYER_EMAIL, findSeedVariant, listOrders, placeOrder } from '../support/checkoutActions.ts';
import { SHOPPER_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

const getButton = (page, name) => page.getByRole('button', { name });

async function findOrder(shop, email, status) {
  return (await listOrders(shop, email)).find((order) => order.status === status);
}

async function showOrder(page, order) {
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('heading', { name: order.reference })).toBeVisible();
}

test('orders', async ({ shop, openApp, t }) => {
  const lines = [{ variantId: (await findSeedVariant(shop, 'Sokak Teker')).id, qty: 2 }];
  const transferOrder = await placeOrder(shop, SHOPPER_EMAIL, { lines, paymentMethod: 'transfer' });
  const cashOrder = await placeOrder(shop, SHOPPER_EMAIL, { lines, paymentMethod: 'cod' });
  const page = await openApp('/orders', { email: SHOPPER_EMAIL });
  await expect(page.getByText(cashOrder.reference)).toBeVisible();
  await saveScreenshot(page, 'orders');

  await showOrder(page, await findOrder(shop, SHOPPER_EMAIL, 'shipped'));
  await saveScreenshot(page, 'order-shipped');
  await page.context().setOffline(true);
  await saveScreenshot(page, 'order-offline');
  await page.context().setOffline(false);

  await showOrder(page, transferOrder);
  await saveScreenshot(page, 'order-transfer');
  await showOrder(page, await findOrder(shop, SHOPPER_EMAIL, 'cancelled'));
  await saveScreenshot(page, 'order-cancelled');

  await showOrder(page, cashOrder);
  await saveScreenshot(page, 'order-preparing');
  await getButton(page, t('orders.documents.distanceSalesContract')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'order-details');
  await getButton(page, t('orders.cancel.action')).click();
  await saveScreenshot(page, 'order-cancel');
});

test('an order whose card payment failed', async ({ shop, openApp, t }) => {
  const email = 'mert@rampa.test';
  const page = await openApp('about:blank', { email });
  await showOrder(page, await findOrder(shop, email, 'pending_payment'));
  await saveScreenshot(page, 'order-payment-failed');

  await getButton(page, t('orders.payNow')).click();
  await expect(page.getByLabel(t('checkout.card.number'))).toBeVisible();
  await saveScreenshot(page, 'order-pay');
});

test('returns and refunds', async ({ shop, openApp, t }) => {
  const page = await openApp('about:blank', { email: SHOPPER_EMAIL });
  await showOrder(page, await findOrder(shop, SHOPPER_EMAIL, 'delivered'));
  await saveScreenshot(page, 'order-delivered');

  await getButton(page, t('orders.returns.action')).click();
  await getButton(page, t('orders.returns.submit')).click();
  await expect(page.getByText(t('orders.returns.chooseItemsError'))).toBeVisible();
  await saveScreenshot(page, 'return-errors');
  await getButton(page, t('cart.increaseQuantity', { itemName: '' }))
    .last()
    .click();
  await getButton(page, `${t('orders.returns.chooseReason')}:`).click();
  await page.getByRole('radio', { name: t('orders.returnReason.wrong_size') }).click();
  await expect(page.getByText(t('orders.returns.expectedRefund'))).toBeVisible();
  await saveScreenshot(page, 'return-request');
  await getButton(page, t('orders.returns.submit')).click();
  await expect(page.getByText(t('orders.returnStatus.requested'), { exact: true })).toBeVisible();
  await page.getByRole('heading', { name: t('orders.returns.title') }).evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot(page, 'return-in-review');

  const email = 'cagla@rampa.test';
  const secondPhone = await openApp('about:blank', { email });
  await showOrder(secondPhone, await findOrder(shop, email, 'returned'));
  await saveScreenshot(secondPhone, 'return-accepted');

  const cancelledOrder = await findOrder(shop, email, 'cancelled');
  const order = await shop.sendRequest('GET', `/orders/${cancelledOrder.id}`, { email });
  const json = { ...order, allowedActions: ['provide_iban'], refunds: [{ ...order.refunds[0], iban: null }] };
  await secondPhone.route(`${shop.url}/orders/${order.id}`, (route) => route.fulfill({ json }));
  await showOrder(secondPhone, order);
  await saveScreenshot(secondPhone, 'refund-iban-needed');
  await getButton(secondPhone, t('orders.refund.enterIban')).click();
  await saveScreenshot(secondPhone, 'refund-iban');
});

test('orders without content', async ({ shop, openApp, t }) => {
  const page = await openApp('about:blank', { email: BUYER_EMAIL });
  await page.route(`${shop.url}/orders`, () => undefined);
  await page.goto('/orders');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'orders-loading');

  await page.route(`${shop.url}/orders`, (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await saveScreenshot(page, 'orders-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByRole('heading', { name: t('orders.emptyTitle') })).toBeVisible();
  await saveScreenshot(page, 'orders-empty');
});
