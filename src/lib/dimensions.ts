/** Formats 8000 mils as `8.0"` and 8125 as `8.125"`. Skate sizes keep the decimal point in Turkish too. */
export function formatInches(mils: number): string {
  return `${mils % 1000 === 0 ? (mils / 1000).toFixed(1) : mils / 1000}"`;
}

const DIMENSION_FORMATTERS = {
  deckWidthMils: formatInches,
  axleWidthMils: formatInches,
  wheelDiameterMm: (value: number) => `${value} mm`,
  wheelHardnessA: (value: number) => `${value}A`,
  gripWidthMils: formatInches,
  boltLengthMils: formatInches,
  riserHeightMils: formatInches,
};

export type DimensionName = keyof typeof DIMENSION_FORMATTERS;

export const DIMENSION_NAMES = Object.keys(DIMENSION_FORMATTERS) as DimensionName[];

export const formatDimension = (name: DimensionName, value: number) => DIMENSION_FORMATTERS[name](value);
