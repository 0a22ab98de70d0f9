import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../constants/theme';
import { Row } from './Row';

const MIN_PICTURE_CARD_HEIGHT = 120;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** One block of a SkeletonGroup. */
export function Skeleton({ width, height, radius = radii.full, style, children }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]}>{children}</View>;
}

/** A loading state: pulses its blocks together and is announced once. */
export function SkeletonGroup({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a screen of cards; `heights` lists them from the top. */
export function CardsSkeleton({ heights = [96, 96, 96, 96] }: { heights?: number[] }) {
  return (
    <SkeletonGroup style={styles.cards}>
      {heights.map((height, index) => (
        <CardSkeleton key={index} height={height} />
      ))}
    </SkeletonGroup>
  );
}

/** A thumbnail beside two lines of text, below a picture when the card is tall enough for one. */
function CardSkeleton({ height }: { height: number }) {
  return (
    <View style={[styles.card, { height }]}>
      {height >= MIN_PICTURE_CARD_HEIGHT && <Skeleton radius={radii.small} style={styles.picture} />}
      <Row>
        <Skeleton width={36} height={36} radius={radii.small} />
        <View style={styles.lines}>
          <Skeleton width="64%" height={12} />
          <Skeleton width="38%" height={10} />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.skeletonHighlight },
  group: { overflow: 'hidden' },
  cards: { flex: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  card: {
    justifyContent: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  picture: { flex: 1 },
  lines: { flex: 1, gap: spacing.sm },
});
