import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductBody, StaffProduct } from '../../api/staffProducts';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { setFieldErrors } from '../../i18n/errorMessages';
import { confirmAction, showErrorToast, showToast } from '../../stores/overlays';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { ProductDetailsFields } from './ProductDetailsFields';
import { toProductBody, toProductFormValues, type ProductFormValues } from './productFormValues';
import { VariantListField } from './VariantListField';

interface ProductFormProps {
  /** Absent for a new product. */
  product?: StaffProduct;
  onSave: (body: ProductBody, initialBody: ProductBody) => Promise<unknown>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProductForm({ product, onSave, children }: ProductFormProps) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => toProductFormValues(product));
  const form = useForm({ defaultValues: initialValues });
  const { control, formState } = form;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const isActive = useWatch({ control, name: 'active' });
  const isNeverPublished = !product || product.status === 'draft';

  const confirmArchiving = () =>
    confirmAction({
      title: t('staffProducts.archiveTitle'),
      message: t('staffProducts.archiveBody'),
      confirmLabel: t('staffProducts.archive'),
      isDestructive: true,
    });

  async function saveProduct(values: ProductFormValues) {
    if (product?.active && !values.active && !(await confirmArchiving())) return;
    try {
      await onSave(toProductBody(values), toProductBody(initialValues));
      showToast(t('common.saved'));
      leaveScreen();
    } catch (error) {
      setFieldErrors(form, error);
    }
  }

  function submitForm() {
    // A server problem on a path without an input, such as `variants`, would otherwise block every later submit.
    form.clearErrors();
    void form.handleSubmit(saveProduct, () => showErrorToast(t('errors.validation_failed')))();
  }

  return (
    <>
      <ScrollBody>
        {children}
        <ProductDetailsFields control={control} />
        <VariantListField form={form} savedVariants={product?.variants ?? []} />
        <RowGroup>
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                icon="storefront"
                accent="accentLime"
                title={t('staffProducts.statuses.published')}
                subtitle={t(isNeverPublished ? 'staffProducts.draftHint' : 'staffProducts.archiveHint')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {isActive && isNeverPublished && (
            <Controller
              control={control}
              name="notify"
              render={({ field }) => (
                <SwitchRow
                  icon="notifications"
                  accent="accentMustard"
                  title={t('staffProducts.notify')}
                  subtitle={t('staffProducts.notifyHint')}
                  isOn={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )}
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t(isActive && isNeverPublished ? 'staffProducts.publish' : 'common.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}
