import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ShopSettings } from '../../api/staffSettings';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Tag } from '../../components/Tag';
import { SettingsFrame } from './SettingsFrame';

function SettingsRows({ settings: { seller, bankAccount, carriers } }: { settings: ShopSettings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingTag = <Tag label={t('staffSettings.missing')} accent="accentMustard" />;
  return (
    <ScrollBody>
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          accent="accentCoral"
          title={t('staffSettings.seller.title')}
          subtitle={seller?.tradeName ?? t('staffSettings.seller.missing')}
          trailing={!seller && missingTag}
          onPress={() => navigation.navigate('StaffSeller')}
        />
        <ListRow
          icon="business-outline"
          accent="accentLime"
          title={t('staffSettings.bank.title')}
          subtitle={
            bankAccount
              ? `${bankAccount.bankName} · •••• ${bankAccount.iban.slice(-4)}`
              : t('staffSettings.bank.missing')
          }
          trailing={!bankAccount && missingTag}
          onPress={() => navigation.navigate('StaffBankAccount')}
        />
        <ListRow
          icon="cube-outline"
          accent="accentBlue"
          title={t('staffSettings.carriers.title')}
          subtitle={t('staffSettings.carriers.summary', {
            activeCount: carriers.filter((carrier) => carrier.isActive).length,
          })}
          onPress={() => navigation.navigate('StaffCarriers')}
        />
        <ListRow
          icon="people-outline"
          accent="accentViolet"
          title={t('staffSettings.members.title')}
          subtitle={t('staffSettings.members.summary')}
          onPress={() => navigation.navigate('StaffMembers')}
        />
      </RowGroup>
    </ScrollBody>
  );
}

export function StaffSettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsFrame title={t('staffSettings.title')}>{(settings) => <SettingsRows settings={settings} />}</SettingsFrame>
  );
}
