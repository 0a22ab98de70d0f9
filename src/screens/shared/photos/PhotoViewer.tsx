import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import type { ImageReference } from '../../../components/RemoteImage';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useBottomPadding } from '../../../components/ScrollBody';
import { ZoomableImage } from '../../../components/ZoomableImage';
import { colors, radii, spacing } from '../../../constants/theme';
import { AppModal } from '../AppModal';

interface PhotoViewerProps {
  images: ImageReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos with zoom. Open for as long as it is mounted. */
export function PhotoViewer({ images, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const bottom = useBottomPadding();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const label = t('media.photoNumber', { number: index + 1 });
  const stepIndex = (step: number) => setIndex((index + step + images.length) % images.length);

  return (
    <AppModal label={label} animationType="fade" onClose={onClose}>
      <Screen isFullBleed>
        {image && <ZoomableImage key={index} image={image} label={label} onSwipe={stepIndex} />}
        <Header isOverlay onBack={onClose} />
        {images.length > 1 && (
          <Row style={[styles.pager, { bottom }]}>
            <IconButton
              icon="arrow-back"
              variant="plain"
              label={t('media.previousPhoto')}
              onPress={() => stepIndex(-1)}
            />
            <AppText variant="label">{`${index + 1} / ${images.length}`}</AppText>
            <IconButton
              icon="arrow-forward"
              variant="plain"
              label={t('media.nextPhoto')}
              onPress={() => stepIndex(1)}
            />
          </Row>
        )}
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
