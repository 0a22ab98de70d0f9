import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useBottomPadding } from '../../../components/ScrollBody';
import { colors, radii, spacing } from '../../../constants/theme';
import type { ViewfinderHandle } from '../../../services/MapServices';
import { useServices } from '../../../services/ServicesContext';
import { AppModal } from '../AppModal';

/** Open for as long as it is mounted. */
export function CameraModal({ onCapture, onClose }: { onCapture: (uri: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices();
  const paddingBottom = useBottomPadding();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [canCapture, setCanCapture] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function capturePhoto() {
    setCanCapture(false);
    setHasFailed(false);
    viewfinderRef.current?.takePhoto().then(onCapture, () => {
      setHasFailed(true);
      setCanCapture(true);
    });
  }

  return (
    <AppModal label={t('media.camera')} animationType="slide" onClose={onClose}>
      <Screen>
        <Header title={t('media.camera')} onBack={onClose} />
        <View style={styles.frame}>
          <View style={styles.viewfinder}>
            <Viewfinder ref={viewfinderRef} onReady={() => setCanCapture(true)} onError={() => setHasFailed(true)} />
            {hasFailed && <Notice tone="error" title={t('media.cameraFailed')} style={styles.notice} />}
          </View>
        </View>
        <View style={[styles.controls, { paddingBottom }]}>
          <AnimatedPressable
            aria-label={t('media.takePhoto')}
            disabled={!canCapture}
            onPress={capturePhoto}
            style={styles.shutter}
          >
            <View style={[styles.shutterCore, !canCapture && styles.disabledCore]} />
          </AnimatedPressable>
        </View>
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', marginTop: spacing.sm },
  // The sensor's shape. iOS crops the photo to the viewfinder, and Android keeps what the viewfinder cuts off.
  viewfinder: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  notice: { margin: spacing.screen },
  controls: { alignItems: 'center', paddingTop: spacing.screen },
  shutter: { padding: 4, borderRadius: radii.full, borderWidth: 4, borderColor: colors.textPrimary },
  shutterCore: { width: 58, height: 58, borderRadius: radii.full, backgroundColor: colors.textPrimary },
  disabledCore: { backgroundColor: colors.borderStrong },
});
