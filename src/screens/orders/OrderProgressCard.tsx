import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../api/orders';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { OrderTimeline } from '../../components/OrderTimeline';
import { Row } from '../../components/Row';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { ORDER_STATUS_STYLES } from '../../constants/orderStyles';
import { colors, getTint, radii, spacing } from '../../constants/theme';
import { toUpperCase } from '../../i18n/i18n';
import { CopyRow } from '../shared/CopyRow';

const SURFACE_CLEAR = `${colors.surface}00`;

function ShippedBackdrop() {
  return (
    <>
      <Image source={ILLUSTRATIONS.orderShipped} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.overlay, colors.backgroundClear]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0.7 }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={[SURFACE_CLEAR, colors.surface]} locations={[0.7, 1]} style={StyleSheet.absoluteFill} />
    </>
  );
}

function StatusHero({ order: { status, cancellationReason } }: { order: Order }) {
  const { t } = useTranslation();
  const { icon, accent } = ORDER_STATUS_STYLES[status];
  const isShipped = status === 'shipped';

  return (
    <Row style={[styles.hero, isShipped && styles.shippedHero]}>
      {isShipped ? (
        <ShippedBackdrop />
      ) : (
        <LinearGradient colors={[getTint(accent), SURFACE_CLEAR]} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.heroTexts}>
        <AppText variant="overline" color={accent}>
          {toUpperCase(t(`orders.status.${status}`))}
        </AppText>
        <AppText role="heading" variant="title1">
          {t(`orders.headline.${status}`)}
        </AppText>
        {cancellationReason && (
          <AppText color="textSecondary">{t(`orders.cancellationReason.${cancellationReason}`)}</AppText>
        )}
      </View>
      {!isShipped && <IconCircle icon={icon} accent={accent} size={52} />}
    </Row>
  );
}

export function OrderProgressCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { trackingNo, carrierName } = order;

  return (
    <View style={[cardStyle, styles.card]}>
      <StatusHero order={order} />
      <View style={styles.timeline}>
        <OrderTimeline order={order} />
      </View>
      {trackingNo && (
        <View style={styles.tracking}>
          <CopyRow label={t('orders.trackingNumber', { carrier: carrierName })} value={trackingNo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.hero },
  hero: { alignItems: 'flex-start', padding: spacing.lg, paddingBottom: spacing.md },
  shippedHero: { minHeight: 132 },
  heroTexts: { flex: 1, gap: spacing.xs },
  timeline: { padding: spacing.lg, paddingTop: 10 },
  tracking: { paddingHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
