import { useTranslation } from 'react-i18next';
import type { Order } from '../../api/orders';
import { Footnote } from '../../components/Footnote';

export function PointsFootnote({ order, isCentered }: { order: Order; isCentered?: boolean }) {
  const { t } = useTranslation();
  if (order.earnedPoints === 0 || order.status === 'returned') return null;

  const textKey = order.pointsAwarded ? 'orders.pointsEarned' : 'orders.pointsOnDelivery';
  return (
    <Footnote
      icon="sparkles"
      iconColor="accentMustard"
      text={t(textKey, { count: order.earnedPoints })}
      isCentered={isCentered}
    />
  );
}
