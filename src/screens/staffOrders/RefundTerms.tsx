import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../api/staffOrders';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { formatKurus } from '../../lib/money';

/** Says how much is refunded and by whom. Renders nothing for 0. */
export function RefundNotice({ order, amountKurus }: { order: StaffOrder; amountKurus: number }) {
  const { t } = useTranslation();
  if (amountKurus === 0) return null;
  const textKey = order.paymentMethod === 'card' ? 'cardRefund' : 'bankRefund';
  return (
    <Notice
      tone="info"
      icon="cash-outline"
      title={t(`staffOrders.close.${textKey}`, { amount: formatKurus(amountKurus) })}
    />
  );
}

export function RestockSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        title={t('staffOrders.restock')}
        subtitle={t('staffOrders.restockHint')}
        isOn={isOn}
        onChange={onChange}
      />
    </RowGroup>
  );
}
