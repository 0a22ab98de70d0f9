import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, radii, spacing, type AccentName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  accent?: AccentName;
  icon?: IconName;
  /** `overlay` sits on an image. */
  variant?: 'tint' | 'filled' | 'overlay';
  style?: StyleProp<ViewStyle>;
}

/** A status or attribute; not tappable. In a column, give it `alignSelf: 'flex-start'`. */
export function Tag({ label, accent = 'textSecondary', icon, variant = 'tint', style }: TagProps) {
  const { backgroundColor, color } = (
    {
      tint: { backgroundColor: getTint(accent), color: accent },
      filled: { backgroundColor: colors[accent], color: 'onAccent' },
      overlay: { backgroundColor: colors.overlay, color: 'textPrimary' },
    } as const
  )[variant];

  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="tagLabel" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
