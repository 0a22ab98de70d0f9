import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Address } from '../../api/addresses';
import { AddressCard, AddressText } from '../../components/AddressCard';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionCard } from '../../components/OptionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useCheckoutStore } from '../../stores/checkout';
import { Sheet } from '../shared/Sheet';

export function AddressSection({ addresses, address }: { addresses: Address[]; address: Address | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('orders.deliveryAddress');

  function selectAddress(addressId: string) {
    setIsSheetOpen(false);
    useCheckoutStore.setState({ addressId });
  }

  function openAddressForm(addressId?: string) {
    setIsSheetOpen(false);
    navigation.navigate('AddressForm', addressId ? { addressId } : undefined);
  }

  if (!address) {
    return (
      <View>
        <SectionHeader title={title} />
        <RowGroup>
          <ListRow
            icon="location"
            accent="accentCoral"
            title={t('checkout.addAddress')}
            subtitle={t('checkout.addAddressHint')}
            onPress={openAddressForm}
          />
        </RowGroup>
      </View>
    );
  }

  const footer = (
    <>
      <Button variant="secondary" icon="add" label={t('checkout.addAddress')} onPress={openAddressForm} />
      <Button isCompact variant="plain" label={t('checkout.editAddress')} onPress={() => openAddressForm(address.id)} />
    </>
  );
  return (
    <View>
      <SectionHeader
        title={title}
        action={{ label: t('checkout.changeAddress'), onPress: () => setIsSheetOpen(true) }}
      />
      <AddressCard address={address} />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)} footer={footer}>
        {addresses.map((option) => (
          <OptionCard key={option.id} isSelected={option.id === address.id} onPress={() => selectAddress(option.id)}>
            <AddressText address={option} />
          </OptionCard>
        ))}
      </Sheet>
    </View>
  );
}
