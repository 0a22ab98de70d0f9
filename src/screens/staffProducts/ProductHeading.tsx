import { StyleSheet, View } from 'react-native';
import type { StaffProduct } from '../../api/staffProducts';
import { AppText } from '../../components/AppText';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { radii } from '../../constants/theme';

export function ProductHeading({ product }: { product: StaffProduct }) {
  return (
    <Row>
      <RemoteImage image={product.images[0]} size="small" style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="rowLabel" numberOfLines={2}>
          {product.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {product.brand}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 52, height: 52, borderRadius: radii.small },
  texts: { flex: 1, gap: 2 },
});
