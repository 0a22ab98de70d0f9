import { StyleSheet, View } from 'react-native';
import { useVideoQuery, type VideoSummary } from '../../api/videos';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../i18n/dates';
import { hasErrorCode } from '../../lib/ApiError';
import { formatDuration } from '../../lib/duration';
import type { ScreenProps } from '../../lib/navigation';
import { QueryFallback } from '../shared/QueryFallback';
import { MoreVideos } from './MoreVideos';
import { useShowTag } from './useShowTag';
import { VideoActions } from './VideoActions';
import { VideoLinks } from './VideoLinks';
import { VideoSurface } from './VideoSurface';

function VideoHeading({ video }: { video: VideoSummary }) {
  const showTag = useShowTag();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title2">
        {video.title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatDuration(video.durationMs)} · {formatRelativeTime(video.createdAt)}
      </AppText>
      {video.tags.length > 0 && (
        <ChipRow style={styles.tags}>
          {video.tags.map((tag) => (
            <Chip key={tag} role="button" label={`#${tag}`} onPress={() => showTag(tag)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function PlayerSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton radius={0} style={styles.surfaceSkeleton} />
      <Skeleton width="65%" height={22} />
      <Skeleton width="35%" height={12} />
      <Skeleton height={150} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>) {
  const query = useVideoQuery(route.params.videoId);
  // A cached copy outlives the unpublishing of its video.
  const video = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  return (
    <Screen>
      <Header>{video && <VideoActions video={video} variant="surface" />}</Header>
      {video ? (
        <View key={video.id} style={styles.content}>
          <VideoSurface video={video} />
          <ScrollBody contentStyle={styles.body}>
            <VideoHeading video={video} />
            {query.error && <RetryNotice error={query.error} onRetry={() => void query.refetch()} />}
            <VideoLinks video={video} />
            <MoreVideos currentVideoId={video.id} />
          </ScrollBody>
        </View>
      ) : (
        <QueryFallback query={query} skeleton={<PlayerSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  body: { paddingTop: spacing.lg, gap: spacing.sm },
  heading: { gap: spacing.xs },
  tags: { marginTop: spacing.xs, marginHorizontal: -spacing.screen },
  skeleton: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  surfaceSkeleton: { aspectRatio: 16 / 9, marginHorizontal: -spacing.screen },
});
