import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isProcessing, type StaffVideo } from '../../api/staffVideos';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Tag } from '../../components/Tag';
import { colors, radii, spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/dates';
import { formatDuration } from '../../lib/duration';

const STATE_ACCENTS = {
  processing: 'accentViolet',
  failed: 'accentCoral',
  published: 'accentLime',
  hidden: 'textSecondary',
} as const;

function getVideoState({ status, published }: StaffVideo): keyof typeof STATE_ACCENTS {
  if (status !== 'ready') return status;
  return published ? 'published' : 'hidden';
}

export function StaffVideoRow({ video }: { video: StaffVideo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getVideoState(video);

  return (
    <AnimatedPressable
      onPress={() => navigation.navigate('StaffEditVideo', { videoId: video.id })}
      style={[cardStyle, styles.row]}
    >
      {isProcessing(video) ? (
        <Spinner color="accentViolet" style={styles.poster} />
      ) : (
        <RemoteImage image={video.poster} size="medium" style={styles.poster} />
      )}
      <View style={styles.texts}>
        <AppText variant="rowLabel" numberOfLines={2}>
          {video.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDate(video.createdAt)}
        </AppText>
        <Row gap={spacing.sm} style={styles.facts}>
          <Tag label={t(`staffVideos.states.${state}`)} accent={STATE_ACCENTS[state]} />
          {video.status === 'ready' && (
            <AppText variant="caption" color="textMuted">
              {formatDuration(video.durationMs)} · {t('videos.likeCount', { count: video.likeCount })}
            </AppText>
          )}
        </Row>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  poster: { width: 96, height: 76, borderRadius: radii.input, backgroundColor: colors.surfaceRaised },
  texts: { flex: 1, gap: 2 },
  facts: { flexWrap: 'wrap', rowGap: spacing.xs, marginTop: spacing.xs },
});
