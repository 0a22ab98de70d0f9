import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVideosQuery } from '../../api/videos';
import { RetryNotice } from '../../components/RetryNotice';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { hasErrorCode } from '../../lib/ApiError';
import { VideoRail } from './VideoRail';

/** The titled section of a spot's or a product's clips, for content with the screen padding. Empty without clips. */
export function ClipsRail(filter: { spotId: string } | { productId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useVideosQuery(filter);
  const videos = data?.pages.flatMap((page) => page.items) ?? [];
  // While offline, the screen's own banner already explains the missing section.
  const hasFailed = !data && error !== null && !hasErrorCode(error, 'offline');
  if (videos.length === 0 && !hasFailed) return null;

  const loadNextPage = () => void fetchNextPage({ cancelRefetch: false });
  return (
    <View>
      <SectionHeader title={t('spotId' in filter ? 'videos.spotClips' : 'videos.productClips')} />
      {hasFailed ? (
        <RetryNotice error={error} onRetry={() => void refetch()} />
      ) : (
        <VideoRail videos={videos} onEndReached={hasNextPage ? loadNextPage : undefined} style={styles.rail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -spacing.screen },
});
