import { screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError, buildFieldError } from '../../../test/builders/errors';
import { buildStaffProduct, buildStaffProductSummary, buildStaffVariant } from '../../../test/builders/staffProducts';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';
import { setSwitch } from '../../../test/switches';

const PRODUCT_PATH = '/staff/products/product-1';
const STOCK_PATH = '/staff/variants/variant-1/stock-changes';

function renderProductScreen(name, product = buildStaffProduct()) {
  api.onGet(PRODUCT_PATH).reply(200, product);
  return renderScreen(name, { params: { productId: product.id }, user: buildStaff(), parentScreen: 'StaffProducts' });
}

beforeEach(() => {
  stubPage('/staff/products', [buildStaffProductSummary()]);
  stubPage(STOCK_PATH, []);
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
    const { actor } = await renderProductScreen('StaffEditProduct');

    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{}]);
  });

  it('sends only the title when only the title changed', async () => {
    const { actor } = await renderProductScreen('StaffEditProduct');

    await fillFields(actor, { Title: 'Kilim II' });
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{ title: 'Kilim II' }]);
  });

  it('sends a changed price without the stock', async () => {
    const { actor } = await renderProductScreen('StaffEditProduct');

    await fillFields(actor, { Price: '1.299' });
    await pressByRole(actor, 'Save');

    const [{ variants }] = getRequestBodies('patch', PRODUCT_PATH);
    expect(variants).toEqual([{ id: 'variant-1', label: '8.25"', priceKurus: 129_900, dimensions: expect.anything() }]);
  });

  it('names the loaded variants when it sends the variant list', async () => {
    const { actor } = await renderProductScreen('StaffEditProduct');

    await fillFields(actor, { Price: '1.299' });
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toMatchObject([{ loadedVariantIds: ['variant-1'] }]);
  });

  it('asks before it cuts a price by more than half', async () => {
    const { actor } = await renderProductScreen('StaffEditProduct');

    await fillFields(actor, { Price: '129,90' });
    await pressByRole(actor, 'Save');

    expect(screen.getByText('₺129,90 for 8.25" is less than half of its price, ₺1.299,90.')).toBeOnTheScreen();
    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([]);
  });

  it('sends the photos in their new order', async () => {
    const images = ['a', 'b'].map((id) => ({ id, url: `/media/images/${id}`, placeholder: '' }));
    const { actor } = await renderProductScreen('StaffEditProduct', buildStaffProduct({ images }));

    await pressByRole(actor, 'Move photo 2 earlier');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{ imageIds: ['b', 'a'] }]);
  });

  it('sends reordered variants with their own values', async () => {
    const variants = [buildStaffVariant(), buildStaffVariant({ id: 'variant-2', label: '8.5"', priceKurus: 140_000 })];
    const { actor } = await renderProductScreen('StaffEditProduct', buildStaffProduct({ variants }));

    await pressByRole(actor, 'Move up: Variant 2');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)[0].variants).toMatchObject([
      { id: 'variant-2', label: '8.5"', priceKurus: 140_000 },
      { id: 'variant-1', label: '8.25"', priceKurus: 129_990 },
    ]);
  });

  it('archives the product after a confirmation', async () => {
    const { actor } = await renderProductScreen('StaffEditProduct');

    await setSwitch('Published', false);
    await pressByRole(actor, 'Save');
    await pressByRole(actor, 'Archive');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toEqual([{ active: false }]);
  });

  it('can be saved again after the server refuses the variant list', async () => {
    api.onPatch(PRODUCT_PATH).reply(400, buildFieldError('variants.0.id', 'unknown_variant'));
    const { actor } = await renderProductScreen('StaffEditProduct');

    await pressByRole(actor, 'Save');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', PRODUCT_PATH)).toHaveLength(2);
  });
});

