import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/session';
import { useRemoveStaffMemberMutation, type StaffMember } from '../../api/staffSettings';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../lib/navigation';
import { formatPhone } from '../../lib/phone';
import { confirmAction } from '../../stores/overlays';

export function StaffMemberRow({ member, isRemovable }: { member: StaffMember; isRemovable: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCurrentUser = useCurrentUser()?.id === member.id;
  const removeMutation = useRemoveStaffMemberMutation();
  const identifier = member.email ?? formatPhone(member.phone ?? '');
  const name = member.displayName || identifier;

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('staffSettings.members.removeTitle', { name }),
      message: t(isCurrentUser ? 'staffSettings.members.removeSelfBody' : 'staffSettings.members.removeBody'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeMutation.mutate(member.id, {
      onSuccess() {
        if (isCurrentUser) navigation.popTo('Tabs', { screen: 'Profile' });
      },
    });
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isCurrentUser ? t('staffSettings.members.currentUser', { name }) : name}
      subtitle={identifier}
      trailing={
        isRemovable && (
          <IconButton
            icon="person-remove-outline"
            variant="plain"
            color="accentCoral"
            label={`${t('common.remove')}: ${name}`}
            isDisabled={removeMutation.isPending}
            onPress={() => void confirmRemoval()}
          />
        )
      }
    />
  );
}
