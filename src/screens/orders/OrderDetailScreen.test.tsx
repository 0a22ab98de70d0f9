import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, RefreshControl } from 'react-native';
import { pressByRole } from '../../../test/actions';
import {
  BANK_ACCOUNT,
  buildDeliveredOrder,
  buildOrder,
  buildOrderEvent,
  buildOrderLine,
  buildUnpaidOrder,
} from '../../../test/builders/orders';
import { buildShopConfig } from '../../../test/builders/settings';
import { buildUser } from '../../../test/builders/users';
import { stubOrder } from '../../../test/checkoutActions';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CANCEL_URL = '/orders/order-1/cancel';
const RETURNS_URL = '/orders/order-1/returns';
const FORMATTED_IBAN = 'TR33 0006 1005 1978 6457 8413 26';
const CANCELLED_ORDER = buildOrder({ status: 'cancelled', cancellationReason: 'by_shopper', allowedActions: [] });
const SHIPPED_ORDER = buildOrder({
  status: 'shipped',
  carrierName: 'Yurtiçi Kargo',
  trackingNo: '734011829056',
  trackingUrl: 'https://carrier.example.com/734011829056',
  allowedActions: [],
  timeline: [
    buildOrderEvent({ status: 'preparing' }),
    buildOrderEvent({ id: 2, type: 'status_changed', status: 'shipped', at: '2027-01-09T07:40:00.000Z' }),
  ],
});
const RETURN = {
  id: 'return-1',
  status: 'requested',
  reason: 'wrong_size',
  lines: [{ orderLineId: 'line-1', qty: 1 }],
  refundKurus: 23990,
  refusalReason: null,
  createdAt: '2027-01-12T09:00:00.000Z',
};

async function renderOrder(order) {
  stubOrder(order);
  const { actor } = await renderScreen('OrderDetail', { params: { orderId: order.id }, user: buildUser() });
  return actor;
}

/** Answers a change with `order`, which later reads return too. */
const replyWithOrder = (order) => () => {
  stubOrder(order);
  return [200, order];
};

describe('Orders', () => {
  it('offers the catalog when there are no orders', async () => {
    api.onGet('/orders').reply(200, { items: [], nextCursor: null });

    await renderScreen('Orders', { user: buildUser() });

    expect(screen.getByRole('heading', { name: 'No orders yet' })).toBeOnTheScreen();
  });

  it('can be pulled to refresh while it is empty', async () => {
    api.onGet('/orders').reply(200, { items: [], nextCursor: null });
    await renderScreen('Orders', { user: buildUser() });
    api.onGet('/orders').reply(200, { items: [SHIPPED_ORDER], nextCursor: null });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('RP-10482')).toBeOnTheScreen();
  });

  it('opens an order from its card, which shows the status', async () => {
    api.onGet('/orders').reply(200, { items: [SHIPPED_ORDER], nextCursor: null });
    stubOrder(SHIPPED_ORDER);
    const { actor } = await renderScreen('Orders', { user: buildUser() });

    await pressByRole(actor, 'Shipped');

    expect(screen.getByRole('heading', { name: 'Order RP-10482' })).toBeOnTheScreen();
  });
});

describe('a shipped order', () => {
  it('lists the past and upcoming steps in Istanbul time', async () => {
    await renderOrder(SHIPPED_ORDER);

    const steps = screen.getAllByRole('listitem');
    expect(steps).toHaveLength(4);
    expect(steps[2]).toHaveTextContent(/Handed to the carrier9 Jan.*10:40/);
    expect(within(steps[3]).getByText('Pending')).toBeOnTheScreen();
  });

  it("opens the carrier's tracking page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await pressByRole(await renderOrder(SHIPPED_ORDER), 'Track shipment');

    expect(openUrl).toHaveBeenCalledWith(SHIPPED_ORDER.trackingUrl);
  });

  it('copies the tracking number', async () => {
    await pressByRole(await renderOrder(SHIPPED_ORDER), /^Copy .*Tracking number/);

    expect(setStringAsync).toHaveBeenLastCalledWith('734011829056');
  });

  it('offers no cancellation', async () => {
    await renderOrder(SHIPPED_ORDER);

    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });
});

