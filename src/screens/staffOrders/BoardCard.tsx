import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffOrderSummary } from '../../api/staffOrders';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { cardStyle } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { OrderStatusTag } from '../../components/OrderStatusTag';
import { getPaymentState } from '../../components/PaymentStatusTag';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { formatShopTime } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';
import { AdvanceOrderButton, findAdvanceAction } from './AdvanceOrderButton';
import { FraudReviewNotice } from './FraudReviewNotice';
import { ShipmentForm } from './ShipmentForm';

interface CardPartProps {
  order: StaffOrderSummary;
  onOpen: () => void;
}

const countHoursLeft = (deadline: string) =>
  Math.max(0, differenceInHours(deadline, new Date(), { roundingMethod: 'ceil' }));

function CardSummary({ order, onOpen }: CardPartProps) {
  const { t } = useTranslation();
  const deadline = order.hasUnknownCharge ? null : order.paymentDeadline;
  const facts = [
    t('orders.itemCount', { count: order.itemCount }),
    t(order.hasUnknownCharge ? 'staffOrders.unknownCharge.state' : `orders.paymentState.${getPaymentState(order)}`),
    deadline && t('staffOrders.hoursLeft', { count: countHoursLeft(deadline) }),
  ];
  return (
    <AnimatedPressable onPress={onOpen} style={styles.summary}>
      <Row gap={spacing.sm}>
        <View style={styles.title}>
          <AppText variant="title3">{order.reference}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatShopTime(order.createdAt, 'd MMM')}
          </AppText>
        </View>
        <OrderStatusTag status={order.status} />
      </Row>
      <Row>
        <RemoteImage image={order.images[0]} size="small" style={styles.image} />
        <View style={styles.fill}>
          <Row gap={spacing.sm}>
            <AppText variant="label" numberOfLines={1} style={styles.fill}>
              {order.customerName || t('staffOrders.deletedCustomer')}
            </AppText>
            <AppText variant="price">{formatKurus(order.totalKurus)}</AppText>
          </Row>
          <AppText variant="caption" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Row>
    </AnimatedPressable>
  );
}

function OpenButton({ label, onOpen }: { label: string; onOpen: () => void }) {
  return <Button isCompact variant="secondary" label={label} trailingIcon="chevron-forward" onPress={onOpen} />;
}

function CardActions({ order, onOpen }: CardPartProps) {
  const { t } = useTranslation();
  const advanceAction = findAdvanceAction(order);
  if (order.hasUnknownCharge) return <OpenButton label={t('staffOrders.unknownCharge.review')} onOpen={onOpen} />;
  if (order.isUnderFraudReview) return <FraudReviewNotice />;
  if (order.allowedActions.includes('ship')) return <ShipmentForm isOnCard order={order} />;
  if (advanceAction) {
    return (
      <Row gap={spacing.sm}>
        <AdvanceOrderButton isOnCard order={order} action={advanceAction} style={styles.fill} />
        <IconButton
          icon="ellipsis-horizontal"
          variant="raised"
          label={t('staffOrders.moreActions', { reference: order.reference })}
          onPress={onOpen}
        />
      </Row>
    );
  }
  if (order.hasOpenReturn) return <OpenButton label={t('staffOrders.reviewReturn')} onOpen={onOpen} />;
  return order.hasOpenRefund ? <OpenButton label={t('staffOrders.reviewRefund')} onOpen={onOpen} /> : null;
}

export const BoardCard = memo(function BoardCard({ order }: { order: StaffOrderSummary }) {
  const navigation = useNavigation();
  const openOrder = () => navigation.navigate('StaffOrderDetail', { orderId: order.id });
  return (
    <View role="group" aria-label={order.reference} style={styles.card}>
      <CardSummary order={order} onOpen={openOrder} />
      {/* The list recycles cards; the key keeps one order's tracking number from appearing on another. */}
      <CardActions key={order.id} order={order} onOpen={openOrder} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...cardStyle, gap: spacing.md, padding: 14 },
  summary: { gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  image: { width: 40, height: 40, borderRadius: radii.small },
  fill: { flex: 1 },
});
