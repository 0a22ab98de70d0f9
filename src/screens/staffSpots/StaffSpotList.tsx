import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReviewSpotMutation, useStaffSpotsQuery, type StaffSpot } from '../../api/staffSpots';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { CardsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { showToast } from '../../stores/overlays';
import { PagedList } from '../shared/PagedList';
import { PublishedSpotCard } from './PublishedSpotCard';
import type { RejectionTarget } from './RejectSheet';
import { ReviewCard } from './ReviewCard';

export function StaffSpotList({
  status,
  onReject,
}: {
  status: StaffSpot['status'];
  onReject: (target: RejectionTarget) => void;
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useStaffSpotsQuery(status, useDebouncedValue(searchText.trim()));
  const { mutate: reviewSpot, isPending, variables } = useReviewSpotMutation();
  const isQueue = status === 'pending';

  function approveSpot({ id, name, revision }: StaffSpot) {
    const onSuccess = () => showToast(t('staffSpots.approved', { name }));
    reviewSpot({ id, review: { status: 'approved', revision } }, { onSuccess });
  }

  function renderSpot(spot: StaffSpot) {
    const rejectSpot = () => onReject({ id: spot.id, name: spot.name, isPublished: spot.status === 'approved' });
    if (spot.status === 'approved') return <PublishedSpotCard spot={spot} onUnpublish={rejectSpot} />;
    const isApproving = isPending && variables.id === spot.id;
    // The list recycles cards; the key keeps an open photo or map from switching to another spot.
    return (
      <ReviewCard
        key={spot.id}
        spot={spot}
        isApproving={isApproving}
        onApprove={() => approveSpot(spot)}
        onReject={rejectSpot}
      />
    );
  }

  return (
    <>
      {!isQueue && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('spots.searchPlaceholder')}
          style={styles.search}
        />
      )}
      <PagedList
        query={query}
        skeleton={<CardsSkeleton heights={status === 'approved' ? [156, 156, 156] : [380, 380]} />}
        renderItem={({ item }) => renderSpot(item)}
        emptyState={
          <EmptyState
            illustration={isQueue ? 'emptySpots' : 'emptySearch'}
            title={t(isQueue ? 'staffSpots.emptyQueueTitle' : 'spots.map.noMatchTitle')}
            message={isQueue ? t('staffSpots.emptyQueueBody') : undefined}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
});
