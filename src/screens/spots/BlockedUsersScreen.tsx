import { useTranslation } from 'react-i18next';
import { useBlockedUsersQuery, useUnblockUserMutation } from '../../api/blocks';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatDate } from '../../i18n/dates';
import { showToast } from '../../stores/overlays';
import { PagedList } from '../shared/PagedList';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsersQuery();
  const { mutate: unblockUser, isPending, variables: unblockedId } = useUnblockUserMutation();

  return (
    <Screen>
      <Header title={t('spots.blocks.title')} />
      <PagedList
        query={query}
        renderItem={({ item: { id, displayName: name, blockedAt } }) => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              subtitle={t('spots.blocks.blockedOn', { date: formatDate(blockedAt) })}
              trailing={
                <Button
                  label={t('spots.blocks.unblock')}
                  accessibilityLabel={t('spots.blocks.unblockNamed', { name })}
                  variant="secondary"
                  isCompact
                  isLoading={isPending && unblockedId === id}
                  onPress={() => unblockUser(id, { onSuccess: () => showToast(t('spots.blocks.unblocked', { name })) })}
                />
              }
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            illustration="emptyInbox"
            title={t('spots.blocks.emptyTitle')}
            message={t('spots.blocks.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
