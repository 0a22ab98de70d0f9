import { fireEvent, screen } from '@testing-library/react-native';
import { buildOverview, buildSalesReport } from '../../../test/builders/reports';
import { buildStaff } from '../../../test/builders/users';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';

const WEEK_SALES = buildSalesReport([0, 0, 0, 0, 0, 245_000, 129_990]);

function renderOverview(overview = buildOverview(), weekReport = buildSalesReport()) {
  api.onGet('/staff/overview').reply(200, overview);
  api.onGet('/staff/reports/sales', { params: { dayCount: '7' } }).reply(weekReport ? 200 : 400, weekReport);
  return renderScreen('Staff', { user: buildStaff() });
}

describe('the checklist', () => {
  it('counts the required steps that are missing', async () => {
    await renderOverview(buildOverview({ missingStepIds: ['seller', 'product', 'bankAccount'] }));

    expect(screen.getByText('2 steps left before you can take orders.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Enter the seller details/ })).toBeOnTheScreen();
  });

  it('gives way to the optional steps once the shop can take orders', async () => {
    await renderOverview(buildOverview({ missingStepIds: ['bankAccount'] }));

    expect(screen.queryByRole('heading', { name: 'Open the shop' })).toBeNull();
    expect(screen.getByRole('button', { name: /Add a bank account/ })).toBeOnTheScreen();
  });
});

describe('the tasks', () => {
  it('say so when there are none', async () => {
    await renderOverview();

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('single out failed refunds', async () => {
    await renderOverview(buildOverview({ failedRefunds: 1, manualRefunds: 2 }));

    expect(screen.getByRole('button', { name: 'Refunds: 3, 1 failed' })).toBeOnTheScreen();
  });

  it('single out card payments that iyzico has not answered about', async () => {
    await renderOverview(buildOverview({ awaitedTransfers: 2, unknownCharges: 1 }));

    expect(screen.getByRole('button', { name: 'Payments: 3, 1 unclear' })).toBeOnTheScreen();
  });

  it('are reloaded on the return from a staff area', async () => {
    const { actor } = await renderOverview(buildOverview({ ordersToShip: 4 }));
    await actor.press(screen.getByRole('button', { name: 'Export' }));
    api.onGet('/staff/overview').reply(200, buildOverview({ ordersToShip: 3 }));

    await actor.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: 'To ship: 3' })).toBeOnTheScreen();
  });
});

describe('the sales', () => {
  const getChart = () => screen.getByRole('adjustable', { name: 'Daily sales' });

  it('show the total and the best sellers', async () => {
    const bestSeller = { productId: '1', title: 'Kilim Tahta', brand: 'Lodos', soldQty: 2, salesKurus: 1, image: null };
    await renderOverview(buildOverview(), { ...WEEK_SALES, bestSellers: [bestSeller] });

    expect(screen.getByText('₺3.749,90')).toBeOnTheScreen();
    expect(screen.getByText('2 sold')).toBeOnTheScreen();
  });

  it('switch to 30 days', async () => {
    api.onGet('/staff/reports/sales', { params: { dayCount: '30' } }).reply(200, buildSalesReport(Array(30).fill(100)));
    const { actor } = await renderOverview();

    await actor.press(screen.getByRole('tab', { name: '30 days' }));

    expect(await screen.findByText('30 orders · ₺1 on average')).toBeOnTheScreen();
  });

  it('show the day under a touch on the chart', async () => {
    await renderOverview(buildOverview(), WEEK_SALES);
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 700 } } });

    fireEvent(getChart(), 'responderGrant', { nativeEvent: { locationX: 550 } });

    expect(screen.getByLabelText('6 January · 1 order: ₺2.450')).toBeOnTheScreen();
  });

  it('step through the days for a screen reader', async () => {
    await renderOverview(buildOverview(), WEEK_SALES);

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getChart()).toHaveAccessibilityValue({ text: '6 January · 1 order, ₺2.450' });
  });

  it('fail without hiding the tasks', async () => {
    await renderOverview(buildOverview({ ordersToShip: 4 }), null);
    await advanceTimers();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To ship: 4' })).toBeOnTheScreen();
  });
});
