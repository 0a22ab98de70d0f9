import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatKurus } from '../lib/money';
import { AppText } from './AppText';

export interface Price {
  priceKurus: number;
  previousPriceKurus?: number | null;
  /** The price is the lowest of several. */
  hasPriceRange?: boolean;
}

/** The price as a screen reader says it. */
export function usePriceLabel({ priceKurus, previousPriceKurus, hasPriceRange }: Price): string {
  const { t } = useTranslation();
  const amount = formatKurus(priceKurus);
  const price = hasPriceRange ? t('catalog.price.from', { price: amount }) : amount;
  if (!previousPriceKurus) return price;
  return t('catalog.price.reduced', { price, previousPrice: formatKurus(previousPriceKurus) });
}

interface PriceTextProps extends Price {
  variant?: 'price' | 'priceLarge';
  style?: StyleProp<ViewStyle>;
}

export function PriceText({ variant = 'price', style, ...price }: PriceTextProps) {
  const { priceKurus, previousPriceKurus, hasPriceRange } = price;
  return (
    <View accessible role="group" aria-label={usePriceLabel(price)} style={[styles.prices, style]}>
      <AppText variant={variant} color={previousPriceKurus ? 'accentCoral' : 'textPrimary'}>
        {`${formatKurus(priceKurus)}${hasPriceRange ? '+' : ''}`}
      </AppText>
      {previousPriceKurus ? (
        <AppText variant={variant === 'price' ? 'caption' : 'body'} color="textMuted" style={styles.previous}>
          {formatKurus(previousPriceKurus)}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  previous: { textDecorationLine: 'line-through' },
});
