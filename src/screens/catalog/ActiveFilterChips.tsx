import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductFilters } from '../../api/products';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import type { ActiveFilter } from './filters';

interface ActiveFilterChipsProps {
  activeFilters: ActiveFilter[];
  onChange: (filters: ProductFilters) => void;
}

export function ActiveFilterChips({ activeFilters, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  if (activeFilters.length === 0) return null;

  return (
    <ChipRow>
      {activeFilters.map(({ key, label, remainingFilters }) => (
        <AnimatedPressable
          key={key}
          aria-label={t('catalog.filters.remove', { filter: label })}
          hitSlop={4}
          onPress={() => onChange(remainingFilters)}
          style={styles.chip}
        >
          <AppText variant="chipLabel">{label}</AppText>
          <Icon name="close" size={15} color="textSecondary" />
        </AnimatedPressable>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 13,
    paddingRight: 10,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
});
