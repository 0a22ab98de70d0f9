import { useTranslation } from 'react-i18next';
import { useAddressesQuery, useProvincesQuery } from '../../api/addresses';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../lib/navigation';
import { NotFoundState } from '../shared/NotFoundState';
import { QueryFallback } from '../shared/QueryFallback';
import { AddressForm } from './AddressForm';

const SKELETON = <CardsSkeleton heights={[72, 72, 72, 128, 72]} />;

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  const { t } = useTranslation();
  const addressId = route.params?.addressId;
  const provincesQuery = useProvincesQuery();
  const addressesQuery = useAddressesQuery();
  const address = addressesQuery.data?.find(({ id }) => id === addressId);

  function renderContent() {
    if (!provincesQuery.data) return <QueryFallback query={provincesQuery} skeleton={SKELETON} />;
    if (address || !addressId) return <AddressForm address={address} provinces={provincesQuery.data} />;
    if (!addressesQuery.data) return <QueryFallback query={addressesQuery} skeleton={SKELETON} />;
    return <NotFoundState />;
  }

  return (
    <Screen>
      <Header title={t(addressId ? 'profile.address.editTitle' : 'profile.address.newTitle')} />
      {renderContent()}
    </Screen>
  );
}
