import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ProductDetailScreen() {
  return (
    <Screen>
      <Header title="ProductDetail" />
    </Screen>
  );
}
