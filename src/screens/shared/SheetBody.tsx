import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';

// Leaves room for the error or hint below a field.
const FOCUSED_FIELD_MARGIN = 28;

/** The scrolling content of a Sheet. The keyboard shortens it, and iOS does not then scroll to the focused field. */
export function SheetBody({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField({ nativeEvent }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    // The callback does not run for a field outside the content, such as the search field in a sheet's header.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FOCUSED_FIELD_MARGIN - viewportHeight);
      scrollRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedField}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
