import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ProductSummary } from '../api/products';
import { spacing } from '../constants/theme';
import { ProductCard } from './ProductCard';

interface ProductRailProps {
  products: ProductSummary[];
  onPressProduct: (product: ProductSummary) => void;
  style?: StyleProp<ViewStyle>;
}

/** A short row of products. Place it inside padded content: it extends over the screen padding to both edges. */
export function ProductRail({ products, onPressProduct, style }: ProductRailProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.rail, style]}
      contentContainerStyle={styles.content}
    >
      {products.map((product) => (
        <ProductCard key={product.id} isCompact product={product} onPress={onPressProduct} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: 10, paddingHorizontal: spacing.screen },
});
