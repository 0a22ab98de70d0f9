import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { useRefreshControl } from './useRefreshControl';

// Keeps the focused field and its error text above an ActionBar that rides on the keyboard.
const FOCUSED_FIELD_OFFSET = 140;

/** The padding that keeps the end of scrolling content clear of the home indicator. A tab bar already covers it. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return spacing.screen + (use(BottomTabBarHeightContext) === undefined ? bottom : 0);
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling content, with the screen padding, a 16 pt gap between children, and keyboard avoidance. */
export function ScrollBody({ children, onRefresh, contentStyle, ref }: ScrollBodyProps) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
