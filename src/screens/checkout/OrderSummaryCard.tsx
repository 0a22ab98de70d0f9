import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { OrderLineRow } from '../../components/OrderLineRow';
import { OrderTotals } from '../../components/OrderTotals';
import { SectionHeader } from '../../components/SectionHeader';

interface OrderSummaryCardProps {
  lines: (ComponentProps<typeof OrderLineRow>['line'] & { variantId: string })[];
  totals: ComponentProps<typeof OrderTotals>['totals'];
}

export function OrderSummaryCard({ lines, totals }: OrderSummaryCardProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('checkout.summary')} />
      <Card>
        {lines.map((line) => (
          <OrderLineRow key={line.variantId} line={line} />
        ))}
        <Divider />
        <OrderTotals totals={totals} />
      </Card>
    </View>
  );
}
