import type { TFunction } from 'i18next';
import { CATEGORIES, CATEGORY_STYLES, type Category } from '../../constants/categories';
import type { Option } from './OptionSheet';

export function createCategoryOptions(t: TFunction): Option<Category>[] {
  return CATEGORIES.map((value) => ({ value, title: t(`catalog.categories.${value}`), ...CATEGORY_STYLES[value] }));
}
