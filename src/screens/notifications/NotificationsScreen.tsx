import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMarkAllNotificationsReadMutation, useUnreadCount } from '../../api/notifications';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { PushPermissionNotice } from '../shared/PushPermissionNotice';
import { Inbox } from './Inbox';
import { PreferencesPanel } from './PreferencesPanel';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<'inbox' | 'preferences'>('inbox');
  const unreadCount = useUnreadCount({ staleTime: 0 });
  const markAllRead = useMarkAllNotificationsReadMutation();

  return (
    <Screen>
      <Header title={t('notifications.title')}>
        {section === 'inbox' && unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            isDisabled={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )}
      </Header>
      <View style={styles.controls}>
        <SegmentedControl
          value={section}
          onChange={setSection}
          segments={[
            { value: 'inbox', label: t('notifications.inbox'), badgeCount: unreadCount },
            { value: 'preferences', label: t('notifications.preferences') },
          ]}
        />
        <PushPermissionNotice />
      </View>
      {section === 'inbox' ? <Inbox onOpenPreferences={() => setSection('preferences')} /> : <PreferencesPanel />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