it.each([
  [/^Copy .*IBAN/, BANK_ACCOUNT.iban],
  ['Copy Amount', '1454,90'],
  [/^Copy .*transfer description/, 'RP-10482'],
])("%s copies a transfer's detail as %s", async (buttonName, expectedText) => {
  const order = buildUnpaidOrder({ paymentMethod: 'transfer', bankAccount: BANK_ACCOUNT, totalKurus: 145490 });

  await pressByRole(await renderOrder(order), buttonName);

  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

it('opens the accepted pre-information form', async () => {
  api.onGet('/orders/order-1/documents').reply(200, { preInformationForm: 'Seller\nRampa Ltd.' });

  await pressByRole(await renderOrder(buildOrder()), 'Pre-information form');

  expect(screen.getByText('Rampa Ltd.')).toBeOnTheScreen();
});

describe('cancelling', () => {
  it('sends nothing when the shopper keeps the order', async () => {
    const actor = await renderOrder(buildOrder());

    await pressByRole(actor, 'Cancel order');
    await pressByRole(actor, 'Keep order');

    expect(getRequestBodies('post', CANCEL_URL)).toEqual([]);
  });

  it('shows the cancelled order after the confirmation', async () => {
    api.onPost(CANCEL_URL).reply(replyWithOrder(CANCELLED_ORDER));
    const actor = await renderOrder(buildOrder());

    await pressByRole(actor, 'Cancel order');
    await pressByRole(actor, 'Yes, cancel it');

    expect(screen.getByRole('heading', { name: 'Order cancelled' })).toBeOnTheScreen();
  });

  it('shows the current state when staff shipped first', async () => {
    const actor = await renderOrder(buildOrder());
    api.onPost(CANCEL_URL).reply(409, { code: 'order_state_changed' });
    stubOrder(SHIPPED_ORDER);

    await pressByRole(actor, 'Cancel order');
    await pressByRole(actor, 'Yes, cancel it');

    expect(screen.getByText(/^This order has changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Track shipment' })).toBeOnTheScreen();
  });

  it('sends the IBAN for a paid transfer', async () => {
    api.onPost(CANCEL_URL).reply(replyWithOrder(CANCELLED_ORDER));
    const actor = await renderOrder(buildOrder({ paymentMethod: 'transfer', isRefundIbanRequired: true }));

    await pressByRole(actor, 'Cancel order');
    fireEvent.changeText(screen.getByLabelText('IBAN for your refund'), BANK_ACCOUNT.iban.toLowerCase());
    await pressByRole(actor, 'Yes, cancel it');

    expect(getRequestBodies('post', CANCEL_URL)).toEqual([{ refundIban: FORMATTED_IBAN }]);
  });
});

describe('refunds', () => {
  const REFUND = { id: 'refund-1', method: 'bank_transfer', status: 'pending', amountKurus: 97500, iban: null };

  it('shows a failed refund as in progress', async () => {
    await renderOrder({ ...CANCELLED_ORDER, refunds: [{ ...REFUND, method: 'card', status: 'failed' }] });

    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('explains why a late transfer is sent back', async () => {
    const refunds = [{ ...REFUND, reason: 'late_transfer' }];

    await renderOrder({ ...CANCELLED_ORDER, refunds, allowedActions: ['provide_iban'] });

    expect(screen.getByText(/^Your transfer reached us/)).toBeOnTheScreen();
  });

  it('keeps a refused IBAN in its field, with the error', async () => {
    const details = { fields: [{ path: 'iban', reason: 'iban_invalid' }] };
    api.onPut('/orders/order-1/refund-account').reply(400, { code: 'validation_failed', details });
    const actor = await renderOrder({ ...CANCELLED_ORDER, refunds: [REFUND], allowedActions: ['provide_iban'] });

    await pressByRole(actor, 'Enter IBAN');
    fireEvent.changeText(screen.getByLabelText('IBAN for your refund'), 'TR12');
    await pressByRole(actor, 'Save');

    expect(screen.getByRole('alert', { name: /IBAN/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('IBAN for your refund')).toHaveDisplayValue('TR12');
  });
});

describe('returns', () => {
  const WHEELS_LINE = buildOrderLine({ id: 'line-2', titleSnapshot: 'Misket Sokak Teker', qty: 2, returnableQty: 2 });

  async function openReturnForm() {
    api.onPost(`${RETURNS_URL}/quote`).reply(200, { refundKurus: 23990, reversedPoints: 24 });
    const actor = await renderOrder(buildDeliveredOrder({ lines: [buildOrderLine(), WHEELS_LINE] }));
    await pressByRole(actor, /Request a return/);
    return actor;
  }

  it('requires an item and a reason', async () => {
    await pressByRole(await openReturnForm(), 'Send request');

    expect(screen.getByRole('alert', { name: 'Choose at least one item.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose a reason.' })).toBeOnTheScreen();
  });

  it("shows the server's refund for the chosen items", async () => {
    await pressByRole(await openReturnForm(), /^Add one: Misket/);

    expect(screen.getByLabelText('Expected refund: ₺239,90')).toBeOnTheScreen();
  });

  it('sends the chosen lines and shows the request in Order Detail', async () => {
    api.onPost(RETURNS_URL).reply(replyWithOrder(buildDeliveredOrder({ returns: [RETURN], allowedActions: [] })));
    const actor = await openReturnForm();

    await pressByRole(actor, /^Add one: Misket/);
    await pressByRole(actor, /^Reason/);
    await pressByRole(actor, 'Wrong size', 'radio');
    await pressByRole(actor, 'Send request');

    expect(getRequestBodies('post', RETURNS_URL)).toEqual([
      { lines: [{ orderLineId: 'line-2', qty: 1 }], reason: 'wrong_size', comment: '' },
    ]);
    expect(screen.getByText('In review')).toBeOnTheScreen();
  });

  it("states the server's period for sending the parcel", async () => {
    api.onGet('/config').reply(200, buildShopConfig({ rules: { returnShippingDays: 21 } }));

    await renderOrder(buildDeliveredOrder({ returns: [RETURN] }));

    expect(await screen.findByText(/within 21 days/)).toBeOnTheScreen();
  });

  it('shows why a return was refused', async () => {
    await renderOrder(
      buildDeliveredOrder({ returns: [{ ...RETURN, status: 'refused', refusalReason: 'Deck is snapped' }] }),
    );

    expect(screen.getByText('Deck is snapped')).toBeOnTheScreen();
  });
});
