import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation, useExportDataMutation } from '../../api/account';
import { endSession } from '../../api/session';
import { useShopRules } from '../../api/shopConfig';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useStackNavigation } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { confirmAction, showToast } from '../../stores/overlays';
import { ProfileSection } from './ProfileSection';

const DELETED_DATA_ICONS = [
  ['identity', 'person-outline'],
  ['points', 'star-outline'],
  ['community', 'map-outline'],
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const rules = useShopRules();
  const navigation = useStackNavigation();
  const { tokenStorage } = useServices();
  const exportData = useExportDataMutation();
  const deleteAccount = useDeleteAccountMutation(async (status) => {
    navigation.popToTop();
    await endSession(tokenStorage);
    showToast(t(`profile.deletion.${status}`));
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.warningTitle'),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen>
      <Header title={t('profile.deletion.title')} />
      <ScrollBody>
        <Notice
          tone="warning"
          title={t('profile.deletion.warningTitle')}
          message={t('profile.deletion.warningBody', { replace: rules })}
        />
        <ProfileSection title={t('profile.deletion.deletedSection')}>
          {DELETED_DATA_ICONS.map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              accent="accentCoral"
              title={t(`profile.deletion.${name}.title`)}
              subtitle={t(`profile.deletion.${name}.body`)}
            />
          ))}
        </ProfileSection>
        <ProfileSection title={t('profile.deletion.keptSection')}>
          <ListRow
            icon="receipt-outline"
            title={t('profile.deletion.orders.title')}
            subtitle={t('profile.deletion.orders.body')}
          />
        </ProfileSection>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('profile.deletion.exportFirst')}
          isLoading={exportData.isPending}
          onPress={exportData.mutate}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('profile.deletion.action')}
          isLoading={deleteAccount.isPending}
          onPress={() => void confirmDeletion()}
        />
      </ActionBar>
    </Screen>
  );
}
