import { formatKurus } from '../lib/money';
import { formatDate } from './dates';
import { i18n } from './i18n';

export function formatCouponTitle(coupon: { kind: 'amount' | 'free_shipping'; amountKurus: number | null }): string {
  return i18n.t(`cart.couponTitle.${coupon.kind}`, { amount: formatKurus(coupon.amountKurus ?? 0) });
}

export function formatCouponExpiry({ code, expiresAt }: { code: string; expiresAt: string }): string {
  return i18n.t('cart.couponExpiry', { code, date: formatDate(expiresAt) });
}
