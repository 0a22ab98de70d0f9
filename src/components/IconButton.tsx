import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, type ColorName } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` sits on an image or the map. */
  variant?: 'surface' | 'raised' | 'overlay' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <AnimatedPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={21} color={isDisabled ? 'borderStrong' : color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  raised: { backgroundColor: colors.surfaceRaised },
  overlay: { backgroundColor: colors.overlay },
  plain: { borderWidth: 0 },
  badge: { position: 'absolute', top: -5, right: -5, borderWidth: 2, borderColor: colors.background },
});
