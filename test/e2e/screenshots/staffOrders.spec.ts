import { pressButton, scrollToHeading } from '../support/actions.ts';
import { SHOPPER_EMAIL, STAFF_EMAIL } from '../support/fixtures.ts';
import { createUnknownCharge, placeWheelsOrder, sendTransition } from '../support/orderActions.ts';
import { saveScreenshot, test } from '../support/screenshots.ts';

async function listOrders(shop, filter) {
  return (await shop.sendRequest('GET', `/staff/orders?filter=${filter}`, { email: STAFF_EMAIL })).items;
}

async function openOrder(page, { id, reference }) {
  await page.goto(`/staff/orders/${id}`);
  await page.getByRole('heading', { name: reference }).waitFor();
}

test('order board', async ({ openApp, t }) => {
  const page = await openApp('/staff/orders', { email: STAFF_EMAIL });
  const shipButton = page.getByRole('button', { name: t('staffOrders.shipment.ship'), exact: true }).first();
  await shipButton.waitFor();
  await saveScreenshot(page, 'staff-orders');

  await shipButton.click();
  await saveScreenshot(page, 'staff-orders-shipment-errors');

  await page.getByRole('radio', { name: t('orders.status.pending_payment') }).click();
  await page.getByRole('button', { name: t('staffOrders.confirmTransfer.action') }).waitFor();
  await saveScreenshot(page, 'staff-orders-pending');
  await pressButton(page, t('staffOrders.confirmTransfer.action'));
  await saveScreenshot(page, 'staff-orders-transfer-confirmation');

  await page.goto('/staff/orders?filter=refunds');
  await page
    .getByRole('button', { name: t('staffOrders.reviewRefund') })
    .first()
    .waitFor();
  await saveScreenshot(page, 'staff-orders-refunds');

  await page.getByRole('searchbox').fill('deniz');
  await page.getByText('Deniz Yılmaz').first().waitFor();
  await saveScreenshot(page, 'staff-orders-search');

  await page.getByRole('searchbox').fill('RP-99');
  await page.getByText(t('staffOrders.empty.searchTitle')).waitFor();
  await saveScreenshot(page, 'staff-orders-no-results');
});

test('packing view', async ({ openApp, shop, t }) => {
  const page = await openApp('/staff/orders', { email: STAFF_EMAIL });
  await openOrder(page, (await listOrders(shop, 'preparing'))[0]);
  await saveScreenshot(page, 'staff-order');
  await scrollToHeading(page, t('staffOrders.payment'));
  await saveScreenshot(page, 'staff-order-history');
  await pressButton(page, t('staffOrders.close.cancel.action'));
  await saveScreenshot(page, 'staff-order-cancel');

  await openOrder(page, (await listOrders(shop, 'shipped'))[1]);
  await saveScreenshot(page, 'staff-order-shipped');
  await pressButton(page, t('staffOrders.shipment.correct'));
  await saveScreenshot(page, 'staff-order-correct-tracking');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('staffOrders.close.return_parcel.action'));
  await saveScreenshot(page, 'staff-order-return-parcel');
});

test('returns and refunds', async ({ openApp, shop, t }) => {
  const page = await openApp('/staff/orders', { email: STAFF_EMAIL });
  const [transferRefundOrder, failedRefundOrder] = await listOrders(shop, 'refunds');
  await openOrder(page, transferRefundOrder);
  await saveScreenshot(page, 'staff-refund-transfer');
  await openOrder(page, failedRefundOrder);
  await saveScreenshot(page, 'staff-refund-failed');

  await openOrder(page, (await listOrders(shop, 'returns'))[0]);
  await saveScreenshot(page, 'staff-return');
  await pressButton(page, t('staffOrders.returns.refuse'));
  await saveScreenshot(page, 'staff-return-refuse');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('staffOrders.returns.accept'));
  await saveScreenshot(page, 'staff-return-accept');
  await pressButton(page, t('staffOrders.returns.acceptConfirm'));
  await page.getByText(t('staffOrders.refunds.status.succeeded'), { exact: true }).waitFor();
  await saveScreenshot(page, 'staff-return-refunded');

  await page.goto('/staff/orders?filter=returns');
  await page.getByText(t('staffOrders.empty.returnsTitle')).waitFor();
  await saveScreenshot(page, 'staff-returns-empty');
});

test('payments that need staff', async ({ openApp, shop, t }) => {
  const cardOrder = await placeWheelsOrder(shop, SHOPPER_EMAIL, 'card');
  await createUnknownCharge(shop, SHOPPER_EMAIL, cardOrder, 'lost_request');
  const page = await openApp('/staff/orders', { email: STAFF_EMAIL });
  await page.getByText(t('staffOrders.unknownCharge.review')).waitFor();
  await saveScreenshot(page, 'staff-orders-unknown-charge');
  await openOrder(page, cardOrder);
  await saveScreenshot(page, 'staff-charge-unknown');
  await pressButton(page, t('staffOrders.unknownCharge.notCharged.action'));
  await saveScreenshot(page, 'staff-charge-not-charged');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('staffOrders.unknownCharge.charged.action'));
  await saveScreenshot(page, 'staff-charge-charged');
  await pressButton(page, t('staffOrders.unknownCharge.charged.confirm'));
  await page.getByText(t('staffOrders.itemsToPack')).waitFor();

  await sendTransition(shop, cardOrder, { status: 'shipped', carrier: 'yurtici', trackingNo: '734011829056' });
  await shop.sendRequest('PUT', '/dev/payment-faults', { body: {} });
  await shop.advanceMinutes(2);
  await openOrder(page, cardOrder);
  await saveScreenshot(page, 'staff-charge-missing');
  await scrollToHeading(page, t('staffOrders.timeline'));
  await saveScreenshot(page, 'staff-charge-history');
  const shopperPage = await openApp(`/orders/${cardOrder.id}`, { email: SHOPPER_EMAIL });
  await shopperPage.getByText(t('orders.paymentState.failed'), { exact: true }).first().scrollIntoViewIfNeeded();
  await saveScreenshot(shopperPage, 'order-shipped-unpaid');

  const transferOrder = await placeWheelsOrder(shop, SHOPPER_EMAIL, 'transfer');
  await shop.sendRequest('POST', `/orders/${transferOrder.id}/cancel`, { email: SHOPPER_EMAIL, body: {} });
  await openOrder(page, transferOrder);
  await saveScreenshot(page, 'staff-transfer-cancelled');
  await pressButton(page, t('staffOrders.lateTransfer.action'), { exact: false });
  await saveScreenshot(page, 'staff-transfer-late');
  await pressButton(page, t('staffOrders.lateTransfer.submit'));
  await saveScreenshot(page, 'staff-transfer-late-confirmation');
  await pressButton(page, t('staffOrders.confirmTransfer.confirm'));
  await page.getByText(t('staffOrders.refunds.reason.late_transfer')).waitFor();
  await saveScreenshot(page, 'staff-transfer-late-refund');
});
