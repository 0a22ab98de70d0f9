import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { AppText } from '../../../components/AppText';
import { FieldFrame, type FieldProps } from '../../../components/FieldFrame';
import { Icon, type IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { colors, radii, spacing } from '../../../constants/theme';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { PhotoItem, UploadedImage } from '../../../lib/photoItems';
import type { PickedPhoto } from '../../../services/MapServices';
import { useServices } from '../../../services/ServicesContext';
import { showErrorToast } from '../../../stores/overlays';
import { CameraModal } from './CameraModal';
import { PhotoTile, photoTileStyle } from './PhotoTile';
import { usePhotoUploads } from './usePhotoUploads';

interface PhotoListFieldProps extends FieldProps {
  photos: PhotoItem[];
  onChange: (photos: PhotoItem[]) => void;
  maxCount: number;
}

function SourceButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <AnimatedPressable onPress={onPress} style={styles.sourceButton}>
      <Icon name={icon} size={22} color="textSecondary" />
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </AnimatedPressable>
  );
}

function swapWithPrevious(photos: PhotoItem[], index: number): PhotoItem[] {
  return [...photos.slice(0, index - 1), ...photos.slice(index - 1, index + 1).reverse(), ...photos.slice(index + 1)];
}

/** Picks or takes photos, resizes them and uploads each on its own. Submit only when `arePhotosUploaded`. */
export function PhotoListField({ photos, onChange, maxCount, ...fieldProps }: PhotoListFieldProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isResizing, setIsResizing] = useState(false);
  const [deniedSource, setDeniedSource] = useState<'camera' | 'library' | null>(null);

  // Two uploads can finish before the parent renders again; each change builds on the previous one.
  const latestPhotosRef = useRef(photos);
  useEffect(() => {
    latestPhotosRef.current = photos;
  }, [photos]);
  function updatePhotos(update: (current: PhotoItem[]) => PhotoItem[]) {
    latestPhotosRef.current = update(latestPhotosRef.current);
    onChange(latestPhotosRef.current);
  }

  async function addPhotos(pickedPhotos: PickedPhoto[]) {
    setIsCameraOpen(false);
    setIsResizing(true);
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const { uri, format } of pickedPhotos.slice(0, maxCount - photos.length)) {
      try {
        const localUri = await services.resizePhoto(uri, format);
        updatePhotos((current) => [...current, { key: randomUUID(), localUri }]);
      } catch {
        showErrorToast(t('errors.image_unreadable'));
      }
    }
    setIsResizing(false);
  }

  async function openSource(source: 'camera' | 'library') {
    Keyboard.dismiss();
    const isGranted = await (source === 'camera'
      ? services.requestCameraPermission()
      : services.requestLibraryPermission());
    setDeniedSource(isGranted ? null : source);
    if (!isGranted) return;
    if (source === 'camera') setIsCameraOpen(true);
    else await addPhotos(await services.pickLibraryPhotos(maxCount - photos.length));
  }

  const setImage = (key: string, image: UploadedImage) =>
    updatePhotos((current) => current.map((photo) => (photo.key === key ? { ...photo, image } : photo)));

  const uploads = usePhotoUploads(photos, setImage);
  const uploadError = uploads.find((upload) => upload.error)?.error;

  return (
    <FieldFrame
      {...fieldProps}
      error={uploadError ? getErrorMessage(uploadError) : fieldProps.error}
      counter={maxCount > 1 ? `${photos.length} / ${maxCount}` : undefined}
    >
      <View role="group" aria-label={fieldProps.label} style={styles.grid}>
        {uploads.map((upload, index) => (
          <PhotoTile
            key={upload.photo.key}
            upload={upload}
            number={index + 1}
            isCover={index === 0 && photos.length > 1}
            onRemove={() => updatePhotos((current) => current.filter(({ key }) => key !== upload.photo.key))}
            onMoveEarlier={index > 0 ? () => updatePhotos((current) => swapWithPrevious(current, index)) : undefined}
          />
        ))}
        {isResizing && <Spinner style={[photoTileStyle, styles.placeholderTile]} />}
        {!isResizing && photos.length < maxCount && (
          <Row gap={spacing.sm} style={[styles.sources, photos.length === 0 && styles.tallSources]}>
            <SourceButton
              icon="images-outline"
              label={t('media.library')}
              onPress={() => void openSource('library').catch(showErrorToast)}
            />
            <SourceButton
              icon="camera-outline"
              label={t('media.camera')}
              onPress={() => void openSource('camera').catch(showErrorToast)}
            />
          </Row>
        )}
      </View>
      {deniedSource && (
        <Notice
          tone="warning"
          title={t(`media.denied.${deniedSource}`)}
          message={t('media.deniedHint')}
          action={{ label: t('common.openSettings'), onPress: () => void services.openSettings() }}
        />
      )}
      {isCameraOpen && (
        <CameraModal
          onCapture={(uri) => void addPhotos([{ uri, format: 'jpeg' }])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  placeholderTile: { backgroundColor: colors.skeleton },
  sources: { width: '100%', minHeight: 52, alignItems: 'stretch' },
  tallSources: { minHeight: 88 },
  sourceButton: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
