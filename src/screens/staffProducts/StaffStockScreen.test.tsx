import { screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError } from '../../../test/builders/errors';
import { buildStaffProduct, buildStaffVariant } from '../../../test/builders/staffProducts';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const PRODUCT_PATH = '/staff/products/product-1';
const STOCK_PATH = '/staff/variants/variant-1/stock-changes';

function renderStockScreen(product = buildStaffProduct()) {
  api.onGet(PRODUCT_PATH).reply(200, product);
  return renderScreen('StaffStock', {
    params: { productId: product.id },
    user: buildStaff(),
    parentScreen: 'StaffProducts',
  });
}

beforeEach(() => {
  stubPage('/staff/products', []);
  stubPage(STOCK_PATH, []);
});

describe('stock', () => {
  async function removeDamagedStock(amount) {
    const { actor } = await renderStockScreen();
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
    const { actor } = await renderStockScreen();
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
    const { actor } = await renderStockScreen();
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
