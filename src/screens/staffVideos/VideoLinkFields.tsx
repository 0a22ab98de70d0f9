import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProductPickerSheet } from '../shared/ProductPickerSheet';
import { SpotPickerSheet } from '../shared/SpotPickerSheet';
import type { VideoFormValues } from './videoFormValues';

const MAX_PRODUCT_COUNT = 10;

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      variant="plain"
      color="textSecondary"
      label={t('staffVideos.removeLink', { name })}
      onPress={onPress}
    />
  );
}

export function SpotField({ control }: { control: Control<VideoFormValues> }) {
  const { t } = useTranslation();
  const { value: spot, onChange } = useController({ control, name: 'spot' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FieldFrame label={t('videos.filmedAt')}>
      <RowGroup>
        {spot ? (
          <ListRow
            icon="location"
            accent="accentLime"
            title={spot.name}
            trailing={<RemoveButton name={spot.name} onPress={() => onChange(null)} />}
          />
        ) : (
          <ListRow icon="add" title={t('staffVideos.addSpot')} onPress={() => setIsPickerOpen(true)} />
        )}
      </RowGroup>
      <SpotPickerSheet
        isOpen={isPickerOpen}
        onSelect={({ id, name }) => onChange({ id, name })}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldFrame>
  );
}

export function ProductsField({ control }: { control: Control<VideoFormValues> }) {
  const { t } = useTranslation();
  const { value: products, onChange } = useController({ control, name: 'products' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const productIds = products.map((product) => product.id);

  function addProduct({ id, title }: VideoFormValues['products'][number]) {
    if (!productIds.includes(id)) onChange([...products, { id, title }]);
  }

  const removeProduct = (id: string) => onChange(products.filter((product) => product.id !== id));

  return (
    <FieldFrame label={t('videos.gear')} counter={`${products.length} / ${MAX_PRODUCT_COUNT}`}>
      <RowGroup>
        {products.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="pricetag"
            accent="accentCoral"
            title={title}
            trailing={<RemoveButton name={title} onPress={() => removeProduct(id)} />}
          />
        ))}
        {products.length < MAX_PRODUCT_COUNT && (
          <ListRow icon="add" title={t('staffVideos.addProduct')} onPress={() => setIsPickerOpen(true)} />
        )}
      </RowGroup>
      <ProductPickerSheet
        isOpen={isPickerOpen}
        selectedIds={productIds}
        onSelect={addProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldFrame>
  );
}
