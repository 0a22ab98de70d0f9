import { screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildFieldError } from '../../../test/builders/errors';
import { buildStaffProduct, buildStaffProductSummary, buildStaffVariant } from '../../../test/builders/staffProducts';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';
import { setSwitch } from '../../../test/switches';

const PRODUCT_PATH = '/staff/products/product-1';

function renderEditProductScreen(product = buildStaffProduct()) {
  api.onGet(PRODUCT_PATH).reply(200, product);
  return renderScreen('StaffEditProduct', {
    params: { productId: product.id },
    user: buildStaff(),
    parentScreen: 'StaffProducts',
  });
}

beforeEach(() => {
  stubPage('/staff/products', [buildStaffProductSummary()]);
  api.onPost('/staff/products').reply(201, buildStaffProduct());
  api.onPatch(PRODUCT_PATH).reply(200, buildStaffProduct());
});

it('lists the products of the filter in the link', async () => {
  await renderScreen('StaffProducts', { params: { filter: 'low_stock' }, user: buildStaff() });

  expect(api.history.get.find(({ url }) => url === '/staff/products').params.status).toBe('low_stock');
  expect(screen.getByRole('button', { name: 'Stock 10, Kilim Tahta' })).toBeOnTheScreen();
});

it('marks a scheduled sale as planned', async () => {
  stubPage('/staff/products', [buildStaffProductSummary({ hasSale: true, isSaleRunning: false })]);

  await renderScreen('StaffProducts', { user: buildStaff() });

  expect(screen.getByText('Sale planned')).toBeOnTheScreen();
});

describe('a new product', () => {
  async function publishProduct(overrides) {
    const { actor } = await renderScreen('StaffNewProduct', { user: buildStaff(), parentScreen: 'StaffProducts' });
    await pressByRole(actor, 'Category: Select');
    await pressByRole(actor, 'Decks', 'radio');
    await fillFields(actor, {
      Title: 'Kilim Tahta',
      Brand: 'Lodos',
      'Size or colour': '8.25"',
      Price: '1.299,90',
      ...overrides,
    });
    await pressByRole(actor, 'Publish');
    return actor;
  }

  it('sends the price in kuruş, the opening stock and the width in mils', async () => {
    await publishProduct({ 'Opening stock': '7', 'Deck width': '8,25' });

    expect(getRequestBodies('post', '/staff/products')).toMatchObject([
      { active: true, variants: [{ priceKurus: 129_990, stock: 7, dimensions: { deckWidthMils: 8250 } }] },
    ]);
  });

  it('requires a category', async () => {
    const { actor } = await renderScreen('StaffNewProduct', { user: buildStaff() });
    await fillFields(actor, { Title: 'Vida Seti', Brand: 'Örs', 'Size or colour': '1"', Price: '49,90' });

    await pressByRole(actor, 'Publish');

    expect(screen.getByRole('alert', { name: 'This field is required.' })).toBeOnTheScreen();
  });

  it('repeats its id after a lost response', async () => {
    api.onPost('/staff/products').networkError();
    const actor = await publishProduct();

    await pressByRole(actor, 'Publish');

    const [firstId, secondId] = getRequestBodies('post', '/staff/products').map((body) => body.id);
    expect(secondId).toEqual(expect.stringMatching(firstId));
  });

  it('refuses an ambiguous price with the reason', async () => {
    await publishProduct({ Price: '1,299' });

    expect(screen.getByText(/This could mean two amounts/)).toBeOnTheScreen();
    expect(getRequestBodies('post', '/staff/products')).toEqual([]);
  });
});

describe('the editor', () => {
  it('sends no field when it is saved again unchanged', async () => {
    const { actor } = await renderEditProductScreen();

    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{}]);
  });

  it('sends only the title when only the title changed', async () => {
    const { actor } = await renderEditProductScreen();

    await fillFields(actor, { Title: 'Kilim II' });
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{ title: 'Kilim II' }]);
  });

  it('sends a changed price without the stock', async () => {
    const { actor } = await renderEditProductScreen();

    await fillFields(actor, { Price: '1.299' });
    await pressByRole(actor, 'Save');

    const [{ variants }] = getRequestBodies('patch', PRODUCT_PATH);
    expect(variants).toEqual([{ id: 'variant-1', label: '8.25"', priceKurus: 129_900, dimensions: expect.anything() }]);
  });

  it('names the loaded variants when it sends the variant list', async () => {
    const { actor } = await renderEditProductScreen();

    await fillFields(actor, { Price: '1.299' });
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toMatchObject([
      { loadedVariants: [{ id: 'variant-1', priceKurus: 129_990 }] },
    ]);
  });

  it('asks before it cuts a price by more than half', async () => {
    const { actor } = await renderEditProductScreen();

    await fillFields(actor, { Price: '129,90' });
    await pressByRole(actor, 'Save');

    expect(screen.getByText('₺129,90 for 8.25" is less than half of its price, ₺1.299,90.')).toBeOnTheScreen();
    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([]);
  });

  it('sends the photos in their new order', async () => {
    const images = ['a', 'b'].map((id) => ({ id, url: `/media/images/${id}`, placeholder: '' }));
    const { actor } = await renderEditProductScreen(buildStaffProduct({ images }));

    await pressByRole(actor, 'Move photo 2 earlier');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{ imageIds: ['b', 'a'] }]);
  });

  it('sends reordered variants with their own values', async () => {
    const variants = [buildStaffVariant(), buildStaffVariant({ id: 'variant-2', label: '8.5"', priceKurus: 140_000 })];
    const { actor } = await renderEditProductScreen(buildStaffProduct({ variants }));

    await pressByRole(actor, 'Move up: Variant 2');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)[0].variants).toMatchObject([
      { id: 'variant-2', label: '8.5"', priceKurus: 140_000 },
      { id: 'variant-1', label: '8.25"', priceKurus: 129_990 },
    ]);
  });

  it('archives the product after a confirmation', async () => {
    const { actor } = await renderEditProductScreen();

    await setSwitch('Published', false);
    await pressByRole(actor, 'Save');
    await pressByRole(actor, 'Archive');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{ active: false }]);
  });

  it('can be saved again after the server refuses the variant list', async () => {
    api.onPatch(PRODUCT_PATH).reply(400, buildFieldError('variants.0.id', 'unknown_variant'));
    const { actor } = await renderEditProductScreen();

    await pressByRole(actor, 'Save');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toHaveLength(2);
  });
});
