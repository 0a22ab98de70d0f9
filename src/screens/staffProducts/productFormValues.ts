import type { ProductBody, StaffProduct, StaffVariant } from '../../api/staffProducts';
import type { Category } from '../../constants/categories';
import { DIMENSION_NAMES, type DimensionName } from '../../lib/dimensions';
import { formatKurusInput, parseKurus } from '../../lib/parseKurus';
import { getImageIds, toPhotoItems, type PhotoItem } from '../../lib/photoItems';
import type { PriceChange } from './confirmPriceCuts';
import { CATEGORY_DIMENSIONS, formatDimensionInput, parseDimension } from './dimensionInput';

export const MAX_PRICE_KURUS = 10_000_000;

/** Numbers are held as typed. Fields are named as in the request, so that a server problem lands beside its field. */
export interface VariantFormValues {
  /** Null for a new variant. */
  variantId: string | null;
  label: string;
  priceKurus: string;
  stock: string;
  dimensions: Record<DimensionName, string>;
}

export interface ProductFormValues {
  title: string;
  brand: string;
  /** Empty until staff choose one. */
  category: Category | '';
  description: string;
  photos: PhotoItem[];
  undersidePhotos: PhotoItem[];
  variants: VariantFormValues[];
  active: boolean;
  notify: boolean;
}

export const hasUndersideLayer = (category: ProductFormValues['category']) =>
  ['deck', 'trucks', 'wheels'].includes(category);

function mapDimensions<Value>(getValue: (name: DimensionName) => Value) {
  return Object.fromEntries(DIMENSION_NAMES.map((name) => [name, getValue(name)])) as Record<DimensionName, Value>;
}

export function toVariantFormValues(variant?: StaffVariant): VariantFormValues {
  return {
    variantId: variant?.id ?? null,
    label: variant?.label ?? '',
    priceKurus: variant ? formatKurusInput(variant.priceKurus) : '',
    stock: '',
    dimensions: mapDimensions((name) => formatDimensionInput(name, variant?.dimensions[name])),
  };
}

export function toProductFormValues(product?: StaffProduct): ProductFormValues {
  return {
    title: product?.title ?? '',
    brand: product?.brand ?? '',
    category: product?.category ?? '',
    description: product?.description ?? '',
    photos: toPhotoItems(product?.images ?? []),
    undersidePhotos: toPhotoItems(product?.undersideImage ? [product.undersideImage] : []),
    variants: product?.variants.map(toVariantFormValues) ?? [toVariantFormValues()],
    active: product?.active ?? true,
    notify: false,
  };
}

/** `values` must be valid. Only a new variant carries a stock. */
export function toProductBody({ photos, undersidePhotos, variants, ...fields }: ProductFormValues): ProductBody {
  const category = fields.category || 'other';
  const dimensionNames = CATEGORY_DIMENSIONS[category];
  return {
    ...fields,
    category,
    imageIds: getImageIds(photos),
    undersideImageId: hasUndersideLayer(category) ? (getImageIds(undersidePhotos)[0] ?? null) : null,
    variants: variants.map(({ variantId, label, priceKurus, stock, dimensions }) => ({
      ...(variantId ? { id: variantId } : { stock: Number(stock) }),
      label,
      priceKurus: parseKurus(priceKurus).kurus ?? 0,
      dimensions: mapDimensions((name) =>
        dimensionNames.includes(name) ? parseDimension(name, dimensions[name]) : null,
      ),
    })),
  };
}

/** `values` must be valid. */
export function listPriceChanges(product: StaffProduct, values: ProductFormValues): PriceChange[] {
  return toProductBody(values).variants.flatMap(({ id, label, priceKurus }) => {
    const savedVariant = product.variants.find((variant) => variant.id === id);
    return savedVariant ? { label, fromKurus: savedVariant.priceKurus, toKurus: priceKurus } : [];
  });
}
