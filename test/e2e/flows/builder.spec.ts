import { getButton } from '../support/actions.ts';
import { BUYER_EMAIL, createAddress, createDeck, listOrders } from '../support/checkoutActions.ts';
import { expect, STAFF_EMAIL, test } from '../support/fixtures.ts';

test('help me choose leads through the builder and the cart to an order', async ({ shop, openApp }) => {
  await createAddress(shop, BUYER_EMAIL);
  const { suggestion } = await shop.sendRequest('GET', '/builder/suggestion?shoeSize=36&terrain=park');
  const page = await openApp('/help-me-choose', { email: BUYER_EMAIL });

  await page.getByRole('radio', { name: '36' }).click();
  await page.getByRole('radio', { name: 'Skatepark' }).click();
  await page.getByRole('textbox', { name: 'At most' }).fill('6.000');
  await getButton(page, 'Show my board').click();
  await expect(page.getByText('The right width for shoe size 36.')).toBeVisible();
  await getButton(page, 'Open in the builder').click();
  await expect(page.getByRole('heading', { name: 'Your set-up' })).toBeVisible();

  // The draft survives a restart.
  await page.goto('/builder');
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Checkout').click();
  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
  const confirmButton = page.getByRole('button', { name: /^Confirm order/ });
  await expect(confirmButton).toBeEnabled();
  await page.getByRole('checkbox').click();
  await confirmButton.click();

  await expect.poll(() => listOrders(shop, BUYER_EMAIL)).toHaveLength(1);
  const [{ id }] = await listOrders(shop, BUYER_EMAIL);
  const order = await shop.sendRequest('GET', `/orders/${id}`, { email: BUYER_EMAIL });
  expect(order.lines.map((line) => line.variantId).sort()).toEqual(suggestion.setup.cartVariantIds.sort());
  expect(order.subtotalKurus).toBe(suggestion.setup.totalKurus);
});

test("a video leads through its spot to the spot's board in the cart", async ({ shop, openApp }) => {
  const [spot] = (await shop.sendRequest('GET', '/spots?query=Galata 9 Basamak')).items;
  const [video] = (await shop.sendRequest('GET', `/videos?spotId=${spot.id}`)).items;
  const { suggestion } = await shop.sendRequest('GET', `/spots/${spot.id}/suggestion`);
  const page = await openApp(`/videos/${video.id}`);

  await page.getByRole('button', { name: new RegExp(`${spot.name}.*${spot.province}`) }).click();
  await getButton(page, 'See the board').click();
  await getButton(page, 'Add to cart').click();

  await expect(page.getByRole('heading', { name: 'Cart' })).toBeVisible();
  for (const { brand, title, label } of suggestion.setup.parts) {
    await expect(page.getByRole('link', { name: `${brand} ${title}, ${label}` })).toBeVisible();
  }
});

test('a restock alert sends one notification when staff add stock', async ({ shop, openApp }) => {
  const deck = await createDeck(shop, { stock: 0 });
  const shopperPage = await openApp(`/products/${deck.id}`, { email: BUYER_EMAIL });
  await getButton(shopperPage, 'Tell me when it is back').click();
  await getButton(shopperPage, 'Turn on').click();
  await expect(shopperPage.getByText("We'll tell you once, when it is back")).toBeVisible();

  const staffPage = await openApp(`/staff/products/${deck.id}/stock`, { email: STAFF_EMAIL });
  await getButton(staffPage, 'Add stock').click();
  await staffPage.getByRole('textbox', { name: 'Quantity' }).fill('4');
  await getButton(staffPage, 'Save').click();

  await expect(shopperPage.locator('.preview-banner', { hasText: 'Back in stock' })).toBeVisible();
  await shop.advanceMinutes(1);
  const inbox = await shop.sendRequest('GET', '/notifications', { email: BUYER_EMAIL });
  expect(inbox.items).toMatchObject([{ topic: 'products', deepLink: `rampa://products/${deck.id}` }]);
});
