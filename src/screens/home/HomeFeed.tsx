import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Home } from '../../api/home';
import { ProductRail } from '../../components/ProductRail';
import { SectionHeader } from '../../components/SectionHeader';
import { useRefreshControl } from '../../components/useRefreshControl';
import { spacing } from '../../constants/theme';
import { EmptyShopState } from '../shared/EmptyShopState';
import { useOpenCatalog } from '../shared/useOpenCatalog';
import { useOpenProduct } from '../shared/useOpenProduct';
import { VideoRail } from '../shared/VideoRail';
import { BannerCarousel } from './BannerCarousel';
import { CategoryTiles } from './CategoryTiles';
import { HelpMeChooseCard } from './HelpMeChooseCard';

export function HomeFeed({ home, onRefresh }: { home: Home; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCatalog = useOpenCatalog();
  const openProduct = useOpenProduct();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const { banners, newProducts, latestVideos } = home;
  const hasProducts = newProducts.length > 0;

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={useRefreshControl(onRefresh)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {banners.length > 0 && <BannerCarousel key={banners.map((banner) => banner.id).join()} banners={banners} />}
      {hasProducts ? (
        <>
          <CategoryTiles onSelect={(category) => openCatalog({ category })} />
          <View style={styles.padded}>
            <SectionHeader title={t('home.newProducts')} action={{ label: t('common.seeAll'), onPress: openCatalog }} />
            <ProductRail products={newProducts} onPressProduct={openProduct} />
          </View>
        </>
      ) : (
        <EmptyShopState />
      )}
      {latestVideos.length > 0 && (
        <>
          <SectionHeader
            title={t('home.latestVideos')}
            action={{
              label: t('common.seeAll'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Videos', params: {} }),
            }}
            style={styles.padded}
          />
          <VideoRail videos={latestVideos} />
        </>
      )}
      {hasProducts && <HelpMeChooseCard onPress={() => navigation.navigate('HelpMeChoose')} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 10, paddingBottom: spacing.screen },
  padded: { paddingHorizontal: spacing.screen },
});
