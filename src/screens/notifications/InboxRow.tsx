import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshNotifiedData, useMarkNotificationReadMutation, type Notification } from '../../api/notifications';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Row';
import { TOPIC_STYLES } from '../../constants/notificationTopics';
import { colors, radii, spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../i18n/dates';
import { useOpenDeepLink } from '../shared/useOpenDeepLink';

export const InboxRow = memo(function InboxRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const openDeepLink = useOpenDeepLink();
  const markRead = useMarkNotificationReadMutation();
  const { id, topic, title, body, deepLink, sentAt, read } = notification;
  // A newer server can send a topic that this version of the app does not have.
  const { icon, accent } = TOPIC_STYLES[topic] ?? TOPIC_STYLES.campaigns;
  const timeText = formatRelativeTime(sentAt);
  const labelParts = read ? [title, body, timeText] : [t('notifications.unread'), title, body, timeText];

  function openNotification() {
    if (!read) {
      markRead.mutate(id);
      void refreshNotifiedData();
    }
    if (deepLink) openDeepLink(deepLink);
  }

  return (
    <AnimatedPressable
      aria-label={labelParts.join(', ')}
      onPress={openNotification}
      style={[
        cardStyle,
        styles.card,
        !read && { borderColor: `${colors[accent]}55`, backgroundColor: `${colors[accent]}1A` },
      ]}
    >
      <IconCircle icon={icon} accent={accent} isFilled={!read} />
      <View style={styles.texts}>
        <Row gap={spacing.sm}>
          <AppText variant="rowLabel" style={styles.title}>
            {title}
          </AppText>
          {!read && <View style={[styles.unreadDot, { backgroundColor: colors[accent] }]} />}
        </Row>
        <AppText color="textSecondary">{body}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.time}>
          {timeText}
        </AppText>
      </View>
    </AnimatedPressable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  title: { flex: 1 },
  time: { marginTop: 2 },
  unreadDot: { width: 8, height: 8, marginTop: 6, alignSelf: 'flex-start', borderRadius: radii.full },
});
