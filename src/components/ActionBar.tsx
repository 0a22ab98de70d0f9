import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';

interface ActionBarProps {
  children: ReactNode;
  /** Lays the children out side by side; give the main button `flex: 1`. */
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bar at the bottom of a stack screen that holds its main action. It stays above the keyboard. */
export function ActionBar({ children, isRow, style }: ActionBarProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.bar, isRow && styles.row, { paddingBottom }, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
