import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductSummary } from '../../api/products';
import { AppText } from '../../components/AppText';
import { PriceText, type Price } from '../../components/PriceText';
import { Row } from '../../components/Row';
import { CATEGORY_STYLES } from '../../constants/categories';
import { spacing } from '../../constants/theme';
import { toUpperCase } from '../../i18n/i18n';

interface ProductHeadingProps {
  product: Pick<ProductSummary, 'brand' | 'title' | 'category'>;
  price: Price;
}

export function ProductHeading({ product: { brand, title, category }, price }: ProductHeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText variant="overline" color={CATEGORY_STYLES[category].accent}>
        {toUpperCase(`${brand} · ${t(`catalog.categories.${category}`)}`)}
      </AppText>
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="title1" style={styles.title}>
          {title}
        </AppText>
        <PriceText
          variant="priceLarge"
          priceKurus={price.priceKurus}
          previousPriceKurus={price.previousPriceKurus}
          hasPriceRange={price.hasPriceRange}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  // The price moves below a title that leaves it no room.
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  title: { maxWidth: '100%' },
});