describe('stock', () => {
  async function removeDamagedStock(amount) {
    const { actor } = await renderProductScreen('StaffStock');
    await pressByRole(actor, 'Remove stock');
    await fillFields(actor, { Quantity: amount });
    await actor.press(screen.getByRole('radio', { name: 'Damaged or lost' }));
    await pressByRole(actor, 'Save');
    return actor;
  }

  it('sends a removal as a negative delta with its reason', async () => {
    api.onPost(STOCK_PATH).reply(200, buildStaffProduct());

    await removeDamagedStock('2');

    expect(getRequestBodies('post', STOCK_PATH)).toMatchObject([{ delta: -2, reason: 'damage', note: '' }]);
  });

  it('shows the stock that orders have left when the sheet opens', async () => {
    const { actor } = await renderProductScreen('StaffStock');
    api.onGet(PRODUCT_PATH).reply(200, buildStaffProduct({ variants: [buildStaffVariant({ stock: 7 })] }));

    await pressByRole(actor, 'Add stock');

    expect(screen.getByText('In stock now: 7')).toBeOnTheScreen();
  });

  it('repeats its idempotencyKey after a lost response', async () => {
    api.onPost(STOCK_PATH).networkError();
    const actor = await removeDamagedStock('2');

    await pressByRole(actor, 'Save');

    const [firstKey, secondKey] = getRequestBodies('post', STOCK_PATH).map((body) => body.idempotencyKey);
    expect(secondKey).toEqual(expect.stringMatching(firstKey));
  });

  it('asks before it discards a typed quantity', async () => {
    const { actor } = await renderProductScreen('StaffStock');
    await pressByRole(actor, 'Add stock');
    await fillFields(actor, { Quantity: '12' });

    await pressByRole(actor, 'Close');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('keeps the sheet open with the reason when the stock is too low', async () => {
    api.onPost(STOCK_PATH).reply(409, buildError('insufficient_stock'));

    await removeDamagedStock('11');

    expect(screen.getByText('There is not that much in stock.')).toBeOnTheScreen();
  });
});

describe('a sale', () => {
  beforeEach(() => api.onPut(`${PRODUCT_PATH}/sale`).reply(200, buildStaffProduct()));

  it('covers seven whole Istanbul days at the chosen discount', async () => {
    jest.setSystemTime(new Date('2027-03-01T22:00:00Z'));
    const { actor } = await renderProductScreen('StaffSale');

    await pressByRole(actor, '−20%');
    await pressByRole(actor, 'Save the sale');

    expect(getRequestBodies('put', `${PRODUCT_PATH}/sale`)).toEqual([
      {
        startsAt: '2027-03-01T21:00:00.000Z',
        endsAt: '2027-03-08T20:59:59.999Z',
        prices: [{ variantId: 'variant-1', salePriceKurus: 103_992 }],
        notify: false,
      },
    ]);
  });

  it("shows the server's reason for a problem that has no text field", async () => {
    api.onPut(`${PRODUCT_PATH}/sale`).reply(400, buildFieldError('endsAt', 'end_not_after_start'));
    const { actor } = await renderProductScreen('StaffSale');

    await pressByRole(actor, '−20%');
    await pressByRole(actor, 'Save the sale');

    expect(screen.getByText('The end must be after the start, and in the future.')).toBeOnTheScreen();
  });

  it('asks before it saves a discount of more than half', async () => {
    const { actor } = await renderProductScreen('StaffSale');

    await fillFields(actor, { 'Sale price: 8.25"': '99' });
    await pressByRole(actor, 'Save the sale');

    expect(screen.getByRole('heading', { name: 'Is this price right?' })).toBeOnTheScreen();
    expect(getRequestBodies('put', `${PRODUCT_PATH}/sale`)).toEqual([]);
  });

  it('refuses a sale price equal to the regular price', async () => {
    const { actor } = await renderProductScreen('StaffSale');

    await fillFields(actor, { 'Sale price: 8.25"': '1.299,90' });
    await pressByRole(actor, 'Save the sale');

    expect(screen.getByText('Enter at most ₺1.299,89.')).toBeOnTheScreen();
  });
});

describe('a running sale at ₺1.000', () => {
  const product = buildStaffProduct({
    variants: [buildStaffVariant({ salePriceKurus: 100_000, currentPriceKurus: 100_000 })],
    sale: { startsAt: '2027-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z', isRunning: true, notify: false },
  });

  async function typeSalePrice(text) {
    const { actor } = await renderProductScreen('StaffSale', product);
    await fillFields(actor, { 'Sale price: 8.25"': text });
  }

  it.each([
    ['1.000', 'Shoppers see ₺1.299,90 crossed out.'],
    ['900', 'Shoppers see ₺1.000 crossed out.'],
    ['1.100', 'No discount is shown: it was ₺1.000 in the last 10 days.'],
  ])('previews the price %s as "%s"', async (text, expectedPreview) => {
    await typeSalePrice(text);

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });

  it('offers no notification while the price is unchanged', async () => {
    await typeSalePrice('1.000');

    expect(screen.queryByText('Send a notification')).toBeNull();
  });

  it('offers a notification for a new price', async () => {
    await typeSalePrice('900');

    expect(screen.getByText('Send a notification')).toBeOnTheScreen();
  });
});
