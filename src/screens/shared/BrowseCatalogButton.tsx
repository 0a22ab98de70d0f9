import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOpenCatalog } from './useOpenCatalog';

export function BrowseCatalogButton() {
  const { t } = useTranslation();
  const openCatalog = useOpenCatalog();
  return <Button label={t('cart.browseCatalog')} icon="storefront-outline" onPress={openCatalog} />;
}
