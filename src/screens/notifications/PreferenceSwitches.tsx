import { useTranslation } from 'react-i18next';
import type { NotificationPreferences } from '../../api/notifications';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { PREFERENCE_TOPICS, TOPIC_STYLES } from '../../constants/notificationTopics';

interface PreferenceSwitchesProps {
  preferences: NotificationPreferences;
  onChange: (changes: Partial<NotificationPreferences>) => void;
}

export function PreferenceSwitches({ preferences, onChange }: PreferenceSwitchesProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {PREFERENCE_TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          {...TOPIC_STYLES[topic]}
          title={t(`notifications.topics.${topic}`)}
          subtitle={t(`notifications.topicHints.${topic}`)}
          isOn={preferences[topic]}
          onChange={(isOn) => onChange({ [topic]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
