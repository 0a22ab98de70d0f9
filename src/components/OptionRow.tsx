import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { triggerHaptic } from '../lib/haptics';
import { AnimatedPressable } from './AnimatedPressable';
import { cardStyle } from './Card';
import { RowContent, rowStyle, type RowContentProps } from './ListRow';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return <View style={[styles.mark, isSelected && styles.selectedMark]} />;
}

interface OptionCardProps {
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

/** One choice of several, as a card with any content and a radio mark. */
export function OptionCard({ isSelected, onPress, isDisabled, children }: OptionCardProps) {
  function handlePress() {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <AnimatedPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[cardStyle, rowStyle, styles.card, isSelected && styles.selectedCard]}
    >
      {children}
      {!isDisabled && <RadioMark isSelected={isSelected} />}
    </AnimatedPressable>
  );
}

export function OptionRow({
  isSelected,
  onPress,
  isDisabled,
  ...contentProps
}: Omit<OptionCardProps, 'children'> & RowContentProps) {
  return (
    <OptionCard isSelected={isSelected} onPress={onPress} isDisabled={isDisabled}>
      <RowContent {...contentProps} />
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 68, paddingHorizontal: 14, borderWidth: 1.5 },
  selectedCard: { borderColor: colors.textPrimary, backgroundColor: colors.surfaceRaised },
  mark: { width: 22, height: 22, borderRadius: radii.full, borderWidth: 1.5, borderColor: colors.borderStrong },
  selectedMark: { borderWidth: 7, borderColor: colors.textPrimary, backgroundColor: colors.onAccent },
});
