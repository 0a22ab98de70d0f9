import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildProductDetail, buildProductSummary, buildVariant } from '../../../test/builders/products';
import { buildUser } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const NO_FAVOURITES = { productIds: [], spotIds: [], restockVariantIds: [] };
const PRODUCT_PATH = '/me/favourites/products/product-1';
const ALERT_PATH = '/me/restock-alerts/variant-1';

beforeEach(() => {
  api.onGet('/me/favourites').reply(200, NO_FAVOURITES);
  stubPage('/me/favourites/products', []);
});

describe('Favourites', () => {
  it('removes a product from the list when its heart is pressed', async () => {
    api.onGet('/me/favourites').reply(200, { ...NO_FAVOURITES, productIds: ['product-1'] });
    stubPage('/me/favourites/products', [buildProductSummary()]);
    api.onDelete(PRODUCT_PATH).reply(204);
    const { actor } = await renderScreen('Favourites', { user: buildUser() });
    stubPage('/me/favourites/products', []);

    await pressByRole(actor, 'Remove from favourites');

    expect(await screen.findByRole('heading', { name: 'No saved products' })).toBeOnTheScreen();
  });

  it('lists saved spots', async () => {
    stubPage('/me/favourites/spots', [{ id: 'spot-1', name: 'Falez Bowl', type: 'park', province: 'Antalya' }]);
    const { actor } = await renderScreen('Favourites', { user: buildUser() });

    await pressByRole(actor, 'Spots', 'tab');

    expect(await screen.findByRole('button', { name: /Falez Bowl/ })).toBeOnTheScreen();
  });

  it('warns that alerts do not arrive while the products topic is off', async () => {
    stubPage('/me/restock-alerts', [
      { ...buildProductSummary(), id: 'variant-1', productId: 'product-1', label: 'XL' },
    ]);
    const { actor } = await renderScreen('Favourites', { user: buildUser() });

    await pressByRole(actor, 'Alerts', 'tab');

    expect(await screen.findByText('Product notifications are off')).toBeOnTheScreen();
  });
});

describe('on Product Detail', () => {
  function renderSoldOutProduct(user) {
    api.onGet('/products/product-1').reply(200, buildProductDetail({ variants: [buildVariant({ stock: 0 })] }));
    return renderScreen('ProductDetail', { params: { productId: 'product-1' }, user });
  }

  it('fills the heart before the server answers', async () => {
    api.onPut(PRODUCT_PATH).reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [204])));
    const { actor } = await renderSoldOutProduct(buildUser());

    await pressByRole(actor, 'Add to favourites');

    expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  it('empties the heart again when the request fails', async () => {
    api.onPut(PRODUCT_PATH).networkError();
    const { actor } = await renderSoldOutProduct(buildUser());
    api.onGet('/me/favourites').networkError();

    await pressByRole(actor, 'Add to favourites');

    expect(api.history.put).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  it('opens Sign In when a guest presses the heart', async () => {
    const { actor } = await renderSoldOutProduct();

    await pressByRole(actor, 'Add to favourites');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  it('turns the products topic on, with consent, when an alert is set', async () => {
    api.onPatch('/me').reply(200, buildUser({ notifPrefs: { products: true } }));
    api.onPut(ALERT_PATH).reply(204);
    const { actor } = await renderSoldOutProduct(buildUser());

    await pressByRole(actor, 'Tell me when it is back');
    await pressByRole(actor, 'Turn on');

    expect(getRequestBodies('patch', '/me')).toEqual([{ notifPrefs: { products: true } }]);
    expect(getRequestBodies('put', ALERT_PATH)).toHaveLength(1);
  });

  it('sets no alert without consent to the products topic', async () => {
    const { actor } = await renderSoldOutProduct(buildUser());

    await pressByRole(actor, 'Tell me when it is back');
    await pressByRole(actor, 'Cancel');

    expect([...api.history.patch, ...api.history.put]).toEqual([]);
  });
});
