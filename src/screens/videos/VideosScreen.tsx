import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVideosQuery, type VideoSummary } from '../../api/videos';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../lib/navigation';
import { HeaderActions } from '../shared/HeaderActions';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { useShowTag } from './useShowTag';
import { VideoCard, VideoCardsSkeleton } from './VideoCard';

const renderVideo = ({ item }: { item: VideoSummary }) => <VideoCard video={item} />;

export function VideosScreen({ route }: TabScreenProps<'Videos'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showTag = useShowTag();
  const tag = route.params?.tag;
  const query = useVideosQuery({ tag });

  const emptyState = tag ? (
    <EmptyState illustration="emptySearch" title={t('videos.emptyTagTitle')}>
      <Button label={t('videos.showAll')} onPress={() => showTag()} />
    </EmptyState>
  ) : (
    <EmptyState illustration="emptySpots" title={t('videos.emptyTitle')} message={t('videos.emptyBody')}>
      <Button label={t('videos.exploreSpots')} onPress={() => navigation.navigate('Tabs', { screen: 'Spots' })} />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader title={t('videos.title')}>
        <HeaderActions />
      </TabHeader>
      {tag ? (
        <ChipRow>
          <Chip label={t('common.all')} onPress={() => showTag()} />
          <Chip label={`#${tag}`} isSelected onPress={() => showTag()} />
        </ChipRow>
      ) : null}
      {query.data && <OfflineBanner message={t('videos.offlineHint')} />}
      <PagedList
        key={tag}
        query={query}
        renderItem={renderVideo}
        ItemSeparatorComponent={null}
        skeleton={<VideoCardsSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
