import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function BrowseCatalogButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('cart.browseCatalog')}
      icon="storefront-outline"
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
    />
  );
}
