import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { Entrance } from '../../components/Entrance';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { AppModal } from './AppModal';
import { confirmDiscard } from './confirmDiscard';
import { SheetBody } from './SheetBody';

const MIN_DRAG_DISTANCE = 8;
const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Asks before the user closes the sheet. */
  hasUnsavedChanges?: boolean;
  /** Scrolls. It is mounted only while the sheet is open. */
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

/** A modal bottom sheet. The backdrop, the close button, a drag of its title and Android's back button close it. */
export function Sheet({ isOpen, hasUnsavedChanges, onClose, ...panelProps }: SheetProps) {
  if (!isOpen) return null;

  function requestClose() {
    if (hasUnsavedChanges) void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
    else onClose();
  }

  return (
    <AppModal isTransparent label={panelProps.title} animationType="none" onClose={requestClose}>
      <SheetPanel {...panelProps} onClose={requestClose} />
    </AppModal>
  );
}

function SheetPanel({ title, onClose, children, header, footer }: Omit<SheetProps, 'isOpen' | 'hasUnsavedChanges'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isSuccessful) => {
      dragDistance.set(withTiming(0));
      if (isSuccessful && translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  function handleBackdropPress() {
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so that part of the padding goes behind it.
      keyboardVerticalOffset={spacing.lg - paddingBottom}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={StyleSheet.absoluteFill}
      />
      <Entrance riseDistance={64} style={styles.frame}>
        <Animated.View style={[styles.sheet, { paddingBottom }, dragStyle]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.section}>
              <View style={styles.handle} />
              <Row style={styles.titleRow}>
                <AppText role="heading" variant="title2" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {header && <View style={styles.section}>{header}</View>}
          <SheetBody>{children}</SheetBody>
          {footer && <View style={styles.section}>{footer}</View>}
        </Animated.View>
      </Entrance>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.overlay },
  frame: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  handle: {
    position: 'absolute',
    top: 7,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.screen },
  titleRow: { paddingTop: spacing.lg },
  title: { flex: 1 },
});
