import { useIsFocused } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import type { VideoSummary } from '../../api/videos';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RemoteImage } from '../../components/RemoteImage';
import { Spinner } from '../../components/Spinner';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';

// A portrait clip leaves room for its title and actions.
const MAX_WINDOW_HEIGHT_SHARE = 0.52;

/** Plays from `startSeconds` when the video is first ready, and pauses whenever another screen covers this one. */
function useFocusedPlayer(uri: string, startSeconds: number) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  const hasStartedRef = useRef(false);

  // There is no pause on unmount: useVideoPlayer has released the player by then.
  useEffect(() => {
    if (!isFocused) {
      player.pause();
    } else if (status === 'readyToPlay' && !hasStartedRef.current) {
      hasStartedRef.current = true;
      if (startSeconds > 0) player.seekBy(startSeconds);
      player.play();
    }
  }, [player, status, isFocused, startSeconds]);

  return { player, status };
}

/** Also retries when the connection returns. */
function PlaybackFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && onRetry()), [onRetry]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered, styles.failure]}>
      <AppText role="alert" variant="rowLabel" align="center">
        {t(useIsOffline() ? 'errors.offline' : 'videos.playbackFailed')}
      </AppText>
      <Button isCompact icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

interface PlaybackProps {
  video: VideoSummary;
  startSeconds: number;
  onRetry: (startSeconds: number) => void;
}

function Playback({ video, startSeconds, onRetry }: PlaybackProps) {
  const { t } = useTranslation();
  const { player, status } = useFocusedPlayer(useServices().apiUrl + video.videoUrl, startSeconds);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const hasFailed = status === 'error';
  const isBuffering = !hasFailed && (!hasFirstFrame || status === 'loading');

  return (
    <>
      <VideoView
        player={player}
        nativeControls={!hasFailed}
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true, orientation: video.width > video.height ? 'landscape' : 'portrait' }}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView does not follow screen transitions.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={styles.video}
      />
      {!hasFirstFrame && (
        <RemoteImage image={video.poster} size="large" label={video.title} contentFit="contain" style={styles.poster} />
      )}
      {isBuffering && (
        <View style={[StyleSheet.absoluteFill, styles.centered, styles.passive]}>
          <Spinner label={t('videos.buffering')} color="textPrimary" style={styles.spinner} />
        </View>
      )}
      {hasFailed && <PlaybackFailure onRetry={() => onRetry(player.currentTime || startSeconds)} />}
    </>
  );
}

/** The video with the system's controls, which provide scrubbing and full screen. */
export function VideoSurface({ video }: { video: VideoSummary }) {
  const window = useWindowDimensions();
  // A new key mounts a new player.
  const [attempt, setAttempt] = useState({ key: 0, startSeconds: 0 });
  const height = Math.min((window.width * video.height) / video.width, window.height * MAX_WINDOW_HEIGHT_SHARE);

  return (
    <View style={[styles.surface, { height }]}>
      <Playback
        key={attempt.key}
        video={video}
        startSeconds={attempt.startSeconds}
        onRetry={(startSeconds) => setAttempt({ key: attempt.key + 1, startSeconds })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { marginTop: spacing.sm, backgroundColor: colors.barBackground },
  video: { width: '100%', height: '100%' },
  poster: { position: 'absolute', inset: 0, backgroundColor: colors.barBackground, pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
  spinner: { width: 52, height: 52, borderRadius: radii.full, backgroundColor: colors.overlay },
  failure: { gap: spacing.md, padding: spacing.screen, backgroundColor: colors.overlay },
});
