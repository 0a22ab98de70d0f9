import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, borderColor: colors.primary, color: 'onAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, color: 'textPrimary' },
  destructive: { backgroundColor: getTint('accentCoral'), borderColor: 'transparent', color: 'accentCoral' },
  plain: { backgroundColor: 'transparent', borderColor: 'transparent', color: 'textPrimary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, trailingIcon, isCompact, isDisabled, isLoading } = props;
  const { backgroundColor, borderColor } = VARIANTS[isDisabled && variant !== 'plain' ? 'secondary' : variant];
  const color = isDisabled ? 'textMuted' : VARIANTS[variant].color;
  const iconSize = isCompact ? 17 : 20;

  return (
    <AnimatedPressable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor, borderColor }, props.style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={isCompact ? 'label' : 'button'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  label: { flexShrink: 1 },
});
