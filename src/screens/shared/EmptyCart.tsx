import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuoteQuery } from '../../api/cart';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { formatKurus } from '../../lib/money';
import { BrowseCatalogButton } from './BrowseCatalogButton';

export function EmptyCart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thresholdKurus = useQuoteQuery().data?.freeShipping.thresholdKurus;
  const shippingHint = thresholdKurus ? t('cart.emptyShippingHint', { threshold: formatKurus(thresholdKurus) }) : '';

  return (
    <EmptyState
      illustration="emptyCart"
      title={t('cart.emptyTitle')}
      message={`${t('cart.emptyBody')}\n${shippingHint}`}
    >
      <BrowseCatalogButton />
      <Button
        isCompact
        variant="plain"
        label={t('cart.openBuilder')}
        icon="construct-outline"
        onPress={() => navigation.navigate('Builder')}
      />
    </EmptyState>
  );
}
