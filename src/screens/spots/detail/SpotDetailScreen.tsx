import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSpotQuery, type Spot } from '../../../api/spots';
import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen, useTopInset } from '../../../components/Screen';
import { CardsSkeleton } from '../../../components/Skeleton';
import { SpotTypeTag } from '../../../components/SpotRow';
import { colors, spacing } from '../../../constants/theme';
import { useStackNavigation, type ScreenProps } from '../../../lib/navigation';
import { useServices } from '../../../services/ServicesContext';
import { ClipsRail } from '../../shared/ClipsRail';
import { FavouriteButton } from '../../shared/FavouriteButton';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { QueryFallback } from '../../shared/QueryFallback';
import { SuggestedSetupCard } from '../../shared/SuggestedSetupCard';
import { useOpenDirections } from '../../shared/useOpenDirections';
import { useShareText } from '../../shared/useShareText';
import { SpotActions } from './SpotActions';
import { SpotFacts } from './SpotFacts';
import { SpotGallery, useHeroHeight } from './SpotGallery';

const HEADER_BACKDROP_HEIGHT = 58;
const MAX_HERO_TITLE_LENGTH = 24;

function SpotContent({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const isApproved = spot.status === 'approved';
  return (
    <>
      <SpotGallery photos={spot.photos}>
        <Row>
          <SpotTypeTag type={spot.type} variant="filled" />
        </Row>
        <AppText role="heading" variant={spot.name.length > MAX_HERO_TITLE_LENGTH ? 'title1' : 'heroTitle'}>
          {spot.name}
        </AppText>
        <Row gap={spacing.xs}>
          <Icon name="location-outline" size={15} color="textSecondary" />
          <AppText color="textSecondary">{spot.province}</AppText>
        </Row>
      </SpotGallery>
      <View style={styles.content}>
        <OfflineBanner style={styles.banner} />
        {!isApproved && (
          <Notice
            tone={spot.status === 'pending' ? 'warning' : 'error'}
            title={t(`spots.statuses.${spot.status}`)}
            message={spot.rejectReason ?? t('spots.detail.pendingHint')}
          />
        )}
        {spot.description ? <AppText color="textSecondary">{spot.description}</AppText> : null}
        <SpotFacts spot={spot} />
        {isApproved && <ClipsRail spotId={spot.id} />}
        {isApproved && <SuggestedSetupCard spotId={spot.id} />}
        <SpotActions spot={spot} />
      </View>
    </>
  );
}

function SpotDetail({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { MapView } = useServices();
  const shareText = useShareText();
  const openDirections = useOpenDirections();
  const topInset = useTopInset();
  const heroHeight = useHeroHeight();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [heroHeight * 0.25, heroHeight * 0.5], [0, 1], 'clamp'),
  }));
  const { id, name, province, shareUrl } = spot;
  const isApproved = spot.status === 'approved';

  return (
    <Screen isFullBleed>
      <Animated.ScrollView onScroll={handleScroll} showsVerticalScrollIndicator={false}>
        <SpotContent spot={spot} />
      </Animated.ScrollView>
      <Animated.View style={[styles.backdrop, { height: topInset + HEADER_BACKDROP_HEIGHT }, backdropStyle]} />
      <Header isOverlay>
        {isApproved && <FavouriteButton kind="spot" id={id} variant="overlay" />}
        {isApproved && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            variant="overlay"
            onPress={() => shareText(t('spots.detail.shareMessage', { name, province, url: shareUrl }))}
          />
        )}
      </Header>
      <ActionBar isRow>
        {isApproved && MapView && (
          <IconButton
            icon="map-outline"
            label={t('spots.detail.showOnMap')}
            variant="raised"
            onPress={() => navigation.navigate('Tabs', { screen: 'Spots', params: { spotId: id } }, { pop: true })}
            style={styles.mapButton}
          />
        )}
        <Button
          label={t('spots.detail.directions')}
          icon="navigate"
          onPress={() => openDirections(spot)}
          style={styles.directions}
        />
      </ActionBar>
    </Screen>
  );
}

export function SpotDetailScreen({ route }: ScreenProps<'SpotDetail'>) {
  const query = useSpotQuery(route.params.spotId);
  if (query.data) return <SpotDetail spot={query.data} />;
  return (
    <Screen>
      <Header />
      <QueryFallback query={query} skeleton={<CardsSkeleton heights={[300, 60, 60, 130]} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.screen, paddingTop: 14 },
  banner: { marginHorizontal: 0, marginVertical: 0 },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  mapButton: { width: 52, height: 52 },
  directions: { flex: 1 },
});
