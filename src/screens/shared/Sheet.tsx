import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Entrance } from '../../components/Entrance';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { answerConfirmation, useOverlayStore } from '../../stores/overlays';
import { OverlayHost } from './OverlayHost';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Scrolls. It is mounted only while the sheet is open. */
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

/** A modal bottom sheet. The backdrop, the close button and Android's back button close it. */
export function Sheet({ isOpen, title, onClose, children, header, footer }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A Modal covers every screen, so it must give way when a link or a 401 opens another one.
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;

  // Android sends its back button to the Modal, not to the dialog inside it.
  function handleBackButton() {
    if (useOverlayStore.getState().confirmation) answerConfirmation(false);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleBackButton}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Entrance riseDistance={64} style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <Row style={styles.section}>
            <AppText role="heading" variant="title2" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {header && <View style={styles.section}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </Entrance>
      </KeyboardAvoidingView>
      <OverlayHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.overlay },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.screen },
  title: { flex: 1 },
});
