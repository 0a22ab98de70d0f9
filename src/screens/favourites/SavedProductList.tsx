import { useTranslation } from 'react-i18next';
import { useFavouriteProductsQuery } from '../../api/favourites';
import { EmptyState } from '../../components/EmptyState';
import { PriceText } from '../../components/PriceText';
import { Tag } from '../../components/Tag';
import { BrowseCatalogButton } from '../shared/BrowseCatalogButton';
import { FavouriteButton } from '../shared/FavouriteButton';
import { PagedList } from '../shared/PagedList';
import { useOpenProduct } from '../shared/useOpenProduct';
import { SavedItemCard } from './SavedItemCard';

export function SavedProductList() {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();

  return (
    <PagedList
      query={useFavouriteProductsQuery()}
      renderItem={({ item: product }) => (
        <SavedItemCard
          image={product.image}
          caption={product.brand}
          title={product.title}
          action={<FavouriteButton kind="product" id={product.id} variant="plain" />}
          onPress={() => openProduct(product)}
        >
          <PriceText
            priceKurus={product.priceKurus}
            previousPriceKurus={product.previousPriceKurus}
            hasPriceRange={product.hasPriceRange}
          />
          {product.stock === 0 && <Tag label={t('catalog.soldOut')} />}
        </SavedItemCard>
      )}
      emptyState={
        <EmptyState
          illustration="emptyCart"
          title={t('favourites.noProductsTitle')}
          message={t('favourites.noProductsBody')}
        >
          <BrowseCatalogButton />
        </EmptyState>
      }
    />
  );
}
