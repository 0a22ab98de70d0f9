import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { parseInput } from '../../http/parseInput.ts';
import { returns } from '../returns/tables.ts';
import { loadShopSettings } from '../settings/loadShopSettings.ts';
import { changeOrderStatus, type StatusChange } from './changeOrderStatus.ts';
import { updateOrder, withLockedOrder, type OrderContext } from './lockOrder.ts';
import { isRequestedReturn } from './orderConditions.ts';
import { createStaleOrderError } from './orderErrors.ts';
import { notifyOwner } from './orderNotifications.ts';
import { listStaffActions, STATUS_BY_STAFF_ACTION } from './orderRules.ts';
import { recordOrderEvent } from './recordOrderEvent.ts';
import { shipmentSchema, type Shipment, type Transition } from './staffSchemas.ts';
import type { Order } from './tables.ts';

async function assertCarrierIsActive({ transaction }: OrderContext, carrierId: string): Promise<void> {
  const { carriers } = await loadShopSettings(transaction);
  if (carriers.some((carrier) => carrier.id === carrierId && carrier.isActive)) return;
  throw createValidationError([{ path: 'carrier', reason: 'carrier_unknown', message: 'is not an active carrier id' }]);
}

async function buildStatusChange(context: OrderContext, order: Order, transition: Transition): Promise<StatusChange> {
  const { status, note, restock } = transition;
  switch (status) {
    case 'pending_payment':
      throw createStaleOrderError(order, status);
    case 'shipped': {
      const shipment = parseInput(shipmentSchema, transition);
      await assertCarrierIsActive(context, shipment.carrier);
      return { status, note, ...shipment };
    }
    case 'cancelled':
      return { status, note, reason: 'by_staff' };
    case 'returned':
      return { status, note, restock };
    default:
      return { status, note };
  }
}

export async function transitionOrder(
  dependencies: ServerDependencies,
  staffId: string,
  orderId: string,
  transition: Transition,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'staff', userId: staffId }, async (context, order) => {
    if (order.isUnderFraudReview && transition.status === 'shipped') {
      throw new ApiError(409, 'payment_under_review', `The payment of order ${orderId} is under fraud review`);
    }
    const openReturnCount = await context.transaction.$count(
      returns,
      and(eq(returns.orderId, orderId), isRequestedReturn),
    );
    const actions = listStaffActions(order, openReturnCount > 0);
    if (!actions.some((action) => STATUS_BY_STAFF_ACTION[action] === transition.status)) {
      throw createStaleOrderError(order, transition.status);
    }
    await changeOrderStatus(context, order, await buildStatusChange(context, order, transition));
  });
}

export async function correctShipment(
  dependencies: ServerDependencies,
  staffId: string,
  orderId: string,
  shipment: Shipment,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'staff', userId: staffId }, async (context, order) => {
    if (!listStaffActions(order, false).includes('correct_tracking')) {
      throw createStaleOrderError(order, 'correct_tracking');
    }
    if (shipment.carrier === order.carrier && shipment.trackingNo === order.trackingNo) return;
    if (shipment.carrier !== order.carrier) await assertCarrierIsActive(context, shipment.carrier);
    await updateOrder(context, order, shipment);
    await recordOrderEvent(context, order, 'tracking_corrected');
    if (order.status !== 'shipped') return;
    await notifyOwner(context, order, {
      title: { tr: 'Takip bilgisi güncellendi', en: 'Tracking details updated' },
      body: {
        tr: `${order.reference} için takip numarası: ${shipment.trackingNo}`,
        en: `The tracking number of ${order.reference} is ${shipment.trackingNo}`,
      },
    });
  });
}
