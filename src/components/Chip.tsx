import { createContext, use, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type AccentName } from '../constants/theme';
import { triggerHaptic } from '../lib/haptics';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

// Leaves the end of the previous chip in view, which shows that the row scrolls.
const SELECTED_CHIP_INSET = 140;

const ChipRowContext = createContext<RefObject<ScrollView | null> | null>(null);

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` (the default) is one of several, `checkbox` toggles, and `button` acts. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  accent?: AccentName;
  count?: number | string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  accent = 'textSecondary',
  count,
}: ChipProps) {
  const rowRef = use(ChipRowContext);
  const [offsetX, setOffsetX] = useState(0);
  useEffect(() => {
    if (isSelected && role === 'radio') rowRef?.current?.scrollTo({ x: Math.max(0, offsetX - SELECTED_CHIP_INSET) });
  }, [isSelected, offsetX, role, rowRef]);

  function handlePress() {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onLayout={(event) => setOffsetX(event.nativeEvent.layout.x)}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? 'onAccent' : accent} />}
      <AppText variant="chipLabel" color={isSelected ? 'onAccent' : 'textPrimary'}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={isSelected ? 'track' : 'textMuted'}>
          {count}
        </AppText>
      )}
    </AnimatedPressable>
  );
}

/** Chips that scroll off the right edge. It brings its own screen padding, so place it outside padded content. */
export function ChipRow({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const rowRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.row}
    >
      <ChipRowContext value={rowRef}>{children}</ChipRowContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary },
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
