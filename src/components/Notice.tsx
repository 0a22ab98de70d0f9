import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../lib/useAnnouncement';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { accent: 'accentBlue', icon: 'information-circle-outline' },
  success: { accent: 'accentLime', icon: 'checkmark-circle-outline' },
  warning: { accent: 'accentMustard', icon: 'warning-outline' },
  error: { accent: 'accentCoral', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. It is opaque, so it can also float over the map. */
export function Notice({ tone, title, message, icon = TONES[tone].icon, action, style }: NoticeProps) {
  const { accent } = TONES[tone];
  useAnnouncement(tone === 'error' ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.base, style]}>
      <View style={[styles.notice, { backgroundColor: getTint(accent), borderColor: `${colors[accent]}55` }]}>
        <Icon name={icon} size={22} color={accent} />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          {message ? (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <AnimatedPressable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="chipLabel" color={accent} align="right">
              {action.label}
            </AppText>
          </AnimatedPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radii.card, backgroundColor: colors.surface },
  notice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  texts: { flex: 1, gap: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '32%', justifyContent: 'center' },
});
