import { expect, test } from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });
const getProductCards = (page) => getButton(page, /, (from )?₺/);

test('browses from Home to a category, filters it and adds a deck to the cart', async ({ openApp }) => {
  const page = await openApp();

  await getButton(page, /^Decks$/).click();
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: '8.5"' }).click();
  await page.getByRole('checkbox', { name: 'In stock' }).click();
  await getButton(page, 'Show 4 products').click();
  await expect(getProductCards(page)).toHaveCount(4);

  await getButton(page, /Kapadokya Tahta/).click();
  await page.getByRole('radio', { name: '8.5"' }).click();
  await expect(page.getByText('Earn 245 points')).toBeVisible();
  await getButton(page, 'Add to cart').click();
  await expect(page.getByText('Added to your cart')).toBeVisible();

  await getButton(page, /^Back$/).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, /Anatolia Series/).click();
  await expect(page.getByRole('searchbox')).toHaveValue('Lodos tahta');
  await expect(getProductCards(page)).toHaveCount(6);
});

test('searches from Home with a typo and without Turkish letters', async ({ openApp }) => {
  const page = await openApp();

  await getButton(page, 'Search decks, wheels or brands').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('zimpra');
  await expect(getProductCards(page)).toHaveText([/Zımpara/, /Zımpara/, /Zımpara/]);

  await page.getByRole('searchbox').fill('bisiklet');
  await expect(page.getByText('No products found')).toBeVisible();

  await getButton(page, 'Show all products').click();
  await expect(getButton(page, /İznik Lale/)).toBeVisible();
  const oldestProduct = getButton(page, /Vida Seti/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestProduct).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('opens the cached catalog and a viewed product after a restart without the server', async ({ openApp, shop }) => {
  const page = await openApp('/catalog');
  await getButton(page, /İznik Lale/).click();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('rampa.queryCache'))).toContain('Çini deseni');

  await shop.stop();
  await page.goto('/catalog');
  await getButton(page, /İznik Lale/).click();

  await expect(page.getByRole('radio', { name: '8.25"' })).toBeVisible();
  await getButton(page, /^Back$/).click();
  await expect(page.getByText('Showing the last saved products')).toBeVisible();
});
