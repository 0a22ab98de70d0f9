import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getHeading, pressButton } from '../support/actions.ts';
import { BUYER_EMAIL, createAddress, fillCard, getBankButton } from '../support/checkoutActions.ts';
import { expect, test } from '../support/fixtures.ts';

const OWNER_EMAIL = 'owner@example.com';
const ASSETS_URL = new URL('../../../server/dev/seed/assets/', import.meta.url);

test.use({ firstStaffEmail: OWNER_EMAIL });

async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }
}

async function selectOption(page, fieldName, optionName) {
  await page.getByRole('button', { name: `${fieldName}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

async function uploadPhoto(page, fieldName, assetPath) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('group', { name: fieldName, exact: true }).getByRole('button', { name: 'Library' }).click();
  const uploadResponse = page.waitForResponse(
    (response) => response.url().endsWith('/media') && response.status() === 201,
  );
  await (await fileChooser).setFiles(fileURLToPath(new URL(assetPath, ASSETS_URL)));
  await uploadResponse;
  await expect(page.getByLabel('Uploading photo 1')).toBeHidden();
}

async function signInAsOwner(page, shop) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign in');
  await fillFields(page, { 'Email address': OWNER_EMAIL });
  await pressButton(page, 'Send code');
  await fillFields(page, { '6-digit code': await shop.waitForSignInCode(OWNER_EMAIL) });
  await fillFields(page, { 'Display name': 'Ece Karaca' });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save my choices');
  await page.getByRole('tab', { name: 'Staff' }).click();
}

async function enterSellerDetails(page) {
  await pressButton(page, /^Enter the seller details/);
  await fillFields(page, {
    'Trade name': 'Rampa Kaykay Ltd. Şti.',
    Address: 'Caferağa Mah. Moda Cad. No: 1, Kadıköy/İstanbul',
    Phone: '0216 333 00 00',
    Email: 'destek@example.com',
    'Tax office': 'Kadıköy',
    'Tax number': '1234567890',
  });
  await selectOption(page, 'Return carrier', 'Yurtiçi Kargo');
  await pressButton(page, 'Save');
}

async function publishProduct(page) {
  await pressButton(page, /^Publish a product/);
  await pressButton(page, 'Add your first product');
  await fillFields(page, { Title: 'Kilim Tahta', Brand: 'Lodos', Description: 'Yedi kat akçaağaç.' });
  await selectOption(page, 'Category', 'Decks');
  await uploadPhoto(page, 'Photos', 'products/deck-kilim-main.webp');
  await fillFields(page, { 'Size or colour': '8.0', Price: '1.299,90', 'Opening stock': '5' });
  await pressButton(page, 'Add a variant');
  await fillFields(page, { 'Size or colour': '8.25', Price: '900', 'Opening stock': '5' });
  await pressButton(page, 'Publish');
}

async function startSale(page) {
  await pressButton(page, 'Sale, Kilim Tahta');
  await fillFields(page, { 'Sale price: 8.25': '750' });
  await pressButton(page, 'Save the sale');
  await expect(getHeading(page, 'Products')).toBeVisible();
  await pressButton(page, 'Back');
}

async function addBanner(page) {
  await pressButton(page, 'Banners');
  await pressButton(page, 'Add a banner');
  await uploadPhoto(page, 'Image', 'campaigns/anatolia-deck-series.webp');
  await fillFields(page, { Title: 'Açılış indirimi' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
}

async function orderBothVariants(page) {
  await pressButton(page, /Açılış indirimi/);
  await pressButton(page, /^Lodos Kilim Tahta/);
  for (const variantLabel of ['8.0', '8.25']) {
    await page.getByRole('radio', { name: variantLabel }).click();
    await pressButton(page, 'Add to cart');
  }
  await pressButton(page, /^Cart, 2/);
  await pressButton(page, 'Checkout');
  await fillCard(page);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Pay ₺2.049,90');
  await getBankButton(page, 'Pass').click();
  await pressButton(page, 'View order');
}

async function shipAndDeliver(page) {
  await pressButton(page, 'To ship: 1');
  await selectOption(page, 'Carrier', 'Yurtiçi Kargo');
  await fillFields(page, { 'Tracking number': '734011829056' });
  await pressButton(page, 'Ship');
  await page.getByRole('radio', { name: /^Open/ }).click();
  await pressButton(page, 'Mark as delivered');
  await pressButton(page, 'Yes, delivered');
  await expect(page.getByText(/RP-\d+ is delivered/)).toBeVisible();
  await pressButton(page, 'Back');
}

async function requestReturn(page) {
  await pressButton(page, /^Request a return/);
  await pressButton(page, /^Add one.*8\.25/);
  await selectOption(page, 'Reason', 'Wrong size');
  await pressButton(page, 'Send request');
}

async function acceptReturn(page) {
  await pressButton(page, 'Returns: 1');
  await pressButton(page, 'Review return');
  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept and refund');
}

async function exportOrders(page) {
  await page.goto('/staff/export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share CSV');
  return readFile(await (await download).path(), 'utf8');
}

test('an owner goes from an empty database to a delivered and partly refunded order', async ({ openApp, shop }) => {
  test.slow();
  const ownerPage = await openApp('/');

  await test.step('the owner opens the shop', async () => {
    await signInAsOwner(ownerPage, shop);
    await expect(ownerPage.getByText('2 steps left before you can take orders.')).toBeVisible();
    await enterSellerDetails(ownerPage);
    await publishProduct(ownerPage);
    await startSale(ownerPage);
    await expect(getHeading(ownerPage, 'Open the shop')).toBeHidden();
    await addBanner(ownerPage);
  });

  await createAddress(shop, BUYER_EMAIL);
  const shopperPage = await openApp('/', { email: BUYER_EMAIL });
  await test.step('a shopper orders at the sale price', () => orderBothVariants(shopperPage));
  await test.step('the owner ships and delivers', () => shipAndDeliver(ownerPage));

  await test.step('the shopper returns one line and is refunded', async () => {
    await requestReturn(shopperPage);
    await acceptReturn(ownerPage);
    await expect(shopperPage.getByText('Refund sent').first()).toBeVisible();
  });

  await test.step('the export shows the payment and the refund', async () => {
    expect(await exportOrders(ownerPage)).toMatch(/^\uFEFFSipariş no;.*\r\n.*;2049,90;750,00;1299,90\r\n$/);
  });
});
