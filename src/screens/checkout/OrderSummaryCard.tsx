import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { OrderLineRow } from '../../components/OrderLineRow';
import { OrderTotals } from '../../components/OrderTotals';
import { SectionHeader } from '../../components/SectionHeader';

interface OrderSummaryCardProps {
  lines: (ComponentProps<typeof OrderLineRow>['line'] & { variantId: string })[];
  totals: ComponentProps<typeof OrderTotals>['totals'];
  /** Dims `totals`, which are those of the previous payment method. */
  isOutdated?: boolean;
}

export function OrderSummaryCard({ lines, totals, isOutdated }: OrderSummaryCardProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('checkout.summary')} />
      <Card>
        {lines.map((line) => (
          <OrderLineRow key={line.variantId} line={line} />
        ))}
        <Divider />
        <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
          <OrderTotals totals={totals} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.7 },
});
