import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useExportDataMutation } from '../../api/account';
import { signOut } from '../../api/auth';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/ServicesContext';
import { confirmAction, showErrorToast } from '../../stores/overlays';
import { ProfileSection } from './ProfileSection';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tokenStorage } = useServices();
  const exportData = useExportDataMutation();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutBody'),
      confirmLabel: t('profile.signOut'),
    });
    if (isConfirmed) await signOut(tokenStorage).catch(showErrorToast);
  }

  return (
    <>
      <ProfileSection title={t('profile.accountSection')}>
        <ListRow
          icon="download-outline"
          title={t('profile.exportData')}
          subtitle={t('profile.exportDataHint')}
          isLoading={exportData.isPending}
          onPress={exportData.mutate}
        />
        <ListRow icon="log-out-outline" title={t('profile.signOut')} onPress={() => void confirmSignOut()} />
      </ProfileSection>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title={t('profile.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
