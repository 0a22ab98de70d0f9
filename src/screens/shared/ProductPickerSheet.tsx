import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProductsQuery, type ProductSummary } from '../../api/products';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { RemoteImage } from '../../components/RemoteImage';
import { SearchField } from '../../components/SearchField';
import { radii } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { SectionFallback } from './SectionFallback';
import { Sheet } from './Sheet';

interface ProductPickerSheetProps {
  isOpen: boolean;
  selectedIds?: string[];
  onSelect: (product: ProductSummary) => void;
  onClose: () => void;
}

/** Searches the published products, picks one and closes. */
export function ProductPickerSheet({ isOpen, selectedIds = [], onSelect, onClose }: ProductPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());

  function selectProduct(product: ProductSummary) {
    setSearchText('');
    onClose();
    onSelect(product);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('catalog.chooseProduct')}
      onClose={onClose}
      header={<SearchField value={searchText} onChangeText={setSearchText} placeholder={t('catalog.search')} />}
    >
      <ProductOptions query={query} selectedIds={selectedIds} onSelect={selectProduct} />
    </Sheet>
  );
}

interface ProductOptionsProps {
  query: string;
  selectedIds: string[];
  onSelect: (product: ProductSummary) => void;
}

function ProductOptions({ query, selectedIds, onSelect }: ProductOptionsProps) {
  const { t } = useTranslation();
  const productsQuery = useProductsQuery({ query: query || undefined, sort: 'newest' });
  const products = productsQuery.data?.pages.flatMap((page) => page.items);

  if (!products) return <SectionFallback query={productsQuery} height={220} />;
  if (products.length === 0) {
    return (
      <AppText color="textMuted" align="center">
        {t('catalog.noProducts')}
      </AppText>
    );
  }
  return (
    <>
      {products.map((product) => (
        <OptionRow
          key={product.id}
          title={product.title}
          subtitle={`${product.brand} · ${formatKurus(product.priceKurus)}`}
          leading={<RemoteImage image={product.image} size="small" style={styles.thumbnail} />}
          isSelected={selectedIds.includes(product.id)}
          onPress={() => onSelect(product)}
        />
      ))}
      {productsQuery.hasNextPage && (
        <Button
          isCompact
          variant="secondary"
          label={t('catalog.showMore')}
          isLoading={productsQuery.isFetchingNextPage}
          onPress={() => void productsQuery.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.small },
});
