import { useTranslation } from 'react-i18next';
import { useChargeResolutionMutation, type StaffOrder, type UnknownCharge } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { formatDateTime } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';
import { confirmAction, showToast } from '../../stores/overlays';
import { CopyRow } from '../shared/CopyRow';

/** Lets staff record what iyzico's panel shows for a charge about which its API gives no answer. */
export function UnknownChargeCard({ order, charge }: { order: StaffOrder; charge: UnknownCharge }) {
  const { t } = useTranslation();
  const mutation = useChargeResolutionMutation(order.id, charge.id, () =>
    showToast(t('staffOrders.unknownCharge.done')),
  );
  const amount = formatKurus(order.totalKurus);

  function renderAnswerButton(answer: 'charged' | 'notCharged') {
    const isCharged = answer === 'charged';

    async function confirmAnswer() {
      const isConfirmed = await confirmAction({
        title: t(`staffOrders.unknownCharge.${answer}.title`),
        message: t(`staffOrders.unknownCharge.${answer}.body`, { amount, paymentId: charge.providerPaymentId }),
        confirmLabel: t(`staffOrders.unknownCharge.${answer}.confirm`),
      });
      if (isConfirmed) mutation.mutate(isCharged);
    }

    return (
      <Button
        isCompact
        variant="secondary"
        icon={isCharged ? 'checkmark' : 'close'}
        label={t(`staffOrders.unknownCharge.${answer}.action`)}
        isLoading={mutation.isPending && mutation.variables === isCharged}
        isDisabled={mutation.isPending}
        onPress={() => void confirmAnswer()}
      />
    );
  }

  return (
    <Card>
      <Row>
        <RowContent
          icon="help"
          accent="accentMustard"
          title={t('staffOrders.unknownCharge.title')}
          subtitle={`${amount} · ${formatDateTime(charge.createdAt)}`}
        />
      </Row>
      <AppText color="textSecondary">{t('staffOrders.unknownCharge.body')}</AppText>
      {charge.providerPaymentId && (
        <CopyRow label={t('staffOrders.unknownCharge.paymentId')} value={charge.providerPaymentId} />
      )}
      {renderAnswerButton('charged')}
      {renderAnswerButton('notCharged')}
    </Card>
  );
}
