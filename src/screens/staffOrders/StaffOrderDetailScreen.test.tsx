import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildStaffOrder, buildStaffRefund, CARRIERS } from '../../../test/builders/staffOrders';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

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

function renderOrder(overrides) {
  const order = buildStaffOrder(overrides);
  api.onGet(ORDER_URL).reply(200, order);
  api.onGet('/staff/settings').reply(200, { carriers: CARRIERS });
  api.onPost().reply(200, order);
  api.onPut().reply(200, order);
  return renderScreen('StaffOrderDetail', { user: buildStaff(), params: { orderId: order.id } });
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
    const { actor } = await renderOrder({
      status: 'shipped',
      carrier: 'ptt',
      trackingNo: '111',
      allowedActions: ['correct_tracking'],
    });

    await pressByRole(actor, 'Correct tracking details');
    fireEvent.changeText(screen.getByLabelText('Tracking number'), '222');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('put', `${ORDER_URL}/shipment`)).toEqual([{ carrier: 'ptt', trackingNo: '222' }]);
  });
});

describe('closing an order', () => {
  it('states the refund before cancelling', async () => {
    const { actor } = await renderOrder({ refundableKurus: 107_500 });

    await pressByRole(actor, 'Cancel order');
    expect(screen.getByText('₺1.075 goes back to the card')).toBeOnTheScreen();
  });

  it('cancels it after the confirmation', async () => {
    const { actor } = await renderOrder();
    await pressByRole(actor, 'Cancel order');

    await pressByRole(actor, 'Yes, cancel it');

    expect(getRequestBodies('post', `${ORDER_URL}/transitions`)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('leaves a lost parcel out of stock', async () => {
    const { actor } = await renderOrder({ status: 'shipped', allowedActions: ['return_parcel'] });

    await pressByRole(actor, 'Parcel refused or lost');
    fireEvent(screen.getByLabelText('Put back in stock'), 'valueChange', false);
    await pressByRole(actor, 'Close as returned');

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
    const { actor } = await renderReturn({ reason });

    await pressByRole(actor, 'Accept');
    await pressByRole(actor, 'Accept and refund');

    expect(getRequestBodies('post', DECISION_URL)).toEqual([{ status: 'accepted', restock }]);
  });

  it('is refused only with a reason', async () => {
    const { actor } = await renderReturn();

    await pressByRole(actor, 'Refuse');
    await pressByRole(actor, 'Refuse return');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Kullanılmış');
    await pressByRole(actor, 'Refuse return');

    expect(getRequestBodies('post', DECISION_URL)).toEqual([{ status: 'refused', refusalReason: 'Kullanılmış' }]);
  });
});

describe('a refund', () => {
  const REFUND_URL = `${ORDER_URL}/refunds/refund-1`;
  const FAILED_CARD_REFUND = { method: 'card', status: 'failed', iban: null, failureCode: '10202' };
  const renderRefund = (overrides) =>
    renderOrder({ status: 'cancelled', allowedActions: [], refunds: [buildStaffRefund(overrides)] });

  it('by bank transfer shows the IBAN', async () => {
    await renderRefund();

    expect(screen.getByText('TR33 0006 1005 1978 6457 8413 26')).toBeOnTheScreen();
  });

  it('by bank transfer is recorded after a confirmation', async () => {
    const { actor } = await renderRefund();

    await pressByRole(actor, 'Mark as refunded');
    await pressByRole(actor, 'Yes, it is sent');

    expect(getRequestBodies('post', `${REFUND_URL}/complete`)).toEqual([{}]);
  });

  it('without an IBAN asks for one', async () => {
    const { actor } = await renderRefund({ iban: null });

    await pressByRole(actor, 'Mark as refunded');

    expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  });

  it('that failed shows the error code', async () => {
    await renderRefund(FAILED_CARD_REFUND);

    expect(screen.getByText(/code 10202/)).toBeOnTheScreen();
  });

  it('with an unknown result is not retried without a confirmation', async () => {
    const { actor } = await renderRefund({ ...FAILED_CARD_REFUND, failureCode: 'result_unknown' });

    await pressByRole(actor, 'Try again');

    expect(screen.getByText(/would get ₺1.075 twice/)).toBeOnTheScreen();
    expect(api.history.post).toEqual([]);
  });

  it('that failed can be retried', async () => {
    const { actor } = await renderRefund(FAILED_CARD_REFUND);

    await pressByRole(actor, 'Try again');

    expect(getRequestBodies('post', `${REFUND_URL}/retry`)).toHaveLength(1);
  });
});

describe('a charge with an unknown result', () => {
  const RESOLUTION_URL = `${ORDER_URL}/payments/attempt-1/resolution`;
  const unknownCharge = { id: 'attempt-1', providerPaymentId: '24518830', createdAt: ORDER.createdAt };
  const renderCharge = () =>
    renderOrder({ status: 'pending_payment', allowedActions: [], hasUnknownCharge: true, unknownCharge });

  it.each([
    ['The card was charged', 'Yes, it was charged', true],
    ['It was not charged', 'Yes, no charge', false],
  ])('is recorded by "%s" and "%s"', async (actionLabel, confirmLabel, isCharged) => {
    const { actor } = await renderCharge();

    await pressByRole(actor, actionLabel);
    await pressByRole(actor, confirmLabel);

    expect(getRequestBodies('post', RESOLUTION_URL)).toEqual([{ isCharged }]);
  });

  it('is not recorded when the confirmation is declined', async () => {
    const { actor } = await renderCharge();

    await pressByRole(actor, 'The card was charged');
    await pressByRole(actor, 'Cancel');

    expect(getRequestBodies('post', RESOLUTION_URL)).toEqual([]);
  });

  it('that iyzico denies after shipping is shown as a warning', async () => {
    await renderOrder({ status: 'shipped', carrier: 'ptt', paymentStatus: 'failed' });

    expect(screen.getByText(/^This order shipped unpaid/)).toBeOnTheScreen();
  });
});

describe('a late transfer', () => {
  async function submitAmount(amountText) {
    const { actor } = await renderOrder({ status: 'cancelled', allowedActions: [], canRecordLateTransfer: true });
    await pressByRole(actor, /Did the transfer arrive anyway/);
    if (amountText) fireEvent.changeText(screen.getByLabelText('Amount received'), amountText);
    await pressByRole(actor, 'Record transfer');
    return actor;
  }

  it.each([
    [undefined, ORDER.totalKurus],
    ['500,50', 50_050],
  ])('with the typed amount %s is recorded as %i kuruş', async (amountText, amountKurus) => {
    await pressByRole(await submitAmount(amountText), 'Yes, it arrived');

    expect(getRequestBodies('post', `${ORDER_URL}/late-transfer`)).toEqual([{ amountKurus }]);
  });

  it('refuses an ambiguous amount', async () => {
    await submitAmount('1,075');

    expect(screen.getByRole('alert', { name: /two amounts/ })).toBeOnTheScreen();
  });
});
