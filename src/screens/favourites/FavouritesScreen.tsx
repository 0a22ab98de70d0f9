import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { OfflineBanner } from '../shared/OfflineBanner';
import { RestockAlertList } from './RestockAlertList';
import { SavedProductList } from './SavedProductList';
import { SavedSpotList } from './SavedSpotList';

const LISTS = { products: SavedProductList, spots: SavedSpotList, alerts: RestockAlertList };
const TABS = ['products', 'spots', 'alerts'] as const;

export function FavouritesScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<keyof typeof LISTS>('products');
  const List = LISTS[tab];

  return (
    <Screen>
      <Header title={t('favourites.title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          segments={TABS.map((value) => ({ value, label: t(`favourites.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <OfflineBanner />
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingVertical: spacing.xs, paddingHorizontal: spacing.screen },
});
