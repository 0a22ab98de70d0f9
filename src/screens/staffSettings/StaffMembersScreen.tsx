import { useTranslation } from 'react-i18next';
import { useStaffMembersQuery } from '../../api/staffSettings';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { QueryFallback } from '../shared/QueryFallback';
import { AddStaffMemberForm } from './AddStaffMemberForm';
import { StaffMemberRow } from './StaffMemberRow';

export function StaffMembersScreen() {
  const { t } = useTranslation();
  const query = useStaffMembersQuery();
  const members = query.data;
  return (
    <Screen>
      <Header title={t('staffSettings.members.title')} />
      {members ? (
        <ScrollBody onRefresh={query.refetch}>
          <RowGroup>
            {members.map((member) => (
              <StaffMemberRow key={member.id} member={member} isRemovable={members.length > 1} />
            ))}
          </RowGroup>
          {members.length === 1 && (
            <AppText variant="caption" color="textMuted">
              {t('staffSettings.members.lastMemberHint')}
            </AppText>
          )}
          <AddStaffMemberForm />
        </ScrollBody>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
