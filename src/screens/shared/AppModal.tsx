import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { answerConfirmation, useOverlayStore } from '../../stores/overlays';
import { OverlayHost } from './OverlayHost';

interface AppModalProps {
  label: string;
  animationType: 'none' | 'fade' | 'slide';
  /** Leaves the screen beneath in view. */
  isTransparent?: boolean;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted, except while a link or a 401 has opened another screen, which it would cover. */
export function AppModal({ label, animationType, isTransparent = false, onClose, children }: AppModalProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);

  if (!isFocused) return null;

  // Android sends its back button to the Modal, not to the dialog inside it.
  function handleCloseRequest() {
    if (useOverlayStore.getState().confirmation) answerConfirmation(false);
    else onClose();
  }

  return (
    <Modal
      transparent={isTransparent}
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced && animationType === 'slide' ? 'fade' : animationType}
      aria-label={label}
      onRequestClose={handleCloseRequest}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={handleCloseRequest} style={styles.root}>
        <OverlayHost>{children}</OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
