import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FilterOptions, ProductFilters } from '../../api/products';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { spacing } from '../../constants/theme';
import {
  DIMENSION_FILTERS,
  formatFilterValue,
  getSelectedValues,
  toggleFilterValue,
  type FilterValue,
  type ListFilterName,
} from './filters';

interface FilterGroupsProps {
  options: FilterOptions;
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
}

/** A group of chips for each attribute that has more than one value to choose from. */
export function FilterGroups({ options, filters, onChange }: FilterGroupsProps) {
  const { t } = useTranslation();
  const groups: { name: ListFilterName; title: string; values: FilterValue[] }[] = [
    { name: 'brand', title: t('catalog.filters.brand'), values: options.brands },
    ...DIMENSION_FILTERS.map((name) => ({ name, title: t(`catalog.dimensions.${name}`), values: options[name] })),
    { name: 'size', title: t('catalog.filters.size'), values: options.sizes },
  ];

  return groups
    .filter((group) => group.values.length > 1)
    .map(({ name, title, values }) => (
      <View key={name} role="group" aria-label={title} style={styles.group}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <ChipGroup>
          {values.map((value) => (
            <Chip
              key={value}
              role="checkbox"
              label={formatFilterValue(name, value)}
              isSelected={getSelectedValues(filters, name).includes(value)}
              onPress={() => onChange(toggleFilterValue(filters, name, value))}
            />
          ))}
        </ChipGroup>
      </View>
    ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.xs },
});
