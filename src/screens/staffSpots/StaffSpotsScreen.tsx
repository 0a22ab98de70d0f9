import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpotCountsQuery } from '../../api/staffSpots';
import { Chip, ChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useStackNavigation, type ScreenProps } from '../../lib/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { RejectSheet, type RejectionTarget } from './RejectSheet';
import { ReportList } from './ReportList';
import { StaffSpotList } from './StaffSpotList';

const FILTERS = ['pending', 'reports', 'approved', 'rejected'] as const;

export function StaffSpotsScreen({ route }: ScreenProps<'StaffSpots'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: counts } = useSpotCountsQuery();
  const [rejectionTarget, setRejectionTarget] = useState<RejectionTarget | null>(null);
  const selectedFilter = FILTERS.find((filter) => filter === route.params?.filter) ?? 'pending';
  const countByFilter = {
    pending: counts?.pendingCount,
    reports: counts?.reportCount,
    approved: undefined,
    rejected: undefined,
  };

  return (
    <Screen>
      <Header title={t('staffSpots.title')}>
        <IconButton icon="add" label={t('spots.addSpot')} onPress={() => navigation.navigate('StaffAddSpot')} />
      </Header>
      <OfflineBanner />
      <ChipRow>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`staffSpots.filters.${filter}`)}
            count={countByFilter[filter]}
            isSelected={filter === selectedFilter}
            onPress={() => navigation.setParams({ filter })}
          />
        ))}
      </ChipRow>
      {selectedFilter === 'reports' ? (
        <ReportList onReject={setRejectionTarget} />
      ) : (
        <StaffSpotList key={selectedFilter} status={selectedFilter} onReject={setRejectionTarget} />
      )}
      {rejectionTarget && <RejectSheet target={rejectionTarget} onClose={() => setRejectionTarget(null)} />}
    </Screen>
  );
}
