import { StyleSheet } from 'react-native';
import type { StaffProduct } from '../../api/staffProducts';
import { RowContent } from '../../components/ListRow';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { radii } from '../../constants/theme';

export function ProductHeading({ product }: { product: StaffProduct }) {
  return (
    <Row>
      <RowContent
        leading={<RemoteImage image={product.images[0]} size="small" style={styles.image} />}
        title={product.title}
        subtitle={product.brand}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 52, height: 52, borderRadius: radii.small },
});
