import type { LocalizedText } from '../../lib/language.ts';
import { formatKurus } from '../../lib/money.ts';
import { notifyStaff, notifyUser } from '../notifications/notify.ts';
import { calculateOrderPoints } from '../points/pointsRules.ts';
import type { OrderContext } from './lockOrder.ts';
import type { CancellationReason, Order } from './tables.ts';

interface OrderNotification {
  title: LocalizedText;
  body: LocalizedText;
}

export async function notifyOwner({ transaction, now }: OrderContext, order: Order, content: OrderNotification) {
  if (!order.userId) return;
  const deepLink = `rampa://orders/${order.id}`;
  await notifyUser(transaction, { ...content, userId: order.userId, topic: 'orders', deepLink }, now);
}

export async function notifyStaffOfOrder({ transaction, now }: OrderContext, order: Order, title: LocalizedText) {
  const text = `${order.reference} · ${formatKurus(order.totalKurus)}`;
  const deepLink = `rampa://staff/orders/${order.id}`;
  await notifyStaff(transaction, { title, body: { tr: text, en: text }, deepLink }, now);
}

export const NEW_ORDER_TITLE: LocalizedText = { tr: 'Yeni sipariş', en: 'New order' };
const SHOPPER_CANCELLATION_TITLE: LocalizedText = { tr: 'Müşteri siparişi iptal etti', en: 'A shopper cancelled' };

/** The owner is not notified of the cancellations that they cause themselves. */
const CANCELLATION_CAUSES: Partial<Record<CancellationReason, LocalizedText>> = {
  by_staff: { tr: 'mağaza tarafından iptal edildi', en: 'was cancelled by the shop' },
  expired: { tr: 'süresinde ödenmediği için iptal edildi', en: 'was cancelled because it was not paid in time' },
  payment_rejected: {
    tr: 'ödeme onaylanmadığı için iptal edildi',
    en: 'was cancelled because its payment was rejected',
  },
  unavailable: {
    tr: 'fiyat veya stok değiştiği için iptal edildi',
    en: 'was cancelled because its price or stock changed',
  },
};

function describeCancellation({ reference, cancellationReason, paidAt }: Order): OrderNotification | null {
  const cause = cancellationReason && CANCELLATION_CAUSES[cancellationReason];
  if (!cause) return null;
  return {
    title: { tr: 'Siparişin iptal edildi', en: 'Your order is cancelled' },
    body: {
      tr: `${reference} ${cause.tr}.${paidAt ? ' Ödemen iade edilecek.' : ''}`,
      en: `${reference} ${cause.en}.${paidAt ? ' Your payment will be refunded.' : ''}`,
    },
  };
}

function describeStatus(order: Order): OrderNotification | null {
  const { reference, trackingNo } = order;
  const points = calculateOrderPoints(order);
  switch (order.status) {
    case 'pending_payment':
      return null;
    case 'preparing':
      return {
        title: { tr: 'Ödemeni aldık', en: 'We received your payment' },
        body: { tr: `${reference} hazırlanıyor.`, en: `We are preparing ${reference}.` },
      };
    case 'shipped':
      return {
        title: { tr: 'Siparişin yolda', en: 'Your order has shipped' },
        body: {
          tr: `${reference} kargoya verildi. Takip numarası: ${trackingNo}`,
          en: `${reference} is on its way. Tracking number: ${trackingNo}`,
        },
      };
    case 'delivered':
      return {
        title: { tr: 'Siparişin teslim edildi', en: 'Your order is delivered' },
        body: {
          tr: `${reference} sana ulaştı.${points > 0 ? ` ${points} puan kazandın.` : ''}`,
          en: `${reference} has arrived.${points > 0 ? ` Points earned: ${points}.` : ''}`,
        },
      };
    case 'cancelled':
      return describeCancellation(order);
    case 'returned':
      return {
        title: { tr: 'Siparişin iade edildi', en: 'Your order is returned' },
        body: {
          tr: `${reference} iade olarak kapatıldı.${order.paidAt ? ' Ödemen iade edilecek.' : ''}`,
          en: `${reference} is closed as returned.${order.paidAt ? ' Your payment will be refunded.' : ''}`,
        },
      };
  }
}

export async function notifyStatusChange(context: OrderContext, order: Order): Promise<void> {
  const notification = describeStatus(order);
  if (notification) await notifyOwner(context, order, notification);

  const isCardPayment = order.status === 'preparing' && order.paymentMethod === 'card';
  if (isCardPayment) await notifyStaffOfOrder(context, order, NEW_ORDER_TITLE);
  const isKnownToStaff = order.paidAt !== null || order.paymentMethod !== 'card';
  if (order.cancellationReason === 'by_shopper' && isKnownToStaff) {
    await notifyStaffOfOrder(context, order, SHOPPER_CANCELLATION_TITLE);
  }
}
