import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVideosQuery } from '../../api/videos';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useStackNavigation } from '../../lib/navigation';
import { CompactVideoCard } from '../shared/CompactVideoCard';
import { useShowTag } from './useShowTag';

const MAX_VIDEO_COUNT = 6;

/** The videos that follow the current one in the list, wrapping around, so that tapping the first walks through all. */
export function MoreVideos({ currentVideoId }: { currentVideoId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showTag = useShowTag();
  const allVideos = useVideosQuery().data?.pages.flatMap((page) => page.items) ?? [];
  const nextIndex = allVideos.findIndex((video) => video.id === currentVideoId) + 1;
  const videos = [...allVideos.slice(nextIndex), ...allVideos.slice(0, nextIndex)]
    .filter((video) => video.id !== currentVideoId)
    .slice(0, MAX_VIDEO_COUNT);
  if (videos.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('videos.moreVideos')} action={{ label: t('common.seeAll'), onPress: showTag }} />
      <View style={styles.list}>
        {videos.map((video) => (
          <CompactVideoCard key={video.id} video={video} onPress={() => navigation.setParams({ videoId: video.id })} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
