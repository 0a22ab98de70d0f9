import {
  addToCart,
  BUYER_EMAIL,
  createAddress,
  createDeck,
  fillCard,
  getBankButton,
  getStock,
  listOrders,
} from '../support/checkoutActions.ts';
import { getButton, getHeading } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';

const SLOW_NETWORK = { latency: 400, downloadThroughput: 50_000, uploadThroughput: 20_000 };

async function openCheckout({ shop, openApp }, deck) {
  await createAddress(shop, BUYER_EMAIL);
  const page = await openApp('about:blank', { email: BUYER_EMAIL });
  await addToCart(page, deck);
  await getButton(page, 'Checkout').click();
  return page;
}

async function startCardPayment(page) {
  await fillCard(page);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Pay ₺975').click();
}

async function confirmCashOrder(page) {
  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
  await expect(getButton(page, 'Confirm order · ₺1.005')).toBeEnabled();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Confirm order · ₺1.005').click();
}

test('acceptance check 1: a guest is asked to sign in at checkout and keeps the cart', async ({ shop, openApp }) => {
  const page = await openApp('about:blank');
  await addToCart(page, await createDeck(shop));

  await getButton(page, 'Checkout').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(BUYER_EMAIL);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await shop.waitForSignInCode(BUYER_EMAIL));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada Kaya');
  await getButton(page, 'Continue').click();

  await expect(getHeading(page, 'Checkout')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('link', { name: 'Lodos Test Tahta, 8.0"' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Subtotal: ₺900' })).toBeVisible();
});

test('acceptance check 2: shipping is free at 1,600 TRY and 75 TRY at 900 TRY', async ({ shop, openApp }) => {
  await createAddress(shop, BUYER_EMAIL);
  const page = await openApp('about:blank', { email: BUYER_EMAIL });
  await addToCart(page, await createDeck(shop, { priceKurus: 90000 }));
  await addToCart(page, await createDeck(shop, { title: 'İkinci Tahta', priceKurus: 70000 }));

  await getButton(page, 'Checkout').click();
  await expect(getButton(page, 'Pay ₺1.600')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Shipping: Free' })).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Remove from cart: Lodos İkinci Tahta' }).click();
  await getButton(page, 'Checkout').click();
  await expect(getButton(page, 'Pay ₺975')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Shipping: ₺75' })).toBeVisible();
});

test('acceptance check 3: passing 3D Secure makes the order preparing and paid', async ({ shop, openApp }) => {
  const page = await openCheckout({ shop, openApp }, await createDeck(shop));

  await startCardPayment(page);
  await getBankButton(page, 'Pass').click();

  await expect(getHeading(page, 'Order confirmed')).toBeVisible();
  await getButton(page, 'View order').click();
  await expect(page.getByText('PREPARING', { exact: true })).toBeVisible();
  await expect(page.getByText('Paid by card')).toBeVisible();
  expect(await listOrders(shop, BUYER_EMAIL)).toMatchObject([{ status: 'preparing', paymentStatus: 'paid' }]);
});

test('acceptance check 4: failing 3D Secure returns to Checkout and loses no stock', async ({ shop, openApp }) => {
  const deck = await createDeck(shop, { stock: 5 });
  const page = await openCheckout({ shop, openApp }, deck);

  await startCardPayment(page);
  await getBankButton(page, 'Fail').click();

  await expect(page.getByRole('alert')).toContainText('3D Secure verification failed');
  await expect(getHeading(page, 'Checkout')).toBeVisible();
  expect(await getStock(shop, deck)).toBe(4);
  await shop.advanceMinutes(31);
  expect(await listOrders(shop, BUYER_EMAIL)).toMatchObject([{ status: 'pending_payment', paymentStatus: 'failed' }]);
  expect(await getStock(shop, deck)).toBe(5);

  await test.step('a retry pays the same order', async () => {
    await getButton(page, 'Pay ₺975').click();
    await getBankButton(page, 'Pass').click();
    await expect(getHeading(page, 'Order confirmed')).toBeVisible();
    expect(await listOrders(shop, BUYER_EMAIL)).toMatchObject([{ status: 'preparing', paymentStatus: 'paid' }]);
  });
});

test('an order placed to a new address is still there after a server restart', async ({ shop, openApp }) => {
  const page = await openCheckout({ shop, openApp }, await createDeck(shop));
  await getButton(page, 'Delivery address: Change').click();
  await getButton(page, 'Add address').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ada Kaya');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('0532 000 00 00');
  await page.getByRole('button', { name: /^Province/ }).click();
  await page.getByRole('radio', { name: 'Ankara' }).click();
  await page.getByRole('button', { name: /^District/ }).click();
  await page.getByRole('radio', { name: 'Çankaya' }).click();
  await page.getByRole('textbox', { name: 'Street address' }).fill('Tunalı Hilmi Cad. 12/4');
  await getButton(page, 'Save address').click();
  await confirmCashOrder(page);
  await expect(getHeading(page, 'Order confirmed')).toBeVisible();

  await shop.stop();
  await shop.start();

  const secondPhone = await openApp('/orders', { email: BUYER_EMAIL });
  await secondPhone.getByRole('button', { name: /Preparing.*₺1\.005/ }).click();
  await expect(secondPhone.getByText('Çankaya, Ankara')).toBeVisible();
});

test('a lost order response and an app restart give one order for the last unit', async ({ shop, openApp }) => {
  const deck = await createDeck(shop, { stock: 1 });
  const page = await openCheckout({ shop, openApp }, deck);
  await page.route(`${shop.url}/orders*`, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await confirmCashOrder(page);
  await expect(page.getByRole('status').getByText('You are offline').first()).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect(getHeading(page, 'Order confirmed')).toBeVisible();
  expect(await listOrders(shop, BUYER_EMAIL)).toHaveLength(1);
  expect(await getStock(shop, deck)).toBe(0);
});

test('a card typed before the connection drops pays one order on a slow network', async ({ shop, openApp }) => {
  const page = await openCheckout({ shop, openApp }, await createDeck(shop));
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const setOffline = (offline) => session.send('Network.emulateNetworkConditions', { ...SLOW_NETWORK, offline });
  await fillCard(page);

  await setOffline(true);
  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
  await expect(getButton(page, 'Waiting for the total')).toBeDisabled();
  await page.getByRole('radio', { name: 'Credit or debit card' }).click();
  await setOffline(false);
  await page.getByRole('checkbox').click();

  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/payments', dropResponse, { times: 1 });
  await getButton(page, 'Pay ₺975').click();
  await expect(page.getByRole('alert')).toContainText('The connection dropped');
  await getButton(page, 'Pay ₺975').click();
  await getBankButton(page, 'Pass').click();

  await expect(getHeading(page, 'Order confirmed')).toBeVisible();
  expect(await listOrders(shop, BUYER_EMAIL)).toMatchObject([{ paymentStatus: 'paid' }]);
});
