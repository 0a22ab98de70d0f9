import { useTranslation } from 'react-i18next';
import { useAddressesQuery } from '../../api/addresses';
import { useQuoteQuery, type PaymentMethod } from '../../api/cart';
import { useShopConfigQuery } from '../../api/shopConfig';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { ThumbnailStack } from '../../components/ThumbnailStack';
import { useLastDefinedValue } from '../../lib/useLastDefinedValue';
import { useCartStore } from '../../stores/cart';
import { useCheckoutStore } from '../../stores/checkout';
import { BrowseCatalogButton } from '../shared/BrowseCatalogButton';
import { EmptyCart } from '../shared/EmptyCart';
import { QueryFallback } from '../shared/QueryFallback';
import { CheckoutForm } from './CheckoutForm';
import { usePayment } from './usePayment';

const SKELETON_HEIGHTS = [140, 68, 68, 68, 150];

/** Cash on delivery has a fee, and the law forbids preselecting a paid option. */
function resolvePaymentMethod(offeredMethods: PaymentMethod[], chosenMethod: PaymentMethod | null) {
  return offeredMethods.find((method) => method === chosenMethod) ?? offeredMethods.find((method) => method !== 'cod');
}

export function CheckoutScreen() {
  const { t } = useTranslation();
  const images = useCartStore((state) => state.lines).map((line) => line.image);

  return (
    <Screen>
      <Header title={t('checkout.title')}>
        {images.length > 0 && <ThumbnailStack images={images} size={40} backgroundColor="background" />}
      </Header>
      {images.length > 0 ? <CheckoutContent /> : <EmptyCart />}
    </Screen>
  );
}

function CheckoutContent() {
  const { t } = useTranslation();
  const configQuery = useShopConfigQuery();
  const addressesQuery = useAddressesQuery();
  const chosenMethod = useCheckoutStore((state) => state.paymentMethod);
  const offeredMethods = configQuery.data?.paymentMethods ?? [];
  const paymentMethod = resolvePaymentMethod(offeredMethods, chosenMethod);
  const quoteQuery = useQuoteQuery(paymentMethod);
  const quote = useLastDefinedValue(quoteQuery.data);
  // Held above the early returns, so that no change of a query discards the typed card.
  const payment = usePayment();
  const skeleton = <CardsSkeleton heights={SKELETON_HEIGHTS} />;

  if (!configQuery.data) return <QueryFallback query={configQuery} skeleton={skeleton} />;
  if (!configQuery.data.seller || offeredMethods.length === 0) {
    return (
      <EmptyState illustration="emptyOrders" title={t('checkout.closedTitle')} message={t('checkout.closedBody')}>
        <BrowseCatalogButton />
      </EmptyState>
    );
  }
  if (!addressesQuery.data) return <QueryFallback query={addressesQuery} skeleton={skeleton} />;
  if (!quote) return <QueryFallback query={quoteQuery} skeleton={skeleton} />;

  return (
    <CheckoutForm
      addresses={addressesQuery.data}
      offeredMethods={offeredMethods}
      paymentMethod={paymentMethod}
      payment={payment}
      quote={quote}
      isQuoteOutdated={!quoteQuery.data || quoteQuery.isPlaceholderData}
      quoteError={quoteQuery.data ? null : quoteQuery.error}
    />
  );
}
