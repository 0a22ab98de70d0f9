import type { Category } from '../../constants/categories';
import type { DimensionName } from '../../lib/dimensions';

export const CATEGORY_DIMENSIONS: Record<Category, DimensionName[]> = {
  deck: ['deckWidthMils'],
  trucks: ['axleWidthMils'],
  wheels: ['wheelDiameterMm', 'wheelHardnessA'],
  griptape: ['gripWidthMils'],
  complete: ['deckWidthMils', 'axleWidthMils', 'wheelDiameterMm', 'wheelHardnessA'],
  other: ['boltLengthMils', 'riserHeightMils'],
  bearings: [],
  apparel: [],
};

export const DIMENSION_FIELDS = {
  deckWidthMils: { unit: 'inch', example: '8.25' },
  axleWidthMils: { unit: 'inch', example: '8.0' },
  gripWidthMils: { unit: 'inch', example: '9' },
  boltLengthMils: { unit: 'inch', example: '1.125' },
  riserHeightMils: { unit: 'inch', example: '0.125' },
  wheelDiameterMm: { unit: 'mm', example: '54' },
  wheelHardnessA: { unit: 'shoreA', example: '99' },
} as const;

const UNITS = {
  inch: { pattern: /^(\d{1,2}|\d{0,2}[.,]\d{1,3})\s*(?:["”″]|''|inç?)?$/, scale: 1000 },
  mm: { pattern: /^(\d{1,3})\s*(?:mm)?$/i, scale: 1 },
  shoreA: { pattern: /^(\d{1,3})\s*a?$/i, scale: 1 },
};

/** Returns the stored integer for text in the field's unit, or null for empty or unreadable text. */
export function parseDimension(name: DimensionName, text: string): number | null {
  const { pattern, scale } = UNITS[DIMENSION_FIELDS[name].unit];
  const numberText = pattern.exec(text.trim())?.[1];
  return numberText ? Math.round(Number(numberText.replace(',', '.')) * scale) : null;
}

export function formatDimensionInput(name: DimensionName, value: number | null | undefined): string {
  return value ? String(value / UNITS[DIMENSION_FIELDS[name].unit].scale) : '';
}
