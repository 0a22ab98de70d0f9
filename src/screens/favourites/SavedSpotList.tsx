import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFavouriteSpotsQuery } from '../../api/favourites';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SpotTypeTag } from '../../components/SpotRow';
import { FavouriteButton } from '../shared/FavouriteButton';
import { PagedList } from '../shared/PagedList';
import { SavedItemCard } from './SavedItemCard';

export function SavedSpotList() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PagedList
      query={useFavouriteSpotsQuery()}
      renderItem={({ item: spot }) => (
        <SavedItemCard
          image={spot.coverImage}
          caption={spot.province}
          title={spot.name}
          action={<FavouriteButton kind="spot" id={spot.id} variant="plain" />}
          onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
        >
          <SpotTypeTag type={spot.type} />
        </SavedItemCard>
      )}
      emptyState={
        <EmptyState
          illustration="emptySpots"
          title={t('favourites.noSpotsTitle')}
          message={t('favourites.noSpotsBody')}
        >
          <Button
            label={t('favourites.openMap')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Spots' }, { pop: true })}
          />
        </EmptyState>
      }
    />
  );
}
