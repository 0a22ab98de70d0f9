import { SHOPPER_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

const TABS = ['products', 'spots', 'alerts'];

test('favourites, empty and filled', async ({ openApp, shop, t }) => {
  const asShopper = { email: SHOPPER_EMAIL };
  async function saveTabs(state) {
    const page = await openApp('/favourites', asShopper);
    for (const tab of TABS) {
      await page.getByRole('tab', { name: t(`favourites.tabs.${tab}`) }).click();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await saveScreenshot(page, `favourites-${state}-${tab}`);
    }
  }
  await saveTabs('empty');

  const products = (await shop.sendRequest('GET', '/products?category=deck')).items;
  const spots = (await shop.sendRequest('GET', '/spots')).items;
  const soldOutProduct = await shop.sendRequest('GET', `/products/${products.find(({ stock }) => stock === 0).id}`);
  for (const { id } of products) await shop.sendRequest('PUT', `/me/favourites/products/${id}`, asShopper);
  for (const { id } of spots.slice(0, 3)) await shop.sendRequest('PUT', `/me/favourites/spots/${id}`, asShopper);
  for (const { id } of soldOutProduct.variants) await shop.sendRequest('PUT', `/me/restock-alerts/${id}`, asShopper);
  await shop.sendRequest('PATCH', '/me', { ...asShopper, body: { notifPrefs: { products: false } } });
  await saveTabs('filled');
});
