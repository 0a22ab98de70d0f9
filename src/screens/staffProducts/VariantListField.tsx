import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffVariant } from '../../api/staffProducts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormSectionHeader } from '../../components/FormSectionHeader';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { confirmAction } from '../../stores/overlays';
import { toVariantFormValues, type ProductFormValues } from './productFormValues';
import { VariantFields } from './VariantFields';

const MAX_VARIANT_COUNT = 40;

interface VariantListFieldProps {
  form: UseFormReturn<ProductFormValues>;
  savedVariants: StaffVariant[];
}

export function VariantListField({ form: { control, getValues }, savedVariants }: VariantListFieldProps) {
  const { t } = useTranslation();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'variants' });

  async function removeVariant(index: number, savedVariant?: StaffVariant) {
    const isConfirmed =
      !savedVariant ||
      (await confirmAction({
        title: t('staffProducts.variants.removeTitle', { label: savedVariant.label }),
        message: t('staffProducts.variants.removeBody', { stock: savedVariant.stock }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) remove(index);
  }

  // Sizes of one product usually share a price.
  const appendVariant = () =>
    append({ ...toVariantFormValues(), priceKurus: getValues('variants').at(-1)?.priceKurus ?? '' });

  return (
    <View style={styles.list}>
      <FormSectionHeader title={t('staffProducts.variants.title')} hint={t('staffProducts.variants.hint')} />
      {fields.map(({ id: key, variantId }, index) => {
        const savedVariant = savedVariants.find((variant) => variant.id === variantId);
        const name = t('staffProducts.variants.name', { position: index + 1 });
        return (
          <View key={key} role="group" aria-label={name}>
            <Card style={styles.card}>
              <Row gap={0} style={styles.cardHeader}>
                <AppText variant="rowLabel" style={styles.cardTitle}>
                  {name}
                  {savedVariant && (
                    <AppText color="textMuted">
                      {' '}
                      · {t('staffProducts.stockCount', { stock: savedVariant.stock })}
                    </AppText>
                  )}
                </AppText>
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    variant="plain"
                    color="textSecondary"
                    label={t('staffProducts.variants.moveUp', { name })}
                    onPress={() => move(index, index - 1)}
                  />
                )}
                {fields.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    variant="plain"
                    color="accentCoral"
                    label={t('staffProducts.variants.remove', { name })}
                    onPress={() => void removeVariant(index, savedVariant)}
                  />
                )}
              </Row>
              <VariantFields control={control} index={index} isNew={variantId === null} />
            </Card>
          </View>
        );
      })}
      {fields.length < MAX_VARIANT_COUNT && (
        <Button
          label={t('staffProducts.variants.add')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={appendVariant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { gap: 0, padding: 14, paddingTop: spacing.xs },
  cardHeader: { minHeight: 44, marginRight: -spacing.md },
  cardTitle: { flex: 1 },
});
