import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { createRequiredRules } from '../../i18n/textRules';
import type { DimensionName } from '../../lib/dimensions';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { FormAmountField } from '../shared/FormAmountField';
import { CATEGORY_DIMENSIONS, DIMENSION_FIELDS, parseDimension } from './dimensionInput';
import { MAX_PRICE_KURUS, type ProductFormValues } from './productFormValues';

interface VariantFieldsProps {
  control: Control<ProductFormValues>;
  index: number;
  isNew: boolean;
}

export function VariantFields({ control, index, isNew }: VariantFieldsProps) {
  const { t } = useTranslation();
  const fieldStyle = useIsLargeText() ? styles.wideField : styles.field;
  const category = useWatch({ control, name: 'category' });
  const dimensionNames = category ? CATEGORY_DIMENSIONS[category] : [];

  function validateDimension(name: DimensionName, text: string) {
    const isValid = text.trim() === '' || parseDimension(name, text) !== null;
    return isValid || t('staffProducts.variants.dimensionInvalid', { example: DIMENSION_FIELDS[name].example });
  }

  return (
    <View style={styles.grid}>
      <FormTextField
        control={control}
        name={`variants.${index}.label`}
        rules={createRequiredRules()}
        label={t('staffProducts.variants.label')}
        maxLength={40}
        autoCorrect={false}
        containerStyle={fieldStyle}
      />
      <FormAmountField
        control={control}
        name={`variants.${index}.priceKurus`}
        label={t('staffProducts.variants.price')}
        placeholder="0,00"
        maxKurus={MAX_PRICE_KURUS}
        containerStyle={fieldStyle}
      />
      {isNew && (
        <FormTextField
          control={control}
          name={`variants.${index}.stock`}
          rules={{ pattern: { value: /^\s*\d*\s*$/, message: t('staffProducts.stock.amountInvalid') } }}
          label={t('staffProducts.variants.initialStock')}
          placeholder="0"
          keyboardType="number-pad"
          maxLength={6}
          containerStyle={fieldStyle}
        />
      )}
      {dimensionNames.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={`variants.${index}.dimensions.${name}`}
          rules={{ validate: (text) => typeof text === 'string' && validateDimension(name, text) }}
          label={t(`catalog.dimensions.${name}`)}
          placeholder={t('staffProducts.variants.example', { example: DIMENSION_FIELDS[name].example })}
          keyboardType="decimal-pad"
          trailing={<AppText color="textMuted">{t(`staffProducts.units.${DIMENSION_FIELDS[name].unit}`)}</AppText>}
          containerStyle={fieldStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
  wideField: { flexBasis: '100%' },
});
