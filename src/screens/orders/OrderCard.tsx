import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderSummary } from '../../api/orders';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { OrderStatusTag } from '../../components/OrderStatusTag';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { formatDate, formatDateTime } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';

export function OrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AnimatedPressable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={[cardStyle, styles.card]}
    >
      <Row style={styles.heading}>
        <AppText variant="title3">{order.reference}</AppText>
        <OrderStatusTag status={order.status} />
      </Row>
      <Row>
        <RemoteImage image={order.images[0]} size="small" style={styles.image} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2}>
            {order.firstLineTitle}
          </AppText>
          <Row gap={0} style={styles.facts}>
            <AppText variant="caption" color="textMuted">
              {t('orders.itemCount', { count: order.itemCount })} · {formatDate(order.createdAt)}
            </AppText>
            <AppText variant="price">{formatKurus(order.totalKurus)}</AppText>
          </Row>
        </View>
      </Row>
      {order.paymentDeadline && (
        <Footnote
          icon="time"
          iconColor="accentMustard"
          text={t('orders.payBy', { deadline: formatDateTime(order.paymentDeadline) })}
        />
      )}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg, paddingTop: 14 },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  facts: { flexWrap: 'wrap', justifyContent: 'space-between' },
  image: { width: 54, height: 54, borderRadius: radii.input },
  texts: { flex: 1, gap: 2 },
});
