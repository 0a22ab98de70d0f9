import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/client';
import { spacing } from '../constants/theme';
import { formatKurus } from '../lib/money';
import { AppText } from './AppText';
import { Divider } from './Card';
import { Row } from './Row';
import { ValueRow } from './ValueRow';

type TotalField = 'subtotalKurus' | 'discountKurus' | 'shippingKurus' | 'codFeeKurus' | 'totalKurus';

interface OrderTotalsProps {
  /** A quote or an order. */
  totals: Pick<Schemas['Order'], TotalField> & { refundedKurus?: number };
  /** Shown beside the word "Total". */
  tag?: ReactNode;
}

export function OrderTotals({ totals, tag }: OrderTotalsProps) {
  const { t } = useTranslation();
  const { subtotalKurus, discountKurus, shippingKurus, codFeeKurus, totalKurus, refundedKurus = 0 } = totals;
  const isShippingFree = shippingKurus === 0 && subtotalKurus > 0;

  return (
    <View style={styles.totals}>
      <ValueRow label={t('orders.subtotal')} value={formatKurus(subtotalKurus)} />
      {discountKurus > 0 && (
        <ValueRow label={t('orders.discount')} value={formatKurus(-discountKurus)} valueColor="accentLime" />
      )}
      <ValueRow
        label={t('orders.shipping')}
        value={isShippingFree ? t('orders.freeShipping') : formatKurus(shippingKurus)}
        valueColor={isShippingFree ? 'accentLime' : undefined}
      />
      {codFeeKurus > 0 && <ValueRow label={t('orders.codFee')} value={formatKurus(codFeeKurus)} />}
      <Divider style={styles.divider} />
      <Row style={styles.totalRow}>
        <Row gap={spacing.sm} style={styles.totalLabel}>
          <AppText variant="title3">{t('orders.total')}</AppText>
          {tag}
        </Row>
        <View accessible role="group" aria-label={`${t('orders.total')}: ${formatKurus(totalKurus)}`}>
          <AppText variant="priceLarge">{formatKurus(totalKurus)}</AppText>
        </View>
      </Row>
      {refundedKurus > 0 && <ValueRow label={t('orders.refunded')} value={formatKurus(-refundedKurus)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 5 },
  divider: { marginVertical: 6 },
  totalRow: { alignItems: 'flex-start' },
  totalLabel: { flex: 1, minHeight: 28, flexWrap: 'wrap' },
});
