import { pressButton } from '../support/actions.ts';
import { addToCart, BUYER_EMAIL, createAddress, createDeck, placeOrder } from '../support/checkoutActions.ts';
import { expect, STAFF_EMAIL, test } from '../support/fixtures.ts';
import { sendTransition } from '../support/orderActions.ts';

const SHIPMENT = { status: 'shipped', carrier: 'yurtici', trackingNo: '734011829056' };

async function placeCashOrder(shop, priceKurus) {
  const deck = await createDeck(shop, { priceKurus });
  await createAddress(shop, BUYER_EMAIL);
  return placeOrder(shop, BUYER_EMAIL, { lines: [{ variantId: deck.variants[0].id, qty: 1 }], paymentMethod: 'cod' });
}

async function openDeliveryDialog(staffPage, order) {
  await staffPage
    .getByRole('group', { name: order.reference })
    .getByRole('button', { name: 'Mark as delivered' })
    .click();
}

test('acceptance check 5: delivering a ₺1.000 order adds 100 points, and marking it again adds nothing', async ({
  openApp,
  shop,
}) => {
  const order = await placeCashOrder(shop, 100_000);
  await sendTransition(shop, order, SHIPMENT);
  const staffPage = await openApp('/staff/orders', { email: STAFF_EMAIL });
  const staleStaffPage = await openApp('/staff/orders', { email: STAFF_EMAIL });
  await openDeliveryDialog(staffPage, order);
  await openDeliveryDialog(staleStaffPage, order);

  await pressButton(staffPage, 'Yes, delivered');
  await expect(staffPage.getByText(`${order.reference} is delivered`)).toBeVisible();
  await pressButton(staleStaffPage, 'Yes, delivered');
  await expect(staleStaffPage.getByText('This order has changed in the meantime')).toBeVisible();

  const shopperPage = await openApp('/points', { email: BUYER_EMAIL });
  await expect(shopperPage.getByRole('group', { name: '100 points' })).toBeVisible();
  await expect(shopperPage.getByText('+100')).toHaveCount(1);
});

test('acceptance check 6: 500 points become a coupon that takes ₺50 off the next cart', async ({ openApp, shop }) => {
  const order = await placeCashOrder(shop, 500_000);
  await sendTransition(shop, order, SHIPMENT);
  await sendTransition(shop, order, { status: 'delivered' });
  const page = await openApp('/points', { email: BUYER_EMAIL });
  await expect(page.getByRole('group', { name: '500 points' })).toBeVisible();

  await page.getByRole('button', { name: 'Get coupon: ₺50 off' }).click();
  await page.getByRole('button', { name: 'Use points' }).click();

  await expect(page.getByRole('group', { name: '0 points', exact: true })).toBeVisible();
  await expect(page.getByText('Your coupon is ready')).toBeVisible();
  await addToCart(page, await createDeck(shop, { title: 'İkinci Tahta', priceKurus: 90_000 }));
  await expect(page.getByRole('group', { name: 'Coupon discount: −₺50' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total: ₺925' })).toBeVisible();
});

test('acceptance check 9: shipping an order sends its owner a push and adds a timeline entry', async ({
  openApp,
  shop,
}) => {
  const order = await placeCashOrder(shop, 100_000);
  const shopperPage = await openApp('/', { email: BUYER_EMAIL });
  await shopperPage.waitForResponse((response) => response.url().endsWith('/me/devices') && response.status() === 204);
  const staffPage = await openApp('/staff/orders', { email: STAFF_EMAIL });
  const card = staffPage.getByRole('group', { name: order.reference });

  await card.getByRole('button', { name: /^Carrier/ }).click();
  await staffPage.getByRole('radio', { name: 'Yurtiçi Kargo' }).click();
  await card.getByLabel('Tracking number').fill('7340 1182 9056');
  await card.getByRole('button', { name: 'Ship', exact: true }).click();

  await shopperPage.locator('.preview-banner', { hasText: 'Your order has shipped' }).click();
  await expect(shopperPage.getByRole('listitem').filter({ hasText: 'Handed to the carrier' })).toContainText(
    /\d\d:\d\d/,
  );
  await expect(shopperPage.getByText('734011829056', { exact: true })).toBeVisible();
  expect((await shop.readOutbox()).filter(({ title }) => title === 'Your order has shipped')).toHaveLength(1);
});
