import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, type ColorName } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface HeaderPillProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  accessibilityLabel?: string;
  /** Marks a pill that opens a list of options. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** A labelled counterpart of IconButton. */
export function HeaderPill({ icon, iconColor, label, accessibilityLabel, hasChevron, onPress }: HeaderPillProps) {
  return (
    <AnimatedPressable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.pill}>
      <Icon name={icon} size={17} color={iconColor} />
      <AppText variant="chipLabel" maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={13} color="textSecondary" />}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
