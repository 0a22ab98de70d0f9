import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { setVideoLike, useVideoLike } from '../../api/videoLikes';
import type { VideoSummary } from '../../api/videos';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { triggerHaptic } from '../../lib/haptics';
import { formatInteger } from '../../lib/money';
import { showErrorToast } from '../../stores/overlays';
import { useRequireSignIn } from '../shared/useRequireSignIn';
import { useShareText } from '../shared/useShareText';

interface VideoActionsProps {
  video: VideoSummary;
  variant: 'plain' | 'surface';
}

const PULSE_TIMING = { duration: 130 };

function LikeButton({ video, variant }: VideoActionsProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { isLiked, likeCount } = useVideoLike(video);
  const iconScale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: iconScale.get() }] }));

  function toggleLike() {
    if (!onlineManager.isOnline()) {
      showErrorToast(t('errors.offline'));
      return;
    }
    triggerHaptic('selection');
    if (!isLiked) iconScale.set(withSequence(withTiming(1.3, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    requireSignIn(() => void setVideoLike(video.id, !isLiked));
  }

  return (
    <AnimatedPressable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={`${t('videos.like', { title: video.title })}, ${t('videos.likeCount', { count: likeCount })}`}
      onPress={toggleLike}
      style={[styles.likeButton, variant === 'surface' && styles.surface]}
    >
      <Animated.View style={iconStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={22} color={isLiked ? 'accentPink' : 'textPrimary'} />
      </Animated.View>
      <AppText variant="label" style={styles.count}>
        {formatInteger(likeCount)}
      </AppText>
    </AnimatedPressable>
  );
}

/** Like and Share. */
export function VideoActions({ video, variant }: VideoActionsProps) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const shareVideo = () => shareText(`${video.title}\n${video.shareUrl}`);

  return (
    <Row gap={variant === 'surface' ? spacing.sm : 0}>
      <LikeButton video={video} variant={variant} />
      <IconButton
        icon="share-outline"
        variant={variant}
        label={t('videos.share', { title: video.title })}
        onPress={shareVideo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  likeButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10 },
  surface: {
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  count: { fontVariant: ['tabular-nums'] },
});
