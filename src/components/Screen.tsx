import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';

/** The distance from the top of the screen to its header. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.sm);
}

/** The root of every screen. `isFullBleed` lets a hero image or a map extend under the status bar. */
export function Screen({ children, isFullBleed }: { children: ReactNode; isFullBleed?: boolean }) {
  const topInset = useTopInset();
  return <View style={[styles.screen, !isFullBleed && { paddingTop: topInset }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
