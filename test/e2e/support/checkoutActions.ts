import { randomUUID } from 'node:crypto';
import { expect, STAFF_EMAIL } from './fixtures.ts';

export const TEST_CARD_NUMBER = '5528790000000008';
export const BUYER_EMAIL = 'ada@example.com';

const ENGLISH_CARD_LABELS = {
  number: 'Card number',
  expiry: 'Expiry date',
  cvc: 'Security code',
  holderName: 'Name on card',
};

/** Publishes a deck with one variant. */
export function createDeck(shop, { title = 'Test Tahta', priceKurus = 90000, stock = 5 } = {}) {
  const variants = [{ label: '8.0"', priceKurus, stock }];
  const body = { title, category: 'deck', brand: 'Lodos', description: 'Yedi kat akçaağaç.', imageIds: [], variants };
  return shop.sendRequest('POST', '/staff/products', { email: STAFF_EMAIL, body });
}

/** The variant with the most stock of the demo product whose title contains `title`. */
export async function findSeedVariant(shop, title) {
  const { items } = await shop.sendRequest('GET', `/products?query=${encodeURIComponent(title)}`);
  const product = await shop.sendRequest('GET', `/products/${items.find((item) => item.title.includes(title)).id}`);
  return product.variants.toSorted((first, second) => second.stock - first.stock)[0];
}

export async function getStock(shop, product) {
  return (await shop.sendRequest('GET', `/products/${product.id}`)).variants[0].stock;
}

export function createAddress(shop, email, overrides = {}) {
  const body = {
    fullName: 'Ada Kaya',
    phone: '0532 000 12 34',
    city: 'İstanbul',
    district: 'Kadıköy',
    line: 'Caferağa Mah. Şair Nefi Sok. 14/3',
    postalCode: '34710',
    ...overrides,
  };
  return shop.sendRequest('POST', '/me/addresses', { email, body });
}

export async function listOrders(shop, email) {
  return (await shop.sendRequest('GET', '/orders', { email })).items;
}

/** Places an order through the API, to the user's newest address. */
export async function placeOrder(shop, email, { lines, paymentMethod }) {
  const [address] = (await shop.sendRequest('GET', '/me/addresses', { email })).items;
  const quote = await shop.sendRequest('POST', '/cart/quote', { email, body: { lines, paymentMethod } });
  const body = {
    lines: quote.lines.map(({ variantId, qty, unitPriceKurus }) => ({ variantId, qty, unitPriceKurus })),
    addressId: address.id,
    paymentMethod,
    expectedTotalKurus: quote.totalKurus,
    termsAccepted: true,
    idempotencyKey: randomUUID(),
  };
  return shop.sendRequest('POST', '/orders', { email, body });
}

/** Adds a product that has one variant in stock, and opens Cart. */
export async function addToCart(page, product) {
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: /^Cart, [1-9]/ }).click();
  await expect(page.getByRole('heading', { name: 'Cart' })).toBeVisible();
}

export async function fillCard(page, labels = ENGLISH_CARD_LABELS) {
  await page.getByLabel(labels.number).fill(TEST_CARD_NUMBER);
  await page.getByLabel(labels.expiry).fill('1249');
  await page.getByLabel(labels.cvc).fill('739');
  await page.getByLabel(labels.holderName).fill('Ada Kaya');
}

/** `decision` is a button of the development bank page: Pass, Fail or Cancel. */
export const getBankButton = (page, decision) => page.frameLocator('iframe').getByRole('button', { name: decision });
