import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSpotQuery, type SpotPin } from '../../../api/spots';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { AppText } from '../../../components/AppText';
import { cardStyle } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Row } from '../../../components/Row';
import { SpotTypeTag } from '../../../components/SpotRow';
import { radii, spacing } from '../../../constants/theme';
import { formatDistanceAway } from '../../../i18n/distance';
import { calculateDistanceMeters, type Position } from '../../../lib/geography';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { useBackButton } from '../../shared/useBackButton';

interface PinCardProps {
  pin: SpotPin;
  userPosition?: Position;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

/** Shows the pin's data at once, and loads the spot, so that Spot Detail opens without waiting. */
export function PinCard({ pin, userPosition, onHeightChange, onClose }: PinCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: spot } = useSpotQuery(pin.id);
  const isLargeText = useIsLargeText();
  useBackButton(onClose);

  const distance = userPosition && formatDistanceAway(calculateDistanceMeters(userPosition, pin));
  const facts = spot && [
    spot.roughness && t(`spots.surface.${spot.roughness}`),
    t('spots.photoCount', { count: spot.photos.length }),
  ];

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={pin.name}
      enablePanDownToClose
      enableOverDrag={false}
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>
        <View onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)} style={styles.frame}>
          <AnimatedPressable
            onPress={() => navigation.navigate('SpotDetail', { spotId: pin.id })}
            style={[cardStyle, styles.card]}
          >
            <RemoteImage image={pin.thumbnail} size="small" style={[styles.image, isLargeText && styles.smallImage]} />
            <View style={styles.texts}>
              <Row>
                <SpotTypeTag type={pin.type} />
              </Row>
              <AppText variant="title3" numberOfLines={2}>
                {pin.name}
              </AppText>
              <AppText color="textSecondary">{[pin.province, distance].filter(Boolean).join(' · ')}</AppText>
              <AppText variant="caption" color="textMuted" style={styles.facts}>
                {facts?.filter(Boolean).join(' · ')}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </AnimatedPressable>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md, borderRadius: radii.hero },
  image: { width: 97, height: 97, borderRadius: radii.thumbnail },
  smallImage: { width: 56, height: 56 },
  texts: { flex: 1, gap: 2 },
  facts: { minHeight: 16 },
});
