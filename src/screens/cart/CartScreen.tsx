import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCartChanged, useQuoteQuery } from '../../api/cart';
import { useIsOffline } from '../../api/connectivity';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { acceptPrices, findLine, useCartItemCount, useCartStore } from '../../stores/cart';
import { EmptyCart } from '../shared/EmptyCart';
import { OfflineBanner } from '../shared/OfflineBanner';
import { useRequireSignIn } from '../shared/useRequireSignIn';
import { CartLineRow } from './CartLineRow';
import { CartSummary } from './CartSummary';
import { ShippingProgress, ShippingProgressSkeleton } from './ShippingProgress';

export function CartScreen() {
  const { t } = useTranslation();
  const itemCount = useCartItemCount();

  return (
    <Screen>
      <Header title={t('cart.title')}>
        {itemCount > 0 && <AppText color="textSecondary">{t('orders.itemCount', { count: itemCount })}</AppText>}
      </Header>
      {itemCount > 0 ? <CartContent /> : <EmptyCart />}
    </Screen>
  );
}

function CartContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const lines = useCartStore((state) => state.lines);
  const quoteQuery = useQuoteQuery();
  const { data: quote, error, refetch } = quoteQuery;

  function openCheckout() {
    acceptPrices(quote?.lines ?? []);
    requireSignIn(() => navigation.navigate('Checkout'));
  }

  return (
    <>
      <OfflineBanner message={t('cart.offlineBody')} />
      <ScrollBody onRefresh={refetch} contentStyle={styles.content}>
        {quote && hasCartChanged(lines, quote) && <Notice tone="warning" title={t('errors.cart_changed')} />}
        {quote && <ShippingProgress {...quote.freeShipping} />}
        {quoteQuery.isLoading && <ShippingProgressSkeleton />}
        <View>
          {lines.map((line, index) => {
            const quotedLine = findLine(quote?.lines, line.variantId);
            return (
              <CartLineRow
                key={line.variantId}
                line={line}
                isFirst={index === 0}
                currentPriceKurus={quotedLine?.unitPriceKurus}
                maxQty={quotedLine?.maxQty}
                problem={quotedLine?.problem}
              />
            );
          })}
        </View>
        <CartSummary quoteQuery={quoteQuery} />
      </ScrollBody>
      <ActionBar>
        {!quote && error && !isOffline && <RetryNotice error={error} onRetry={() => void refetch()} />}
        <Row>
          {quote && (
            <View accessible>
              <AppText variant="caption" color="textMuted">
                {t('orders.total')}
              </AppText>
              <AppText
                variant="priceLarge"
                color={quoteQuery.isPlaceholderData ? 'textMuted' : 'textPrimary'}
                maxFontSizeMultiplier={1}
              >
                {formatKurus(quote.totalKurus)}
              </AppText>
            </View>
          )}
          <Button
            label={t('cart.checkout')}
            trailingIcon={isLargeText ? undefined : 'arrow-forward'}
            isDisabled={isOffline || !quote?.isOrderable}
            onPress={openCheckout}
            style={styles.button}
          />
        </Row>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
