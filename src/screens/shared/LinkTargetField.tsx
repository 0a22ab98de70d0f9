import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { createCategoryOptions } from './categoryOptions';
import type { LinkTarget } from './linkTargets';
import { ProductPickerSheet } from './ProductPickerSheet';
import { SelectField } from './SelectField';

const TARGET_ICONS = {
  catalog: 'storefront',
  category: 'grid',
  product: 'pricetag',
  sale: 'flame',
  search: 'search',
  builder: 'construct',
} as const;

const TARGET_TYPES = Object.keys(TARGET_ICONS) as LinkTarget['type'][];

function createTarget(type: LinkTarget['type']): LinkTarget {
  if (type === 'category') return { type, category: 'deck' };
  if (type === 'product') return { type, productId: '' };
  if (type === 'search') return { type, query: '' };
  return { type };
}

interface LinkTargetFieldProps {
  value: LinkTarget;
  onChange: (target: LinkTarget) => void;
  /** The title of the product that `value` refers to when the form opens. */
  initialProductTitle?: string | null;
  /** Shown under the product or search field; validate with `isLinkTargetComplete`. */
  error?: string;
}

/** Chooses what a banner or a campaign opens. It renders sibling fields, for a parent with a gap. */
export function LinkTargetField({ value, onChange, initialProductTitle, error }: LinkTargetFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [productTitle, setProductTitle] = useState(initialProductTitle ?? undefined);

  return (
    <>
      <SelectField
        label={t('catalog.linkTarget.label')}
        options={TARGET_TYPES.map((type) => ({
          value: type,
          title: t(`catalog.linkTarget.types.${type}`),
          icon: TARGET_ICONS[type],
        }))}
        value={value.type}
        onChange={(type) => type !== value.type && onChange(createTarget(type))}
      />
      {value.type === 'category' && (
        <SelectField
          label={t('catalog.linkTarget.category')}
          options={createCategoryOptions(t)}
          value={value.category}
          onChange={(category) => onChange({ type: 'category', category })}
        />
      )}
      {value.type === 'search' && (
        <TextField
          label={t('catalog.linkTarget.query')}
          value={value.query}
          maxLength={40}
          autoCapitalize="none"
          error={error}
          onChangeText={(query) => onChange({ type: 'search', query })}
        />
      )}
      {value.type === 'product' && (
        <>
          <PickerField
            label={t('catalog.linkTarget.product')}
            valueText={value.productId ? productTitle : undefined}
            error={error}
            onPress={() => setIsPickerOpen(true)}
          />
          <ProductPickerSheet
            isOpen={isPickerOpen}
            selectedIds={[value.productId]}
            onClose={() => setIsPickerOpen(false)}
            onSelect={(product) => {
              setProductTitle(product.title);
              onChange({ type: 'product', productId: product.id });
            }}
          />
        </>
      )}
    </>
  );
}
