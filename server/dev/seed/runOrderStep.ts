import { cancelOwnOrder } from '../../src/modules/orders/cancelOwnOrder.ts';
import { loadOwnOrder } from '../../src/modules/orders/loadOrders.ts';
import type { OrderDetail } from '../../src/modules/orders/schemas.ts';
import type { Transition } from '../../src/modules/orders/staffSchemas.ts';
import { transitionOrder } from '../../src/modules/orders/transitionOrder.ts';
import { handleCallback } from '../../src/modules/payments/handleCallback.ts';
import { processDueRefunds } from '../../src/modules/payments/processCardRefunds.ts';
import { startPayment } from '../../src/modules/payments/startPayment.ts';
import { decideReturn } from '../../src/modules/returns/decideReturn.ts';
import { requestReturn } from '../../src/modules/returns/requestReturn.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { TEST_CARDS } from '../../test/support/FakePaymentProvider.ts';
import type { OrderStep } from './orderScenarios.ts';
import type { SeedContext } from './seedContext.ts';

const REFUND_IBAN = 'TR330006100519786457841326';

async function payByCard({ dependencies }: SeedContext, buyer: User, order: OrderDetail, cardNumber: string) {
  const card = { cardHolderName: buyer.displayName, cardNumber, expireMonth: 12, expireYear: 2040, cvc: '123' };
  const { attemptId } = await startPayment(dependencies, buyer, order.id, card, '127.0.0.1');
  const callback = dependencies.paymentProvider.completeChallenge(attemptId, 'pass');
  if (callback) await handleCallback(dependencies, callback.fields);
}

/** Acts through the same use cases as the routes, so the demo data obeys every rule. */
export async function runOrderStep(context: SeedContext, buyer: User, order: OrderDetail, step: OrderStep) {
  const { dependencies, staff } = context;
  const applyTransition = (transition: Omit<Transition, 'restock'>) =>
    transitionOrder(dependencies, staff.id, order.id, { ...transition, restock: true });

  switch (step) {
    case 'pay':
      return order.paymentMethod === 'card'
        ? payByCard(context, buyer, order, TEST_CARDS.success)
        : applyTransition({ status: 'preparing' });
    case 'payWithUnrefundableCard':
      return payByCard(context, buyer, order, TEST_CARDS.refundFails);
    case 'failPayment':
      return payByCard(context, buyer, order, TEST_CARDS.insufficientFunds);
    case 'ship':
      return applyTransition({
        status: 'shipped',
        carrier: 'yurtici',
        trackingNo: `7340118${order.reference.slice(-5)}`,
      });
    case 'deliver':
      return applyTransition({ status: 'delivered' });
    case 'refuseParcel':
      return applyTransition({ status: 'returned', note: 'Paket kapıda teslim alınmadı.' });
    case 'cancel':
      await cancelOwnOrder(dependencies, buyer.id, order.id, REFUND_IBAN);
      return processDueRefunds(dependencies);
    case 'requestReturn':
      return requestReturn(dependencies, buyer.id, order.id, {
        lines: order.lines.slice(0, 1).map(({ id, qty }) => ({ orderLineId: id, qty })),
        reason: 'wrong_size',
        comment: 'Bana küçük geldi, etiketi üzerinde.',
      });
    case 'acceptReturn':
      for (const { id: returnId } of (await loadOwnOrder(dependencies, buyer.id, order.id)).returns) {
        await decideReturn(dependencies, staff.id, { id: order.id, returnId }, { status: 'accepted', restock: true });
      }
      return processDueRefunds(dependencies);
  }
}
