import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndSaleMutation, useSaveSaleMutation, type StaffProduct } from '../../api/staffProducts';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { formatDateTime, toShopDay } from '../../i18n/dates';
import { showErrorToast } from '../../stores/overlays';
import { DestructiveButton } from '../shared/DestructiveButton';
import { FormDateField } from '../shared/FormDateField';
import { FormSwitchRow } from '../shared/FormSwitchRow';
import { useFormSubmit } from '../shared/useFormSubmit';
import { confirmPriceCuts } from './confirmPriceCuts';
import { ProductHeading } from './ProductHeading';
import { listNewSalePrices, toSaleBody, toSaleFormValues, type SaleFormValues } from './saleFormValues';
import { SalePriceFields } from './SalePriceFields';

export function SaleForm({ product }: { product: StaffProduct }) {
  const { t } = useTranslation();
  const { id, sale, variants } = product;
  const form = useForm({ defaultValues: toSaleFormValues(product, new Date()) });
  const { control } = form;
  const saveMutation = useSaveSaleMutation(id);
  const endMutation = useEndSaleMutation(id);

  const prices = useWatch({ control, name: 'prices' });
  // The server announces a sale when it starts, and a running one only starts again with a new price.
  const canNotify = !sale?.isRunning || listNewSalePrices(variants, prices).length > 0;

  async function checkPrices(values: SaleFormValues): Promise<boolean> {
    if (toSaleBody(values).prices.length > 0) return confirmPriceCuts(listNewSalePrices(variants, values.prices));
    showErrorToast(t('staffProducts.sale.priceRequired'));
    return false;
  }

  const { submitForm, leaveWithToast } = useFormSubmit(form, saveMutation, toSaleBody, { shouldSave: checkPrices });

  const validateEndDay = (endDay: string, { startDay }: SaleFormValues) =>
    (endDay >= startDay && endDay >= toShopDay(new Date())) || t('staffProducts.sale.endDayInvalid');

  return (
    <>
      <ScrollBody>
        <ProductHeading product={product} />
        {sale && (
          <Notice
            tone={sale.isRunning ? 'success' : 'info'}
            title={t(sale.isRunning ? 'staffProducts.sale.running' : 'staffProducts.sale.scheduled')}
            message={`${formatDateTime(sale.startsAt)} – ${formatDateTime(sale.endsAt)}`}
          />
        )}
        <SalePriceFields form={form} variants={variants} />
        <FieldRow>
          <FormDateField control={control} name="startDay" rules={{ deps: 'endDay' }} label={t('staff.firstDay')} />
          <FormDateField
            control={control}
            name="endDay"
            rules={{ validate: validateEndDay }}
            label={t('staff.lastDay')}
          />
        </FieldRow>
        {canNotify && (
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="notify"
              icon="notifications"
              accent="accentMustard"
              title={t('staffProducts.notify')}
              subtitle={t('staffProducts.sale.notifyHint')}
            />
          </RowGroup>
        )}
        {sale && (
          <DestructiveButton
            label={t('staffProducts.sale.end')}
            confirmation={{
              title: t('staffProducts.sale.endTitle'),
              message: t('staffProducts.sale.endBody'),
              confirmLabel: t('staffProducts.sale.confirmEnd'),
            }}
            isLoading={endMutation.isPending}
            onConfirm={() =>
              endMutation.mutate(undefined, {
                onSuccess: () => leaveWithToast(t('staffProducts.sale.ended')),
                onError: showErrorToast,
              })
            }
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={t('staffProducts.sale.save')} isLoading={saveMutation.isPending} onPress={submitForm} />
      </ActionBar>
    </>
  );
}
