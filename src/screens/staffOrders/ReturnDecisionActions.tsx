import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReturnDecisionMutation, type OrderReturn, type StaffOrder } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { FormTextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { createRequiredRules } from '../../i18n/textRules';
import { showToast } from '../../stores/overlays';
import { Sheet } from '../shared/Sheet';
import { RefundNotice, RestockSwitch } from './RefundTerms';

export function ReturnDecisionActions({ order, request }: { order: StaffOrder; request: OrderReturn }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'accept' | 'refuse' | null>(null);
  const [restock, setRestock] = useState(request.reason !== 'damaged');
  const refusalForm = useForm({ defaultValues: { refusalReason: '' } });
  const mutation = useReturnDecisionMutation(order.id, request.id, ({ status }) =>
    showToast(t(`staffOrders.returns.${status}`)),
  );
  const closeSheet = () => setOpenSheet(null);
  const submitRefusal = refusalForm.handleSubmit((values) => mutation.mutate({ status: 'refused', ...values }));

  const acceptButton = (
    <Button
      label={t('staffOrders.returns.acceptConfirm')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ status: 'accepted', restock })}
    />
  );
  const refuseButton = (
    <Button
      variant="destructive"
      label={t('staffOrders.returns.refuseConfirm')}
      isLoading={mutation.isPending}
      onPress={() => void submitRefusal()}
    />
  );
  return (
    <Row gap={spacing.sm}>
      <Button
        isCompact
        variant="secondary"
        label={t('staffOrders.returns.refuse')}
        onPress={() => setOpenSheet('refuse')}
        style={styles.button}
      />
      <Button
        isCompact
        label={t('staffOrders.returns.accept')}
        onPress={() => setOpenSheet('accept')}
        style={styles.button}
      />
      <Sheet
        isOpen={openSheet === 'accept'}
        title={t('staffOrders.returns.acceptTitle')}
        onClose={closeSheet}
        footer={acceptButton}
      >
        <AppText color="textSecondary">{t('staffOrders.returns.acceptHint')}</AppText>
        <RefundNotice order={order} amountKurus={request.refundKurus} />
        <RestockSwitch isOn={restock} onChange={setRestock} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'refuse'}
        title={t('staffOrders.returns.refuseTitle')}
        onClose={closeSheet}
        footer={refuseButton}
      >
        <FormTextField
          multiline
          control={refusalForm.control}
          name="refusalReason"
          rules={createRequiredRules(3)}
          label={t('staffOrders.returns.refusalReason')}
          hint={t('staffOrders.returns.refusalHint')}
          maxLength={300}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
