import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

/** What Home and Catalog show before the shop has published anything. */
export function EmptyShopState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState illustration="emptyCart" title={t('catalog.emptyShopTitle')} message={t('catalog.emptyShopBody')}>
      <Button
        icon="map-outline"
        label={t('catalog.exploreSpots')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Spots' })}
      />
    </EmptyState>
  );
}
