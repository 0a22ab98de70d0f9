import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Carrier } from '../../api/staffSettings';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Tag } from '../../components/Tag';
import { SettingsFrame } from './SettingsFrame';

function CarrierRow({ carrier }: { carrier: Carrier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hostname = carrier.trackingUrlTemplate.split(/[/?]/)[2]?.replace(/^www\./, '');
  return (
    <ListRow
      icon="cube-outline"
      accent={carrier.isActive ? 'accentBlue' : 'textSecondary'}
      title={carrier.name}
      subtitle={hostname}
      trailing={!carrier.isActive && <Tag label={t('staffSettings.carriers.inactive')} />}
      onPress={() => navigation.navigate('StaffCarrierForm', { carrierId: carrier.id })}
    />
  );
}

export function StaffCarriersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addButton = (
    <IconButton
      icon="add"
      label={t('staffSettings.carriers.add')}
      onPress={() => navigation.navigate('StaffCarrierForm')}
    />
  );
  return (
    <SettingsFrame title={t('staffSettings.carriers.title')} headerAction={addButton}>
      {({ carriers }) => (
        <ScrollBody>
          <RowGroup>
            {carriers.map((carrier) => (
              <CarrierRow key={carrier.id} carrier={carrier} />
            ))}
          </RowGroup>
        </ScrollBody>
      )}
    </SettingsFrame>
  );
}
