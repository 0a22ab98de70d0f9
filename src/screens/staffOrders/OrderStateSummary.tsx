import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isPaymentStatusShown } from '../../api/orders';
import type { StaffOrder } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { OrderStatusTag } from '../../components/OrderStatusTag';
import { PaymentStatusTag } from '../../components/PaymentStatusTag';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { formatDateTime } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';
import { FraudReviewNotice } from './FraudReviewNotice';

/** The status, and whatever staff must know before they act. */
export function OrderStateSummary({ order }: { order: StaffOrder }) {
  const { t } = useTranslation();
  const { status, paymentDeadline, cancellationReason } = order;
  const isChargeMissing = order.carrier !== null && order.paymentStatus === 'failed' && status !== 'returned';
  return (
    <>
      <Row gap={spacing.sm} style={styles.tags}>
        <OrderStatusTag status={status} />
        {isPaymentStatusShown(order) && <PaymentStatusTag order={order} />}
        {cancellationReason && (
          <AppText variant="caption" color="textMuted">
            {cancellationReason === 'by_shopper'
              ? t('staffOrders.cancelledByShopper')
              : t(`orders.cancellationReason.${cancellationReason}`)}
          </AppText>
        )}
      </Row>
      {order.isUnderFraudReview && <FraudReviewNotice />}
      {isChargeMissing && (
        <Notice
          tone="error"
          title={t('staffOrders.unknownCharge.missingTitle')}
          message={t('staffOrders.unknownCharge.missingBody')}
        />
      )}
      {paymentDeadline && !order.hasUnknownCharge ? (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('staffOrders.paymentDeadline', { time: formatDateTime(paymentDeadline) })}
        />
      ) : null}
      {status === 'preparing' && order.paymentMethod === 'cod' && (
        <Notice
          tone="info"
          icon="cash-outline"
          title={t('staffOrders.collectCash', { amount: formatKurus(order.totalKurus) })}
          message={t('staffOrders.collectCashBody')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: 'wrap' },
});
