import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { SHOP_TIME_ZONE } from '../../lib/clock.ts';
import type { Order } from '../orders/tables.ts';

export type ExportedOrder = Order & { lineSummary: string };

const STATUS_LABELS: Record<Order['status'], string> = {
  pending_payment: 'Ödeme bekliyor',
  preparing: 'Hazırlanıyor',
  shipped: 'Kargoda',
  delivered: 'Teslim edildi',
  cancelled: 'İptal edildi',
  returned: 'İade edildi',
};

const PAYMENT_METHOD_LABELS: Record<Order['paymentMethod'], string> = {
  card: 'Kart',
  cod: 'Kapıda ödeme',
  transfer: 'Havale / EFT',
};

/** Turkish Excel reads "1299,90" as a number. */
const formatAmount = (amountKurus: number) => (amountKurus / 100).toFixed(2).replace('.', ',');

const formatTime = (time: Date | null) => (time ? format(time, 'dd.MM.yyyy HH:mm', { in: tz(SHOP_TIME_ZONE) }) : '');

/**
 * The CSV writer escapes a formula at the start of a cell. A spreadsheet in another locale also splits this file at
 * commas, tabs and line breaks, so a formula after one of those is escaped here.
 */
const escapeEmbeddedFormulas = (text: string) => text.replaceAll(/([,\t\r\n][\s"]*)([=+@-])/g, "$1'$2");

const getCollectedKurus = (order: Order) => (order.paidAt ? order.totalKurus : 0);

/** The file is always in Turkish, the language of the shop's accounts. */
export const ORDER_CSV_COLUMNS: Record<string, (order: ExportedOrder) => string> = {
  'Sipariş no': (order) => order.reference,
  'Sipariş tarihi': (order) => formatTime(order.createdAt),
  Durum: (order) => STATUS_LABELS[order.status],
  Müşteri: (order) => escapeEmbeddedFormulas(order.addressSnapshot.fullName),
  İl: (order) => escapeEmbeddedFormulas(order.addressSnapshot.city),
  İlçe: (order) => escapeEmbeddedFormulas(order.addressSnapshot.district),
  Ürünler: (order) => escapeEmbeddedFormulas(order.lineSummary),
  'Ödeme yöntemi': (order) => PAYMENT_METHOD_LABELS[order.paymentMethod],
  'Ödeme tarihi': (order) => formatTime(order.paidAt),
  'Teslim tarihi': (order) => formatTime(order.deliveredAt),
  'Ara toplam': (order) => formatAmount(order.subtotalKurus),
  İndirim: (order) => formatAmount(order.discountKurus),
  Kargo: (order) => formatAmount(order.shippingKurus),
  'Kapıda ödeme bedeli': (order) => formatAmount(order.codFeeKurus),
  Toplam: (order) => formatAmount(order.totalKurus),
  'Tahsil edilen': (order) => formatAmount(getCollectedKurus(order)),
  'İade edilen': (order) => formatAmount(order.refundedKurus),
  'Net tahsilat': (order) => formatAmount(getCollectedKurus(order) - order.refundedKurus),
};
