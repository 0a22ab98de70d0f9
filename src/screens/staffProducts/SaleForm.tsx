import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEndSaleMutation, useSaveSaleMutation, type StaffProduct } from '../../api/staffProducts';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDateTime, toShopDay } from '../../i18n/dates';
import { confirmAction, showErrorToast, showToast } from '../../stores/overlays';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { ProductHeading } from './ProductHeading';
import { toSaleBody, toSaleFormValues, type SaleFormValues } from './saleFormValues';
import { SalePriceFields } from './SalePriceFields';

export function SaleForm({ product }: { product: StaffProduct }) {
  const { t } = useTranslation();
  const { id, sale, variants } = product;
  const [initialValues] = useState(() => toSaleFormValues(product, new Date()));
  const form = useForm({ defaultValues: initialValues });
  const { control, formState, handleSubmit } = form;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saleUpdate = useSaveSaleMutation(id);
  const saleEnding = useEndSaleMutation(id);

  function finishWith(message: string) {
    showToast(message);
    leaveScreen();
  }

  function saveSale(values: SaleFormValues) {
    const body = toSaleBody(values);
    if (body.prices.length === 0) showErrorToast(t('staffProducts.sale.priceRequired'));
    else saleUpdate.mutate(body, { onSuccess: () => finishWith(t('staffProducts.sale.saved')) });
  }

  async function endSale() {
    const isConfirmed = await confirmAction({
      title: t('staffProducts.sale.endTitle'),
      message: t('staffProducts.sale.endBody'),
      confirmLabel: t('staffProducts.sale.confirmEnd'),
      isDestructive: true,
    });
    if (isConfirmed) saleEnding.mutate(undefined, { onSuccess: () => finishWith(t('staffProducts.sale.ended')) });
  }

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
          <Controller
            control={control}
            name="startDay"
            render={({ field }) => (
              <DateField
                label={t('staffProducts.sale.startDay')}
                day={field.value}
                onChange={field.onChange}
                containerStyle={styles.day}
              />
            )}
          />
          <Controller
            control={control}
            name="endDay"
            rules={{ validate: validateEndDay }}
            render={({ field, fieldState }) => (
              <DateField
                label={t('staffProducts.sale.endDay')}
                error={fieldState.error?.message}
                day={field.value}
                onChange={field.onChange}
                containerStyle={styles.day}
              />
            )}
          />
        </Row>
        <RowGroup>
          <Controller
            control={control}
            name="notify"
            render={({ field }) => (
              <SwitchRow
                icon="notifications"
                accent="accentMustard"
                title={t('staffProducts.notify')}
                subtitle={t('staffProducts.sale.notifyHint')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
        {sale && (
          <Button
            label={t('staffProducts.sale.end')}
            variant="destructive"
            isLoading={saleEnding.isPending}
            onPress={() => void endSale()}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('staffProducts.sale.save')}
          isLoading={saleUpdate.isPending}
          onPress={() => void handleSubmit(saveSale)()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flex: 1 },
});
