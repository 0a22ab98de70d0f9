import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FilterOptions } from '../../api/products';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { AMOUNT_INPUT_PROPS } from '../../constants/inputProps';
import { spacing } from '../../constants/theme';
import { formatKurusInput } from '../../lib/parseKurus';
import { PRICE_BOUNDS, type PriceRange } from './usePriceRange';

/** The placeholders show the lowest and highest price on offer. */
export function PriceRangeFields({ priceRange, options }: { priceRange: PriceRange; options?: FilterOptions }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.sm} style={styles.row}>
      {PRICE_BOUNDS.map((bound) => (
        <TextField
          key={bound}
          label={t(`catalog.filters.${bound}`)}
          value={priceRange.texts[bound]}
          placeholder={options?.[bound] ? formatKurusInput(options[bound]) : undefined}
          error={priceRange.errors[bound]}
          {...AMOUNT_INPUT_PROPS}
          maxLength={12}
          leading={
            <AppText variant="bodyLarge" color="textSecondary">
              ₺
            </AppText>
          }
          onChangeText={(text) => priceRange.setText(bound, text)}
          containerStyle={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', marginTop: spacing.xs },
  field: { flex: 1 },
});
