import { useTranslation } from 'react-i18next';
import { isPaymentAuthorizing, type Order } from '../../api/orders';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../i18n/dates';
import { formatIban } from '../../lib/iban';
import { formatKurus } from '../../lib/money';
import { CopyRow } from '../shared/CopyRow';

/** The deadline of an unpaid order and, for a transfer, what to enter in the bank's app. */
export function PaymentDue({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { paymentDeadline, bankAccount, reference, totalKurus } = order;
  if (!paymentDeadline || isPaymentAuthorizing(order)) return null;

  return (
    <>
      <Notice
        tone="warning"
        icon="time-outline"
        title={t('orders.payBy', { deadline: formatDateTime(paymentDeadline) })}
        message={t('orders.payByBody')}
      />
      {bankAccount && (
        <RowGroup>
          <CopyRow
            label={t('orders.transfer.iban', { bankName: bankAccount.bankName })}
            value={formatIban(bankAccount.iban)}
            clipboardText={bankAccount.iban}
          />
          <CopyRow label={t('orders.transfer.reference')} value={reference} />
          <CopyRow label={t('orders.transfer.accountHolder')} value={bankAccount.accountHolder} />
          <CopyRow
            label={t('orders.transfer.amount')}
            value={formatKurus(totalKurus)}
            clipboardText={(totalKurus / 100).toFixed(2).replace('.', ',')}
          />
        </RowGroup>
      )}
    </>
  );
}
