import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShopRules } from '../../api/shopConfig';
import type { StaffVariant } from '../../api/staffProducts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { formatKurus } from '../../lib/money';
import { formatKurusInput, parseKurus } from '../../lib/parseKurus';
import { FormAmountField } from '../shared/FormAmountField';
import { applyDiscount, getReferencePriceKurus, type SaleFormValues } from './saleFormValues';

const DISCOUNT_PERCENTS = [10, 20, 30, 50];

/** What shoppers will see beside the sale price. */
function SalePricePreview({ variant, salePriceKurus }: { variant: StaffVariant; salePriceKurus: number }) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const referenceKurus = getReferencePriceKurus(variant, salePriceKurus);
  const isDiscountShown = salePriceKurus < referenceKurus;
  return (
    <AppText variant="caption" color={isDiscountShown ? 'accentLime' : 'accentMustard'}>
      {t(isDiscountShown ? 'staffProducts.sale.discountShown' : 'staffProducts.sale.discountHidden', {
        ...rules,
        price: formatKurus(referenceKurus),
      })}
    </AppText>
  );
}

function SalePriceField({ control, variant }: { control: Control<SaleFormValues>; variant: StaffVariant }) {
  const { t } = useTranslation();
  const { id, label, priceKurus } = variant;
  const salePriceKurus = parseKurus(useWatch({ control, name: `prices.${id}` }) ?? '').kurus;

  return (
    <View style={styles.field}>
      <FormAmountField
        control={control}
        name={`prices.${id}`}
        label={t('staffProducts.sale.price', { label })}
        hint={t('staffProducts.sale.regularPrice', { price: formatKurus(priceKurus) })}
        placeholder={t('staffProducts.sale.notInSale')}
        maxKurus={priceKurus - 1}
        isOptional
      />
      {salePriceKurus !== undefined && salePriceKurus < priceKurus && (
        <SalePricePreview variant={variant} salePriceKurus={salePriceKurus} />
      )}
    </View>
  );
}

interface SalePriceFieldsProps {
  form: UseFormReturn<SaleFormValues>;
  variants: StaffVariant[];
}

export function SalePriceFields({ form: { control, setValue }, variants }: SalePriceFieldsProps) {
  const { t } = useTranslation();
  const rules = useShopRules();

  function discountAll(percent: number) {
    for (const { id, priceKurus } of variants) {
      setValue(`prices.${id}`, formatKurusInput(applyDiscount(priceKurus, percent)), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Card style={styles.card}>
      <ChipGroup>
        {DISCOUNT_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            role="button"
            label={t('catalog.price.discount', { percent })}
            onPress={() => discountAll(percent)}
          />
        ))}
      </ChipGroup>
      {variants.map((variant) => (
        <SalePriceField key={variant.id} control={control} variant={variant} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('staffProducts.sale.previousPriceRule', { replace: rules })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  field: { gap: 2 },
});
