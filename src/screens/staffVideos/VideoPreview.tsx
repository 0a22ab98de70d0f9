import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRetryVideoMutation, type StaffVideo } from '../../api/staffVideos';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { Notice } from '../../components/Notice';
import { RemoteImage } from '../../components/RemoteImage';
import { VideoPoster } from '../../components/VideoPoster';
import { radii } from '../../constants/theme';

/** The poster of a processed video, or the state of its processing. */
export function VideoPreview({ video }: { video: StaffVideo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryMutation = useRetryVideoMutation(video.id);

  if (video.status === 'processing' || retryMutation.isPending) {
    return (
      <Notice
        tone="info"
        icon="hourglass-outline"
        title={t('staffVideos.states.processing')}
        message={t('staffVideos.processingHint')}
      />
    );
  }
  if (video.status === 'failed') {
    const action = { label: t('common.retry'), onPress: () => retryMutation.mutate() };
    return (
      <Notice
        tone="error"
        title={t('staffVideos.states.failed')}
        message={t('staffVideos.failedHint')}
        action={action}
      />
    );
  }
  if (!video.published) return <RemoteImage image={video.poster} size="large" style={styles.poster} />;

  return (
    <AnimatedPressable
      aria-label={t('videos.play', { title: video.title })}
      onPress={() => navigation.navigate('VideoPlayer', { videoId: video.id })}
    >
      <VideoPoster poster={video.poster} size="large" style={styles.poster} />
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: 16 / 9, borderRadius: radii.card },
});
