import { fireEvent, screen } from '@testing-library/react-native';
import { buildStaffOrder, buildStaffRefund, CARRIERS } from '../../../test/builders/staffOrders';
import { buildStaff } from '../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

const ORDER = buildStaffOrder();
const ORDER_URL = `/staff/orders/${ORDER.id}`;
const RETURN_REQUEST = {
  id: 'return-1',
  status: 'requested',
  reason: 'wrong_size',
  comment: null,
  lines: [{ orderLineId: ORDER.lines[0].id, qty: 1 }],
  refundKurus: 23_990,
  refusalReason: null,
  createdAt: '2027-01-08T11:00:00.000Z',
  resolvedAt: null,
};

/** Returns a function that presses buttons by name, one after another. */
async function renderOrder(overrides) {
  const order = buildStaffOrder(overrides);
  api.onGet(ORDER_URL).reply(200, order);
  api.onGet('/staff/settings').reply(200, { carriers: CARRIERS });
  api.onPost().reply(200, order);
  api.onPut().reply(200, order);
  const { actor } = await renderScreen('StaffOrderDetail', { user: buildStaff(), params: { orderId: order.id } });
  return async (...names) => {
    for (const name of names) {
      await actor.press(screen.getByRole('button', { name }));
      await advanceTimers();
    }
  };
}

describe('the packing view', () => {
  it('shows the variant, the quantity and the recipient', async () => {
    await renderOrder({ lines: [{ ...ORDER.lines[0], variantLabel: '8.25"', qty: 3 }] });

    for (const text of ['8.25"', '×3', ORDER.addressSnapshot.fullName])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('states the amount to collect for a cash order', async () => {
    await renderOrder({ paymentMethod: 'cod', paymentStatus: 'unpaid', totalKurus: 110_500 });

    expect(screen.getByText('Collect ₺1.105 on delivery')).toBeOnTheScreen();
  });

  it('names who acted', async () => {
    await renderOrder({ timeline: [{ ...ORDER.timeline[0], actorRole: 'staff', actorName: 'Mert Demir' }] });

    expect(screen.getByText('Mert Demir')).toBeOnTheScreen();
  });

  it('corrects a tracking number', async () => {
    const pressButtons = await renderOrder({
      status: 'shipped',
      carrier: 'ptt',
      trackingNo: '111',
      allowedActions: ['correct_tracking'],
    });

    await pressButtons('Correct tracking details');
    fireEvent.changeText(screen.getByLabelText('Tracking number'), '222');
    await pressButtons('Save');

    expect(getRequestBodies('put', `${ORDER_URL}/shipment`)).toEqual([{ carrier: 'ptt', trackingNo: '222' }]);
  });
});

describe('closing an order', () => {
  it('states the refund before cancelling', async () => {
    const pressButtons = await renderOrder({ refundableKurus: 107_500 });

    await pressButtons('Cancel order');
    expect(screen.getByText('₺1.075 goes back to the card')).toBeOnTheScreen();
    await pressButtons('Confirm');

    expect(getRequestBodies('post', `${ORDER_URL}/transitions`)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('leaves a lost parcel out of stock', async () => {
    const pressButtons = await renderOrder({ status: 'shipped', allowedActions: ['return_parcel'] });

    await pressButtons('Parcel refused or lost');
    fireEvent(screen.getByLabelText('Put back in stock'), 'valueChange', false);
    await pressButtons('Confirm');

    expect(getRequestBodies('post', `${ORDER_URL}/transitions`)).toMatchObject([
      { status: 'returned', restock: false },
    ]);
  });
});

describe('a return request', () => {
  const DECISION_URL = `${ORDER_URL}/returns/return-1/decision`;
  const renderReturn = (overrides) =>
    renderOrder({ status: 'delivered', allowedActions: [], returns: [{ ...RETURN_REQUEST, ...overrides }] });

  it.each([
    ['wrong_size', true],
    ['damaged', false],
  ])('with the reason %s is accepted with restock %s by default', async (reason, restock) => {
    const pressButtons = await renderReturn({ reason });

    await pressButtons('Accept', 'Accept and refund');

    expect(getRequestBodies('post', DECISION_URL)).toEqual([{ status: 'accepted', restock }]);
  });

  it('is refused only with a reason', async () => {
    const pressButtons = await renderReturn();

    await pressButtons('Refuse', 'Refuse return');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Kullanılmış');
    await pressButtons('Refuse return');

    expect(getRequestBodies('post', DECISION_URL)).toEqual([{ status: 'refused', refusalReason: 'Kullanılmış' }]);
  });
});

describe('a refund', () => {
  const REFUND_URL = `${ORDER_URL}/refunds/refund-1`;
  const renderRefund = (overrides) =>
    renderOrder({ status: 'cancelled', allowedActions: [], refunds: [buildStaffRefund(overrides)] });

  it('by bank transfer shows the IBAN and is recorded after a confirmation', async () => {
    const pressButtons = await renderRefund();
    expect(screen.getByText('TR33 0006 1005 1978 6457 8413 26')).toBeOnTheScreen();

    await pressButtons('Mark as refunded', 'Yes, it is sent');

    expect(getRequestBodies('post', `${REFUND_URL}/complete`)).toEqual([{}]);
  });

  it('without an IBAN asks for one', async () => {
    const pressButtons = await renderRefund({ iban: null });

    await pressButtons('Mark as refunded');

    expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  });

  it('that failed shows the error code and can be retried', async () => {
    const pressButtons = await renderRefund({ method: 'card', status: 'failed', iban: null, failureCode: '10202' });
    expect(screen.getByText(/code 10202/)).toBeOnTheScreen();

    await pressButtons('Try again');

    expect(getRequestBodies('post', `${REFUND_URL}/retry`)).toHaveLength(1);
  });
});
