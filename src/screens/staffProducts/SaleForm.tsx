import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEndSaleMutation, useSaveSaleMutation, type StaffProduct } from '../../api/staffProducts';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScrollBody } from '../../components/ScrollBody';
import { formatDateTime, toShopDay } from '../../i18n/dates';
import { showErrorToast } from '../../stores/overlays';
import { DestructiveButton } from '../shared/DestructiveButton';
import { FormDateField } from '../shared/FormDateField';
import { FormSwitchRow } from '../shared/FormSwitchRow';
import { useFormSubmit } from '../shared/useFormSubmit';
import { ProductHeading } from './ProductHeading';
import { toSaleBody, toSaleFormValues, type SaleFormValues } from './saleFormValues';
import { SalePriceFields } from './SalePriceFields';

export function SaleForm({ product }: { product: StaffProduct }) {
  const { t } = useTranslation();
  const { id, sale, variants } = product;
  const form = useForm({ defaultValues: toSaleFormValues(product, new Date()) });
  const { control } = form;
  const saveMutation = useSaveSaleMutation(id);
  const endMutation = useEndSaleMutation(id);

  function checkPrices(values: SaleFormValues): boolean {
    const hasPrice = toSaleBody(values).prices.length > 0;
    if (!hasPrice) showErrorToast(t('staffProducts.sale.priceRequired'));
    return hasPrice;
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
        <Row style={styles.days}>
          <FormDateField
            control={control}
            name="startDay"
            rules={{ deps: 'endDay' }}
            label={t('staff.firstDay')}
            containerStyle={styles.day}
          />
          <FormDateField
            control={control}
            name="endDay"
            rules={{ validate: validateEndDay }}
            label={t('staff.lastDay')}
            containerStyle={styles.day}
          />
        </Row>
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

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flex: 1 },
});
