import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Video } from '../../api/videos';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProductRail } from '../../components/ProductRail';
import { SectionHeader } from '../../components/SectionHeader';
import { SpotRow } from '../../components/SpotRow';
import { useStackNavigation } from '../../lib/navigation';
import { useOpenDirections } from '../shared/useOpenDirections';
import { useOpenProduct } from '../shared/useOpenProduct';

/** The spot and the products that staff linked to the video. */
export function VideoLinks({ video: { spot, products } }: { video: Video }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openDirections = useOpenDirections();
  const openProduct = useOpenProduct();

  return (
    <>
      {spot && (
        <View>
          <SectionHeader title={t('videos.filmedAt')} />
          <Card style={styles.spotCard}>
            <SpotRow
              isPlain
              spot={spot}
              image={spot.coverImage}
              onPress={() => navigation.push('SpotDetail', { spotId: spot.id })}
            />
            <Button
              isCompact
              variant="secondary"
              icon="navigate"
              label={t('spots.detail.directions')}
              onPress={() => openDirections(spot)}
            />
          </Card>
        </View>
      )}
      {products.length > 0 && (
        <View>
          <SectionHeader title={t('videos.gear')} />
          <ProductRail products={products} onPressProduct={openProduct} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spotCard: { padding: 10, gap: 10 },
});
