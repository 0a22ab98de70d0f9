import provinces from './data/provinces.json' with { type: 'json' };

export interface Province {
  name: string;
  districts: string[];
}

export const PROVINCES: Province[] = provinces;

/** Removes case, diacritics and spacing, so that "KADIKOY" equals "Kadıköy". */
const normalizePlaceName = (name: string) =>
  name
    .normalize('NFKD')
    .replaceAll(/[\p{Mark}\s]/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i');

const isSamePlaceName = (left: string, right: string) => normalizePlaceName(left) === normalizePlaceName(right);

export function findProvince(name: string): Province | undefined {
  return PROVINCES.find((province) => isSamePlaceName(province.name, name));
}

export function findDistrict(province: Province, name: string): string | undefined {
  return province.districts.find((district) => isSamePlaceName(district, name));
}
