import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { RemoteImage } from '../../../components/RemoteImage';
import { Tag } from '../../../components/Tag';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import type { PhotoUpload } from './usePhotoUploads';

export const photoTileStyle = { width: '31.5%', aspectRatio: 1, borderRadius: radii.thumbnail } as const;

interface PhotoTileProps {
  upload: PhotoUpload;
  /** From 1. */
  number: number;
  isCover: boolean;
  onRemove: () => void;
  onMoveEarlier?: () => void;
}

function CornerButton(props: { icon: 'close' | 'arrow-back'; label: string; onPress: () => void }) {
  return (
    <AnimatedPressable
      aria-label={props.label}
      onPress={props.onPress}
      style={[styles.cornerButton, props.icon === 'close' ? styles.topRight : styles.bottomLeft]}
    >
      <View style={styles.cornerCircle}>
        <Icon name={props.icon} size={16} />
      </View>
    </AnimatedPressable>
  );
}

export function PhotoTile({ upload, number, isCover, onRemove, onMoveEarlier }: PhotoTileProps) {
  const { t } = useTranslation();
  const { photo, progress, error, retryUpload } = upload;
  const label = t('media.photoNumber', { number });

  return (
    <View style={[photoTileStyle, styles.tile]}>
      {photo.image && <RemoteImage image={photo.image} size="medium" label={label} style={StyleSheet.absoluteFill} />}
      {/* The local file stays on top, so that the tile does not blur while the uploaded copy downloads. */}
      {photo.localUri ? (
        <Image source={photo.localUri} accessibilityLabel={photo.image ? '' : label} style={StyleSheet.absoluteFill} />
      ) : null}
      {!photo.image && error && (
        <AnimatedPressable
          aria-label={t('media.retryUpload', { number })}
          onPress={retryUpload}
          style={[styles.scrim, styles.retry]}
        >
          <Icon name="refresh" color="accentCoral" />
          <AppText variant="tabLabel" align="center" numberOfLines={2}>
            {t('common.retry')}
          </AppText>
        </AnimatedPressable>
      )}
      {!photo.image && !error && (
        <View style={styles.scrim}>
          <ProgressBar progress={progress} label={t('media.uploading', { number })} />
        </View>
      )}
      {photo.image && isCover && <Tag label={t('media.cover')} variant="overlay" style={styles.coverTag} />}
      {photo.image && onMoveEarlier && (
        <CornerButton icon="arrow-back" label={t('media.moveEarlier', { number })} onPress={onMoveEarlier} />
      )}
      <CornerButton icon="close" label={t('media.removePhoto', { number })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.skeleton },
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.sm, backgroundColor: colors.overlay },
  retry: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
  coverTag: { position: 'absolute', left: 6, bottom: 6 },
  cornerButton: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topRight: { top: -2, right: -2 },
  bottomLeft: { bottom: -2, left: -2 },
  cornerCircle: { padding: 5, borderRadius: radii.full, backgroundColor: colors.overlay },
});
