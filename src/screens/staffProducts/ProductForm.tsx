import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductBody, StaffProduct } from '../../api/staffProducts';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScrollBody } from '../../components/ScrollBody';
import { confirmAction } from '../../stores/overlays';
import { FormSwitchRow } from '../shared/FormSwitchRow';
import { useFormSubmit } from '../shared/useFormSubmit';
import { confirmPriceCuts } from './confirmPriceCuts';
import { ProductDetailsFields } from './ProductDetailsFields';
import { listPriceChanges, toProductBody, toProductFormValues, type ProductFormValues } from './productFormValues';
import { VariantListField } from './VariantListField';

interface ProductFormProps {
  /** Absent for a new product. */
  product?: StaffProduct;
  saveMutation: UseMutationResult<StaffProduct, Error, ProductBody>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProductForm({ product, saveMutation, children }: ProductFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toProductFormValues(product) });
  const { control } = form;
  const isActive = useWatch({ control, name: 'active' });
  const isNeverPublished = !product || product.status === 'draft';
  const isPublishing = isActive && isNeverPublished;

  async function confirmChanges(values: ProductFormValues) {
    if (!product || isNeverPublished) return true;
    if (values.active || !product.active) return confirmPriceCuts(listPriceChanges(product, values));
    return confirmAction({
      title: t('staffProducts.archiveTitle'),
      message: t('staffProducts.archiveBody'),
      confirmLabel: t('staffProducts.archive'),
      isDestructive: true,
    });
  }

  const { submitForm } = useFormSubmit(form, saveMutation, toProductBody, {
    savedMessage: isPublishing ? t('staffProducts.published') : undefined,
    shouldSave: confirmChanges,
  });

  return (
    <>
      <ScrollBody>
        {children}
        <ProductDetailsFields control={control} />
        <VariantListField form={form} savedVariants={product?.variants ?? []} />
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="active"
            icon="storefront"
            accent="accentLime"
            title={t('staffProducts.statuses.published')}
            subtitle={t(isNeverPublished ? 'staffProducts.draftHint' : 'staffProducts.archiveHint')}
          />
          {isPublishing && (
            <FormSwitchRow
              control={control}
              name="notify"
              icon="notifications"
              accent="accentMustard"
              title={t('staffProducts.notify')}
              subtitle={t('staffProducts.notifyHint')}
            />
          )}
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t(isPublishing ? 'staffProducts.publish' : 'common.save')}
          isLoading={saveMutation.isPending}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}
