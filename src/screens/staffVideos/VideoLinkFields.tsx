import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProductPickerSheet } from '../shared/ProductPickerSheet';
import { SpotPickerSheet } from '../shared/SpotPickerSheet';
import type { VideoFormValues } from './videoForm';

const MAX_PRODUCT_COUNT = 10;

function usePicker() {
  const [isOpen, setIsOpen] = useState(false);
  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return { isOpen, openPicker, closePicker: () => setIsOpen(false) };
}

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
  const { isOpen, openPicker, closePicker } = usePicker();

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
          <ListRow icon="add" title={t('staffVideos.addSpot')} onPress={openPicker} />
        )}
      </RowGroup>
      <SpotPickerSheet isOpen={isOpen} onSelect={({ id, name }) => onChange({ id, name })} onClose={closePicker} />
    </FieldFrame>
  );
}

export function ProductsField({ control }: { control: Control<VideoFormValues> }) {
  const { t } = useTranslation();
  const { value: products, onChange } = useController({ control, name: 'products' }).field;
  const { isOpen, openPicker, closePicker } = usePicker();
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
          <ListRow icon="add" title={t('staffVideos.addProduct')} onPress={openPicker} />
        )}
      </RowGroup>
      <ProductPickerSheet isOpen={isOpen} selectedIds={productIds} onSelect={addProduct} onClose={closePicker} />
    </FieldFrame>
  );
}
