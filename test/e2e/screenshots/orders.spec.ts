import { scrollToHeading } from '../support/actions.ts';
import { BUYER_EMAIL, fillCard, getBankButton, listOrders } from '../support/checkoutActions.ts';
import { SHOPPER_EMAIL, STAFF_EMAIL } from '../support/fixtures.ts';
import { createUnknownCharge, placeWheelsOrder, sendTransition } from '../support/orderActions.ts';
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
  const transferOrder = await placeWheelsOrder(shop, SHOPPER_EMAIL, 'transfer', 2);
  const cashOrder = await placeWheelsOrder(shop, SHOPPER_EMAIL, 'cod', 2);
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

  await sendTransition(shop, transferOrder, { status: 'preparing' });
  await showOrder(page, transferOrder);
  await getButton(page, t('orders.cancel.action')).click();
  await page.getByLabel(t('orders.refund.ibanLabel')).fill('TR330006100519786457841326');
  await saveScreenshot(page, 'order-cancel-iban');
  await page.getByLabel(t('orders.refund.ibanLabel')).fill('TR330006100519786457841327');
  await getButton(page, t('orders.cancel.confirm')).click();
  await expect(page.getByText(t('errors.iban_invalid'))).toBeVisible();
  await saveScreenshot(page, 'order-cancel-iban-error');
});

test('an order whose card payment failed', async ({ shop, openApp, t }) => {
  const email = 'mert@rampa.test';
  const page = await openApp('/orders', { email });
  await showOrder(page, await findOrder(shop, email, 'pending_payment'));
  await saveScreenshot(page, 'order-payment-failed');

  await getButton(page, t('orders.payNow')).click();
  await expect(page.getByLabel(t('checkout.card.number'))).toBeVisible();
  await saveScreenshot(page, 'order-pay');

  const labels = Object.fromEntries(
    ['number', 'expiry', 'cvc', 'holderName'].map((name) => [name, t(`checkout.card.${name}`)]),
  );
  await fillCard(page, labels);
  await page.route(`${shop.url}/payments/callback?*`, (route) => route.continue({ postData: 'signature=' }));
  await getButton(page, t('checkout.pay', { total: '₺395' })).click();
  await getBankButton(page, 'Pass').click();
  await expect(page.frameLocator('iframe').getByText(t('checkout.bank.callbackFailedTitle'))).toBeVisible();
  await saveScreenshot(page, 'order-callback-refused');

  const order = await findOrder(shop, email, 'pending_payment');
  await createUnknownCharge(shop, email, order, 'lost_reply');
  await showOrder(page, order);
  await saveScreenshot(page, 'order-payment-confirming');
});

test('returns and refunds', async ({ shop, openApp, t }) => {
  const page = await openApp('/orders', { email: SHOPPER_EMAIL });
  const deliveredOrder = await findOrder(shop, SHOPPER_EMAIL, 'delivered');
  await showOrder(page, deliveredOrder);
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
  await scrollToHeading(page, t('orders.returns.title'));
  await saveScreenshot(page, 'return-in-review');

  const staffOrderPath = `/staff/orders/${deliveredOrder.id}`;
  const { returns } = await shop.sendRequest('GET', staffOrderPath, { email: STAFF_EMAIL });
  await shop.sendRequest('POST', `${staffOrderPath}/returns/${returns[0].id}/decision`, {
    email: STAFF_EMAIL,
    body: { status: 'refused', refusalReason: 'Bere kullanılmış ve etiketi çıkarılmış.' },
  });
  await showOrder(page, deliveredOrder);
  await scrollToHeading(page, t('orders.returns.title'));
  await saveScreenshot(page, 'return-refused');
  await page.goto(`/orders/${(await findOrder(shop, SHOPPER_EMAIL, 'cancelled')).id}/return`);
  await expect(page.getByText(t('orders.returns.closedTitle'))).toBeVisible();
  await saveScreenshot(page, 'return-closed');

  const email = 'cagla@rampa.test';
  const secondPhone = await openApp('/orders', { email });
  await showOrder(secondPhone, await findOrder(shop, email, 'returned'));
  await saveScreenshot(secondPhone, 'return-accepted');

  const order = await placeWheelsOrder(shop, email, 'transfer');
  await sendTransition(shop, order, { status: 'cancelled' });
  const body = { amountKurus: order.totalKurus };
  await shop.sendRequest('POST', `/staff/orders/${order.id}/late-transfer`, { email: STAFF_EMAIL, body });
  await showOrder(secondPhone, order);
  await saveScreenshot(secondPhone, 'refund-iban-needed');
  await getButton(secondPhone, t('orders.refund.enterIban')).click();
  await saveScreenshot(secondPhone, 'refund-iban');
});

test('no orders', async ({ openApp, t }) => {
  const page = await openApp('/orders', { email: BUYER_EMAIL });
  await expect(page.getByRole('heading', { name: t('orders.emptyTitle') })).toBeVisible();
  await saveScreenshot(page, 'orders-empty');
});
