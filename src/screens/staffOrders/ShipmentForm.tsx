import { Fragment } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShipmentMutation, type Shipment, type StaffOrderSummary } from '../../api/staffOrders';
import { useShopSettingsQuery, type Carrier } from '../../api/staffSettings';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { createRequiredRules } from '../../i18n/textRules';
import { showToast } from '../../stores/overlays';
import { deleteShipmentDraft, updateShipmentDraft, useShipmentDraftsStore } from '../../stores/shipmentDrafts';
import { useShippingStore } from '../../stores/shipping';
import { toCarrierOptions } from '../shared/carrierOptions';
import { FormSelectField } from '../shared/FormSelectField';
import { SectionFallback } from '../shared/SectionFallback';
import { showFormError } from '../shared/showFormError';

interface ShipmentFormProps {
  order: Pick<StaffOrderSummary, 'id' | 'reference'>;
  /** With it, the form corrects this shipment instead of shipping the order. */
  shipment?: Shipment;
  /** Puts the two fields side by side. */
  isOnCard?: boolean;
  onSaved?: () => void;
}

function ShipmentFields({ order, shipment, isOnCard, onSaved, carriers }: ShipmentFormProps & { carriers: Carrier[] }) {
  const { t } = useTranslation();
  const mutation = useShipmentMutation(order.id, shipment !== undefined);
  const options = toCarrierOptions(carriers, shipment?.carrier);
  const lastCarrierId = useShippingStore((state) => state.lastCarrierId);
  const defaultCarrierId = options.find((option) => option.value === lastCarrierId)?.value ?? '';
  const draft = useShipmentDraftsStore((state) => state.draftsByOrderId[order.id]);
  const form = useForm<Shipment>({ values: shipment ?? { carrier: defaultCarrierId, trackingNo: '', ...draft } });

  const createFieldRules = (name: keyof Shipment) => ({
    ...createRequiredRules(),
    onChange: shipment ? undefined : () => updateShipmentDraft(order.id, { [name]: form.getValues(name) }),
  });

  const submitShipment = form.handleSubmit(async (values) => {
    try {
      await mutation.mutateAsync(values);
    } catch (error) {
      showFormError(form, error);
      return;
    }
    deleteShipmentDraft(order.id);
    useShippingStore.setState({ lastCarrierId: values.carrier });
    showToast(shipment ? t('common.saved') : t('staffOrders.shipment.shipped', { reference: order.reference }));
    onSaved?.();
  });

  const Fields = isOnCard ? FieldRow : Fragment;
  return (
    <View style={styles.form}>
      <Fields>
        <FormSelectField
          control={form.control}
          name="carrier"
          rules={createFieldRules('carrier')}
          label={t('staffOrders.shipment.carrier')}
          options={options}
        />
        <FormTextField
          control={form.control}
          name="trackingNo"
          rules={createFieldRules('trackingNo')}
          label={t('staffOrders.shipment.trackingNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={50}
        />
      </Fields>
      <Button
        isCompact={isOnCard}
        label={shipment ? t('common.save') : t('staffOrders.shipment.ship')}
        icon={shipment ? undefined : 'paper-plane'}
        isLoading={mutation.isPending}
        onPress={() => void submitShipment()}
      />
    </View>
  );
}

export function ShipmentForm(props: ShipmentFormProps) {
  const settingsQuery = useShopSettingsQuery();
  if (!settingsQuery.data) return <SectionFallback query={settingsQuery} height={128} />;
  return <ShipmentFields {...props} carriers={settingsQuery.data.carriers} />;
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
