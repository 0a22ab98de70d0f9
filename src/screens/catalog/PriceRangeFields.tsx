import { useTranslation } from 'react-i18next';
import type { FilterOptions } from '../../api/products';
import { AppText } from '../../components/AppText';
import { FieldRow } from '../../components/FieldRow';
import { TextField } from '../../components/TextField';
import { AMOUNT_INPUT_PROPS } from '../../constants/inputProps';
import { formatKurusInput } from '../../lib/parseKurus';
import { PRICE_BOUNDS, type PriceRange } from './usePriceRange';

/** The placeholders show the lowest and highest price on offer. */
export function PriceRangeFields({ priceRange, options }: { priceRange: PriceRange; options?: FilterOptions }) {
  const { t } = useTranslation();
  return (
    <FieldRow>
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
        />
      ))}
    </FieldRow>
  );
}
