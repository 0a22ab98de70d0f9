import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useVideoLike } from '../../api/videoLikes';
import type { VideoSummary } from '../../api/videos';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { VideoPoster } from '../../components/VideoPoster';
import { radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../lib/duration';
import { formatInteger } from '../../lib/money';

interface CompactVideoCardProps {
  video: VideoSummary;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CompactVideoCard({ video, onPress, style }: CompactVideoCardProps) {
  const { t } = useTranslation();
  const { isLiked, likeCount } = useVideoLike(video);
  const duration = formatDuration(video.durationMs);
  const label = `${t('videos.play', { title: video.title })}, ${duration}, ${t('videos.likeCount', { count: likeCount })}`;

  return (
    <AnimatedPressable aria-label={label} onPress={onPress} style={[cardStyle, styles.card, style]}>
      <VideoPoster poster={video.poster} size="medium" style={styles.poster} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {video.title}
        </AppText>
        <Row gap={spacing.sm} style={styles.facts}>
          <AppText variant="caption" color="textMuted">
            {duration}
          </AppText>
          <Row gap={3}>
            <Icon name={isLiked ? 'heart' : 'heart-outline'} size={13} color={isLiked ? 'accentPink' : 'textMuted'} />
            <AppText variant="caption" color="textMuted">
              {formatInteger(likeCount)}
            </AppText>
          </Row>
        </Row>
      </View>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 5, paddingRight: spacing.sm },
  poster: { width: 120, height: 76, borderRadius: radii.thumbnail },
  texts: { flex: 1, gap: 6 },
  title: { lineHeight: 18 },
  facts: { flexWrap: 'wrap', rowGap: 0 },
});
