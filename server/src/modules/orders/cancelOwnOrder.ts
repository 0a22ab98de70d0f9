import type { ServerDependencies } from '../../dependencies.ts';
import { changeOrderStatus } from './changeOrderStatus.ts';
import { withLockedOrder } from './lockOrder.ts';

export async function cancelOwnOrder(
  dependencies: ServerDependencies,
  userId: string,
  orderId: string,
  refundIban?: string,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'shopper', userId }, (context, order) =>
    changeOrderStatus(context, order, { status: 'cancelled', reason: 'by_shopper', refundIban }),
  );
}
