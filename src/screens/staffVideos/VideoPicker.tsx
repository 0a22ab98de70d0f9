import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';

const ICON_SIZE = 52;

/** Opens the phone's library. It stays busy while the system copies the video or downloads it from iCloud. */
export function VideoPicker({ onPick }: { onPick: (asset: ImagePickerAsset) => void }) {
  const { t } = useTranslation();
  const { requestLibraryPermission, openSettings } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const { mutate: pickVideo, isPending } = useMutation({
    async mutationFn() {
      const isGranted = await requestLibraryPermission();
      setIsDenied(!isGranted);
      if (!isGranted) return;
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true });
      if (assets?.[0]) onPick(assets[0]);
    },
  });

  return (
    <>
      <AnimatedPressable
        disabled={isPending}
        aria-busy={isPending}
        onPress={() => pickVideo()}
        style={[cardStyle, styles.picker]}
      >
        {isPending ? (
          <Spinner color="accentPink" style={styles.spinner} />
        ) : (
          <IconCircle icon="videocam" accent="accentPink" size={ICON_SIZE} />
        )}
        <AppText variant="rowLabel" style={styles.title}>
          {t('staffVideos.chooseVideo')}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {t('staffVideos.limits')}
        </AppText>
      </AnimatedPressable>
      {isDenied && (
        <Notice
          tone="warning"
          title={t('media.denied.library')}
          message={t('staffVideos.deniedHint')}
          action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.screen,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  spinner: { height: ICON_SIZE },
  title: { marginTop: spacing.sm },
});
