import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddressesQuery } from '../../api/addresses';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { CardsSkeleton } from '../../components/Skeleton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { SavedAddressCard } from './SavedAddressCard';

export function AddressesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAddressesQuery();
  const addButton = (
    <Button icon="add" label={t('profile.address.add')} onPress={() => navigation.navigate('AddressForm')} />
  );

  function renderContent() {
    if (!query.data) return <QueryFallback query={query} skeleton={<CardsSkeleton heights={[160, 160]} />} />;
    if (query.data.length === 0) {
      return (
        <EmptyState
          illustration="emptyOrders"
          title={t('profile.address.emptyTitle')}
          message={t('profile.address.emptyBody')}
        >
          {addButton}
        </EmptyState>
      );
    }
    return (
      <>
        <OfflineBanner />
        <ScrollBody onRefresh={query.refetch}>
          {query.data.map((address) => (
            <SavedAddressCard key={address.id} address={address} />
          ))}
        </ScrollBody>
        <ActionBar>{addButton}</ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <Header title={t('profile.addresses')} />
      {renderContent()}
    </Screen>
  );
}
