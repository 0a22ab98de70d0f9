import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from './OverlayHost';

interface FullScreenModalProps {
  label: string;
  animationType: 'fade' | 'slide';
  /** Called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted, except while a link or a 401 has opened another screen, which it would cover. */
export function FullScreenModal({ label, animationType, onClose, children }: FullScreenModalProps) {
  if (!useIsFocused()) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
      <OverlayHost />
    </Modal>
  );
}
