import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShopRules } from '../../api/shopConfig';
import type { StaffVariant } from '../../api/staffProducts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { formatKurus } from '../../lib/money';
import { formatKurusInput } from '../../lib/parseKurus';
import { FormAmountField } from '../shared/FormAmountField';
import { applyDiscount, type SaleFormValues } from './saleFormValues';

const DISCOUNT_PERCENTS = [10, 20, 30, 50];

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
      {variants.map(({ id, label, priceKurus, lowestRecentPriceKurus }) => (
        <FormAmountField
          key={id}
          control={control}
          name={`prices.${id}`}
          label={t('staffProducts.sale.price', { label })}
          hint={t('staffProducts.sale.priceHint', {
            ...rules,
            regular: formatKurus(priceKurus),
            lowest: formatKurus(lowestRecentPriceKurus),
          })}
          placeholder={t('staffProducts.sale.notInSale')}
          maxKurus={priceKurus - 1}
          isOptional
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('staffProducts.sale.previousPriceRule', { replace: rules })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
});
