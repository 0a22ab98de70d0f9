import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildStaffOrder, CARRIERS } from '../../../test/builders/staffOrders';
import { buildStaff } from '../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const ORDER = buildStaffOrder();
const NEWER_ORDER = buildStaffOrder({ id: 'order-2', reference: 'RP-10483' });
const POLL_INTERVAL_MS = 15_000;
const TRANSITIONS_URL = `/staff/orders/${ORDER.id}/transitions`;
const COUNTS = { open: 1000, pending_payment: 3, preparing: 9, shipped: 2, returns: 1, refunds: 0 };

const stubOrders = (items) => stubPage('/staff/orders', items);
const getLastListParams = () => api.history.get.findLast((request) => request.url === '/staff/orders').params;

function renderBoard(orders, params) {
  stubOrders(orders);
  api.onGet('/staff/orders/counts').reply(200, COUNTS);
  api.onGet('/staff/settings').reply(200, { carriers: CARRIERS });
  return renderScreen('StaffOrders', { user: buildStaff(), params });
}

async function fillShipment(actor, trackingNo) {
  await actor.press(screen.getByRole('button', { name: /^Carrier/ }));
  await actor.press(screen.getByRole('radio', { name: 'Yurtiçi Kargo' }));
  await actor.paste(screen.getByLabelText('Tracking number'), trackingNo);
}

async function shipOrder(actor, trackingNo) {
  await fillShipment(actor, trackingNo);
  await pressByRole(actor, 'Ship');
}

describe('finding orders', () => {
  it('starts on the open orders, with a count on each open status', async () => {
    await renderBoard([ORDER]);

    expect(screen.getByRole('radio', { name: 'Open', checked: true })).toHaveTextContent(/999\+$/);
    expect(screen.getByRole('radio', { name: 'Preparing' })).toHaveTextContent(/9$/);
  });

  it('loads the orders of a pressed chip', async () => {
    const { actor } = await renderBoard([ORDER]);

    await pressByRole(actor, /^Shipped/, 'radio');

    expect(getLastListParams().filter).toBe('shipped');
  });

  it('searches every status', async () => {
    const { actor } = await renderBoard([ORDER]);

    await actor.paste(screen.getByRole('searchbox'), ' 0532 ');
    await advanceTimers(500);

    expect(getLastListParams()).toMatchObject({ filter: 'all', query: '0532' });
  });

  it('shows a new order without a pull to refresh', async () => {
    await renderBoard([ORDER]);
    stubOrders([NEWER_ORDER, ORDER]);

    await advanceTimers(POLL_INTERVAL_MS);

    expect(await screen.findByText(NEWER_ORDER.reference)).toBeOnTheScreen();
  });

  it('says when no return request is waiting', async () => {
    await renderBoard([], { filter: 'returns' });

    expect(screen.getByRole('heading', { name: 'No return requests' })).toBeOnTheScreen();
  });
});

describe('shipping from a card', () => {
  it('requires a carrier and a tracking number', async () => {
    const { actor } = await renderBoard([ORDER]);

    await actor.press(screen.getByRole('button', { name: 'Ship' }));

    expect(screen.getAllByText('This field is required.')).toHaveLength(2);
  });

  it('offers only active carriers', async () => {
    const { actor } = await renderBoard([ORDER]);

    await actor.press(screen.getByRole('button', { name: /^Carrier/ }));

    expect(screen.queryByRole('radio', { name: 'PTT Kargo' })).toBeNull();
  });

  it('sends the shipment and shows the next step', async () => {
    const { actor } = await renderBoard([ORDER]);
    const shippedOrder = buildStaffOrder({ status: 'shipped', allowedActions: ['deliver'] });
    api.onPost(TRANSITIONS_URL).reply(200, shippedOrder);
    stubOrders([shippedOrder]);

    await shipOrder(actor, '7340');

    expect(getRequestBodies('post', TRANSITIONS_URL)).toEqual([
      { status: 'shipped', carrier: 'yurtici', trackingNo: '7340' },
    ]);
    expect(screen.getByRole('button', { name: 'Mark as delivered' })).toBeOnTheScreen();
  });

  it('shows the current state when the card was stale', async () => {
    const { actor } = await renderBoard([ORDER], { filter: 'all' });
    api.onPost(TRANSITIONS_URL).reply(409, { code: 'order_state_changed', details: { status: 'cancelled' } });
    stubOrders([buildStaffOrder({ status: 'cancelled', allowedActions: [] })]);

    await shipOrder(actor, '7340');

    expect(screen.getByText(/This order has changed in the meantime/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ORDER.reference })).toHaveTextContent(/Cancelled/);
  });

  it('keeps the tracking number when the request fails offline', async () => {
    const { actor } = await renderBoard([ORDER]);
    api.onPost(TRANSITIONS_URL).networkError();

    await shipOrder(actor, '7340');

    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('7340');
  });

  it('keeps the carrier and tracking number when the card is mounted again', async () => {
    const { actor } = await renderBoard([ORDER]);
    await fillShipment(actor, '7340');

    await pressByRole(actor, /^Preparing/, 'radio');

    expect(screen.getByRole('button', { name: 'Carrier: Yurtiçi Kargo' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('7340');
  });

  it("does not show a tracking number on another order's card", async () => {
    const { actor } = await renderBoard([ORDER]);
    await fillShipment(actor, '7340');
    stubOrders([NEWER_ORDER]);

    await advanceTimers(POLL_INTERVAL_MS);

    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('');
  });

  it('is replaced by the reason while the payment is under review', async () => {
    await renderBoard([buildStaffOrder({ isUnderFraudReview: true, allowedActions: ['cancel'] })]);

    expect(screen.getByText('iyzico is reviewing the payment')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ship' })).toBeNull();
  });
});

it('confirms a transfer only after asking', async () => {
  const { actor } = await renderBoard([
    buildStaffOrder({ status: 'pending_payment', allowedActions: ['confirm_transfer'] }),
  ]);
  api.onPost(TRANSITIONS_URL).reply(200, ORDER);

  await actor.press(screen.getByRole('button', { name: 'Transfer received' }));
  expect(api.history.post).toHaveLength(0);
  await pressByRole(actor, 'Yes, it arrived');

  expect(getRequestBodies('post', TRANSITIONS_URL)).toEqual([{ status: 'preparing' }]);
});
