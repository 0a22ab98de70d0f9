import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VideoSummary } from '../../api/videos';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { VideoPoster } from '../../components/VideoPoster';
import { radii, spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../i18n/dates';
import { formatDuration } from '../../lib/duration';
import { useShowTag } from './useShowTag';
import { VideoActions } from './VideoActions';

const MAX_TAG_PAIR_LENGTH = 18;

/** The first two tags, or only the first when both would be cut short. */
function selectShownTags(tags: string[]): string[] {
  const firstTwoTags = tags.slice(0, 2);
  return firstTwoTags.join('').length <= MAX_TAG_PAIR_LENGTH ? firstTwoTags : tags.slice(0, 1);
}

/** Includes the gap to the next card, which enlarges the touch targets of the tags. */
export const VideoCard = memo(function VideoCard({ video }: { video: VideoSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showTag = useShowTag();
  const openPlayer = () => navigation.navigate('VideoPlayer', { videoId: video.id });
  const duration = formatDuration(video.durationMs);
  const tags = selectShownTags(video.tags);

  return (
    <View>
      <AnimatedPressable aria-label={`${t('videos.play', { title: video.title })}, ${duration}`} onPress={openPlayer}>
        <VideoPoster poster={video.poster} size="large" style={styles.poster}>
          <Tag variant="overlay" label={duration} style={styles.duration} />
        </VideoPoster>
      </AnimatedPressable>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <AppText variant="title3" numberOfLines={2} onPress={openPlayer}>
            {video.title}
          </AppText>
          <Row gap={spacing.xs}>
            {tags.map((tag) => (
              <AnimatedPressable
                key={tag}
                aria-label={t('videos.filterByTag', { tag })}
                onPress={() => showTag(tag)}
                style={[styles.caption, styles.tag]}
              >
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                  #{tag}
                </AppText>
              </AnimatedPressable>
            ))}
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              {tags.length > 0 && '· '}
              {formatRelativeTime(video.createdAt)}
            </AppText>
          </Row>
        </View>
        <View style={styles.actions}>
          <VideoActions video={video} variant="plain" />
        </View>
      </View>
    </View>
  );
});

export function VideoCardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeleton}>
          <Skeleton radius={radii.card} style={styles.poster} />
          <Skeleton width="55%" height={16} style={styles.titleSkeleton} />
          <Skeleton width="40%" height={10} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: 16 / 9, borderRadius: radii.card },
  duration: { position: 'absolute', top: spacing.md, right: spacing.md },
  footer: { flexDirection: 'row' },
  texts: { flex: 1, paddingTop: 10 },
  caption: { paddingBottom: spacing.xl, flexShrink: 0 },
  tag: { flexShrink: 1 },
  actions: { marginTop: spacing.sm, marginRight: -spacing.md },
  skeletons: { flex: 1, gap: spacing.xl, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  skeleton: { gap: spacing.sm },
  titleSkeleton: { marginTop: 6 },
});
