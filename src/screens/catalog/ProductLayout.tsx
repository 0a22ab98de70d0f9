import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import type { ImageReference } from '../../components/RemoteImage';
import { Screen, useTopInset } from '../../components/Screen';
import { useBottomPadding } from '../../components/ScrollBody';
import { colors, spacing } from '../../constants/theme';
import { isLightImage } from '../../lib/thumbHash';
import { CartButton } from '../shared/CartButton';
import { FavouriteButton } from '../shared/FavouriteButton';
import { useShareText } from '../shared/useShareText';
import { ProductGallery } from './ProductGallery';

const HEADER_HEIGHT = 56;
const GALLERY_ASPECT_RATIO = 390 / 440;
const MAX_GALLERY_SCREEN_FRACTION = 0.53;

export interface ProductLayoutHandle {
  scrollToContent: () => void;
}

interface ProductLayoutProps {
  productId: string;
  title: string | undefined;
  images: ImageReference[];
  shareUrl: string | undefined;
  children: ReactNode;
  footer: ReactNode;
  ref: Ref<ProductLayoutHandle>;
}

/** The gallery above the product's content. The header floats over it, and turns opaque once it has scrolled away. */
export function ProductLayout({ productId, title, images, shareUrl, children, footer, ref }: ProductLayoutProps) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const window = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const headerBottom = useTopInset() + HEADER_HEIGHT;
  const galleryHeight = Math.min(window.width / GALLERY_ASPECT_RATIO, window.height * MAX_GALLERY_SCREEN_FRACTION);
  const contentOffset = galleryHeight - headerBottom;
  const hasDarkStatusBar = isFocused && !isGalleryHidden && isLightImage(images[0]?.placeholder);

  useImperativeHandle(ref, () => ({ scrollToContent: () => scrollRef.current?.scrollTo({ y: contentOffset }) }));

  return (
    <Screen isFullBleed>
      {hasDarkStatusBar && <StatusBar style="dark" />}
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsGalleryHidden(nativeEvent.contentOffset.y > contentOffset - spacing.xl)}
      >
        <ProductGallery images={images} width={window.width} height={galleryHeight} />
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </ScrollView>
      {isGalleryHidden && (
        <Animated.View entering={FadeIn.duration(140)} style={[styles.headerBackdrop, { height: headerBottom }]} />
      )}
      <Header isOverlay>
        <FavouriteButton kind="product" id={productId} variant="overlay" />
        <IconButton
          icon="share-outline"
          variant="overlay"
          label={t('common.share')}
          isDisabled={!shareUrl}
          onPress={() => shareText(`${title}\n${shareUrl}`)}
        />
        <CartButton variant="overlay" />
      </Header>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 18, paddingHorizontal: spacing.screen },
  headerBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.barBackground,
  },
});
