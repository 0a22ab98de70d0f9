import { useTranslation } from 'react-i18next';
import { useInboxQuery } from '../../api/notifications';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { InboxRow } from './InboxRow';

export function Inbox({ onOpenPreferences }: { onOpenPreferences: () => void }) {
  const { t } = useTranslation();
  const inboxQuery = useInboxQuery();

  const emptyState = (
    <EmptyState illustration="emptyInbox" title={t('notifications.emptyTitle')} message={t('notifications.emptyBody')}>
      <Button label={t('notifications.chooseTopics')} variant="secondary" onPress={onOpenPreferences} />
    </EmptyState>
  );
  return (
    <>
      {inboxQuery.data && <OfflineBanner />}
      <PagedList
        query={inboxQuery}
        emptyState={emptyState}
        renderItem={({ item }) => <InboxRow notification={item} />}
      />
    </>
  );
}
