import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../lib/useAnnouncement';
import { useIsLargeText } from '../lib/useIsLargeText';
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
  const isActionBelow = useIsLargeText() && Boolean(message);

  const actionButton = action && (
    <AnimatedPressable
      onPress={() => action.onPress()}
      style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
    >
      <AppText variant="chipLabel" color={accent} align={isActionBelow ? undefined : 'right'}>
        {action.label}
      </AppText>
    </AnimatedPressable>
  );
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
          {isActionBelow && actionButton}
        </View>
        {!isActionBelow && actionButton}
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
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionBeside: { maxWidth: '32%' },
  // The touch target overlaps the padding, so that the label sits close to the message.
  actionBelow: { marginTop: -spacing.xs, marginBottom: -10 },
});
