import type { Category } from '../../../src/modules/catalog/categories.ts';
import type { VariantInput } from '../../../src/modules/catalog/staffSchemas.ts';

export interface DemoProduct {
  /** The file name prefix of the product's images in assets/products. */
  fileStem: string;
  title: string;
  brand: string;
  category: Category;
  description: string;
  ageDays: number;
  variants: VariantInput[];
  /** Applies to every variant. */
  salePriceKurus?: number;
}

/** Formats 8000 as `8.0"` and 8125 as `8.125"`. */
export const formatInches = (mils: number) => `${(mils / 1000).toLocaleString('en', { minimumFractionDigits: 1 })}"`;

export function createDeckVariants(priceKurus: number, stockByWidthMils: Record<number, number>): VariantInput[] {
  return Object.entries(stockByWidthMils).map(([width, stock]) => ({
    label: formatInches(Number(width)),
    priceKurus,
    stock,
    dimensions: { deckWidthMils: Number(width) },
  }));
}

export function createLabelledVariants(priceKurus: number, stockByLabel: Record<string, number>): VariantInput[] {
  return Object.entries(stockByLabel).map(([label, stock]) => ({ label, priceKurus, stock }));
}
