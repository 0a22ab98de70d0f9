import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Address } from '../../api/addresses';
import { hasCartChanged, invalidateQuote, type PaymentMethod, type Quote } from '../../api/cart';
import { placeOrder, useCheckoutOrder, type OrderRequest } from '../../api/checkout';
import { useIsOffline } from '../../api/connectivity';
import { isPaymentAuthorizing } from '../../api/orders';
import { useShopConfigQuery } from '../../api/shopConfig';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../constants/theme';
import { hasErrorCode } from '../../lib/ApiError';
import { formatKurus } from '../../lib/money';
import { useStackNavigation } from '../../lib/navigation';
import { useCartStore } from '../../stores/cart';
import { useCheckoutStore } from '../../stores/checkout';
import { showErrorToast } from '../../stores/overlays';
import { OfflineBanner } from '../shared/OfflineBanner';
import { AddressSection } from './AddressSection';
import { CardFields } from './CardFields';
import { OrderSummaryCard } from './OrderSummaryCard';
import { PaymentMethodSection } from './PaymentMethodSection';
import { SubmissionNotice } from './SubmissionNotice';
import { TermsSection } from './TermsSection';
import type { Payment } from './usePayment';
import { useSelectedAddress } from './useSelectedAddress';
import { useTermsAcceptance } from './useTermsAcceptance';

interface CheckoutFormProps {
  addresses: Address[];
  offeredMethods: PaymentMethod[];
  paymentMethod: PaymentMethod | undefined;
  payment: Payment;
  quote: Quote;
  /** `quote` is still that of the previous payment method. */
  isQuoteOutdated: boolean;
  /** Why the outdated `quote` could not be replaced. */
  quoteError: Error | null;
}

function buildOrderRequest(quote: Quote, address: Address, paymentMethod: PaymentMethod): OrderRequest {
  return {
    lines: quote.lines.map(({ variantId, qty, unitPriceKurus }) => ({ variantId, qty, unitPriceKurus })),
    addressId: address.id,
    paymentMethod,
    couponId: quote.appliedCouponId,
    expectedTotalKurus: quote.totalKurus,
    termsAccepted: true,
  };
}

export function CheckoutForm(props: CheckoutFormProps) {
  const { addresses, offeredMethods, paymentMethod, payment, quote, isQuoteOutdated, quoteError } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { refetch: refetchConfig } = useShopConfigQuery();
  const isCartChanged = useCartStore((state) => hasCartChanged(state.lines, quote));
  const address = useSelectedAddress(addresses);
  const order = useCheckoutOrder();
  const { cardForm, mutation } = payment;
  const request = address && paymentMethod && buildOrderRequest(quote, address, paymentMethod);
  const { scrollRef, ...terms } = useTermsAcceptance([request, address]);
  const isCard = paymentMethod === 'card';
  const isAuthorizing = isPaymentAuthorizing(order);

  function selectPaymentMethod(method: PaymentMethod) {
    if (mutation.isPending) return;
    mutation.reset();
    useCheckoutStore.setState({ paymentMethod: method });
  }

  function handleRefusal(error: Error) {
    void invalidateQuote();
    if (hasErrorCode(error, 'payment_method_unavailable') || hasErrorCode(error, 'shop_not_open')) void refetchConfig();
    if (hasErrorCode(error, 'cart_changed') && (error.details.lines as unknown[]).length > 0) navigation.popTo('Cart');
  }

  // Cart's own quote predates the change, and would show nothing to review.
  function reviewCart() {
    void invalidateQuote();
    navigation.popTo('Cart');
  }

  function submitOrder() {
    if (!address) return navigation.navigate('AddressForm');
    if (!request) return showErrorToast(t('checkout.methodRequired'));
    if (!terms.isAccepted) return terms.showReminder();
    mutation.mutate(() => placeOrder(request, address), { onError: handleRefusal });
  }

  function getSubmitLabel() {
    if (isQuoteOutdated) return t('checkout.totalPending');
    if (!address) return t('checkout.addAddressFirst');
    return t(isCard ? 'checkout.pay' : 'checkout.placeOrder', { total: formatKurus(quote.totalKurus) });
  }

  const isRetry = isCard && order?.totalKurus === quote.totalKurus;
  return (
    <>
      <OfflineBanner message={t('checkout.offlineBody')} />
      <ScrollBody ref={scrollRef} contentStyle={styles.content}>
        <AddressSection addresses={addresses} address={address} />
        <PaymentMethodSection
          methods={offeredMethods}
          selectedMethod={paymentMethod}
          codFeeKurus={quote.codFeeOptionKurus}
          onSelect={selectPaymentMethod}
        />
        {isCard && <CardFields form={cardForm} lastPayment={order?.lastPayment} />}
        <OrderSummaryCard
          lines={quote.lines.map((line) => ({ ...line, titleSnapshot: line.title }))}
          totals={quote}
          isOutdated={isQuoteOutdated}
        />
        {isCard && <Footnote isCentered icon="shield-checkmark-outline" text={t('checkout.processor')} />}
        {request && (
          <TermsSection
            request={request}
            isAccepted={terms.isAccepted}
            hasError={terms.hasError}
            onChange={terms.setAccepted}
          />
        )}
      </ScrollBody>
      {isCartChanged && !isAuthorizing ? (
        <ActionBar>
          <Notice tone="warning" title={t('errors.cart_changed')} />
          <Button label={t('checkout.reviewCart')} onPress={reviewCart} />
        </ActionBar>
      ) : (
        <ActionBar>
          {quoteError && !isOffline ? (
            <RetryNotice error={quoteError} onRetry={() => void invalidateQuote()} />
          ) : (
            <SubmissionNotice submission={mutation} order={isRetry || isAuthorizing ? order : undefined} />
          )}
          <AppText variant="chipLabel" color="textSecondary" align="center">
            {t('checkout.paymentObligation')}
          </AppText>
          <Button
            label={getSubmitLabel()}
            icon={isCard && address && !isQuoteOutdated ? 'lock-closed' : undefined}
            isDisabled={isOffline || isAuthorizing || quoteError !== null}
            isLoading={mutation.isPending || (isQuoteOutdated && !quoteError)}
            onPress={isCard && address ? () => void cardForm.handleSubmit(submitOrder)() : submitOrder}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.lg },
});
