import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isProcessing, useStaffVideosQuery } from '../../api/staffVideos';
import { invalidateVideos } from '../../api/videos';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { StaffVideoRow } from './StaffVideoRow';

export function StaffVideosScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStaffVideosQuery();
  const openNewVideo = () => navigation.navigate('StaffNewVideo');

  // The public lists gain a video when its processing ends.
  const processingCount = query.data?.pages.flatMap((page) => page.items).filter(isProcessing).length ?? 0;
  useEffect(() => (processingCount > 0 ? () => invalidateVideos() : undefined), [processingCount]);

  return (
    <Screen>
      <Header title={t('videos.title')}>
        <IconButton icon="add" label={t('staffVideos.newTitle')} onPress={openNewVideo} />
      </Header>
      {query.data && <OfflineBanner />}
      <PagedList
        query={query}
        renderItem={({ item }) => <StaffVideoRow video={item} />}
        emptyState={
          <EmptyState illustration="emptySpots" title={t('videos.emptyTitle')} message={t('staffVideos.emptyBody')}>
            <Button icon="add" label={t('staffVideos.addFirst')} onPress={openNewVideo} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
