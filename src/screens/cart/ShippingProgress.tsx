import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Quote } from '../../api/cart';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { colors, radii, spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';

const CARD_HEIGHT = 76;
const BOARD_WIDTH = 32;

function RidingBoard({ progress }: { progress: number }) {
  const positionStyle = useAnimatedStyle(() => ({ width: withTiming(`${Math.round(progress * 100)}%` as const) }));
  return (
    <Animated.View aria-hidden style={[styles.boardTrack, positionStyle]}>
      <Svg width={BOARD_WIDTH} height={14} viewBox="0 0 32 14">
        <Path
          d="M1.5 1.5Q3 5 7 5h18q4 0 5.5-3.5"
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle cx={8} cy={11} r={3} fill={colors.textPrimary} />
        <Circle cx={24} cy={11} r={3} fill={colors.textPrimary} />
      </Svg>
    </Animated.View>
  );
}

export function ShippingProgress({ thresholdKurus, remainingKurus }: Quote['freeShipping']) {
  const { t } = useTranslation();
  const progress = 1 - remainingKurus / thresholdKurus;

  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm}>
        <AppText variant="label" style={styles.message}>
          <Trans
            i18nKey={remainingKurus > 0 ? 'cart.shippingRemaining' : 'cart.shippingReached'}
            values={{ amount: formatKurus(remainingKurus) }}
            components={{ amount: <AppText variant="label" color="accentLime" /> }}
          />
        </AppText>
        {remainingKurus > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('cart.shippingTarget', { threshold: formatKurus(thresholdKurus) })}
          </AppText>
        )}
      </Row>
      <View>
        <RidingBoard progress={progress} />
        <ProgressBar progress={progress} label={t('cart.shippingProgress')} />
      </View>
    </Card>
  );
}

export function ShippingProgressSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, gap: 7, paddingTop: spacing.md },
  message: { flex: 1 },
  boardTrack: { minWidth: BOARD_WIDTH, alignItems: 'flex-end' },
});
