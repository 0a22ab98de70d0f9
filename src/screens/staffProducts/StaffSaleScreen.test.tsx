import { screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildFieldError } from '../../../test/builders/errors';
import { buildStaffProduct, buildStaffVariant } from '../../../test/builders/staffProducts';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const PRODUCT_PATH = '/staff/products/product-1';

function renderSaleScreen(product = buildStaffProduct()) {
  api.onGet(PRODUCT_PATH).reply(200, product);
  return renderScreen('StaffSale', {
    params: { productId: product.id },
    user: buildStaff(),
    parentScreen: 'StaffProducts',
  });
}

beforeEach(() => {
  stubPage('/staff/products', []);
});

describe('a sale', () => {
  beforeEach(() => api.onPut(`${PRODUCT_PATH}/sale`).reply(200, buildStaffProduct()));

  it('covers seven whole Istanbul days at the chosen discount', async () => {
    jest.setSystemTime(new Date('2027-03-01T22:00:00Z'));
    const { actor } = await renderSaleScreen();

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
    const { actor } = await renderSaleScreen();

    await pressByRole(actor, '−20%');
    await pressByRole(actor, 'Save the sale');

    expect(screen.getByText('The end must be after the start, and in the future.')).toBeOnTheScreen();
  });

  it('asks before it saves a discount of more than half', async () => {
    const { actor } = await renderSaleScreen();

    await fillFields(actor, { 'Sale price: 8.25"': '99' });
    await pressByRole(actor, 'Save the sale');

    expect(screen.getByRole('heading', { name: 'Is this price right?' })).toBeOnTheScreen();
    expect(getRequestBodies('put', `${PRODUCT_PATH}/sale`)).toEqual([]);
  });

  it('refuses a sale price equal to the regular price', async () => {
    const { actor } = await renderSaleScreen();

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
    const { actor } = await renderSaleScreen(product);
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
