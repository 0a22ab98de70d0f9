import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Campaign } from '../../api/campaigns';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { TOPIC_STYLES } from '../../constants/notificationTopics';
import { spacing } from '../../constants/theme';
import { formatDateTime } from '../../i18n/dates';
import { formatInteger } from '../../lib/money';

export function CampaignCard({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { topic, title, body, status, recipientCount, createdAt } = campaign;
  const isSent = status === 'sent';

  return (
    <Card>
      <Row style={styles.header}>
        <Tag label={t(`notifications.topics.${topic}`)} {...TOPIC_STYLES[topic]} />
        <AppText variant="caption" color="textMuted">
          {formatDateTime(createdAt)}
        </AppText>
      </Row>
      <View style={styles.texts}>
        <AppText variant="rowLabel">{title}</AppText>
        <AppText color="textSecondary">{body}</AppText>
      </View>
      <Row gap={6}>
        <Icon name={isSent ? 'checkmark-circle' : 'time'} size={16} color={isSent ? 'accentLime' : 'accentMustard'} />
        <AppText variant="chipLabel" color="textSecondary">
          {t(`staff.campaigns.${status}`, { count: recipientCount, countText: formatInteger(recipientCount) })}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  texts: { gap: 2 },
});
