import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Schemas } from '../api/client';
import { colors, radii, spacing } from '../constants/theme';
import { formatInches } from '../lib/dimensions';
import { BoardSideView, DeckOutline } from './BoardDrawings';
import { RemoteImage } from './RemoteImage';
import { Row } from './Row';
import { Tag } from './Tag';

type BoardPart = Schemas['BoardPart'];

interface BoardPreviewProps {
  /** In assembly order, which is also the order of the layers. */
  parts: BoardPart[];
  hasRisers?: boolean;
  /** Collapses the side view. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const BACKDROP = [colors.builderBackdropStart, colors.builderBackdropEnd] as const;

/** The board from below, stacked from its parts' underside layers. A part without a layer appears as its photo. */
export function BoardPreview({ parts, hasRisers = false, isCompact = false, style }: BoardPreviewProps) {
  const { t } = useTranslation();
  const [deck, trucks, wheels] = ['deck', 'trucks', 'wheels'].map((slot) => parts.find((part) => part.slot === slot));
  const visibleParts = [deck, trucks, wheels].filter((part) => part !== undefined);
  const photoParts = visibleParts.filter((part) => !part.undersideImage);
  const hasOnlyPhotos = deck !== undefined && !deck.undersideImage;

  const deckWidthMils = deck?.dimensions.deckWidthMils;
  const axleWidthMils = trucks?.dimensions.axleWidthMils;
  const wheelDiameterMm = wheels?.dimensions.wheelDiameterMm;
  const sizeLabels = [
    deckWidthMils && t('builder.sizes.deck', { size: formatInches(deckWidthMils) }),
    axleWidthMils && t('builder.sizes.trucks', { size: formatInches(axleWidthMils) }),
    wheelDiameterMm && t('builder.sizes.wheels', { size: wheelDiameterMm }),
  ].filter((label) => typeof label === 'string');
  if (parts.length === 0) sizeLabels.push(t('builder.emptyPreview'));

  return (
    <View
      accessible
      role="img"
      aria-label={[t('builder.preview'), ...sizeLabels].join(', ')}
      style={[styles.frame, style]}
    >
      <LinearGradient
        colors={BACKDROP}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {hasOnlyPhotos ? <PartPhotos parts={visibleParts} size={92} /> : <UndersideLayers parts={visibleParts} />}
      {!hasOnlyPhotos && photoParts.length > 0 && <PartPhotos parts={photoParts} size={isCompact ? 44 : 72} />}
      {photoParts.length === 0 && (
        <BoardSideView
          isCollapsed={isCompact}
          hasDeck={Boolean(deck)}
          hasTrucks={Boolean(trucks)}
          hasWheels={Boolean(wheels)}
          hasRisers={hasRisers}
          wheelDiameterMm={wheelDiameterMm ?? undefined}
        />
      )}
      <Row gap={6} style={styles.sizes}>
        {sizeLabels.map((label) => (
          <Tag key={label} label={label} variant="overlay" />
        ))}
      </Row>
    </View>
  );
}

function UndersideLayers({ parts }: { parts: BoardPart[] }) {
  return (
    <View style={styles.underside}>
      {parts[0]?.slot !== 'deck' && <DeckOutline />}
      {parts.map(
        ({ slot, undersideImage }) =>
          undersideImage && (
            <RemoteImage
              key={slot}
              image={{ url: undersideImage.url }}
              size="large"
              contentFit="contain"
              style={styles.layer}
            />
          ),
      )}
    </View>
  );
}

function PartPhotos({ parts, size }: { parts: BoardPart[]; size: number }) {
  return (
    <Row gap={spacing.sm} style={styles.photos}>
      {parts.map(({ slot, image }) => (
        <RemoteImage key={slot} image={image} size="medium" style={[styles.photo, { width: size }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, padding: spacing.md, overflow: 'hidden', borderRadius: radii.hero },
  underside: { aspectRatio: 1200 / 384, justifyContent: 'center' },
  // A square keeps its size when rotated, so the upright 384 × 1200 layer inside it ends up filling `underside`.
  layer: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    backgroundColor: 'transparent',
    transform: [{ rotate: '-90deg' }],
  },
  photos: { justifyContent: 'center', paddingVertical: spacing.sm },
  photo: { flexShrink: 1, aspectRatio: 1, borderRadius: radii.thumbnail },
  sizes: { minHeight: 24, flexWrap: 'wrap', justifyContent: 'center' },
});
