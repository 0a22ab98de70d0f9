import { useTranslation } from 'react-i18next';
import { isRefundInProgress, type StaffRefund } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { PAYMENT_METHOD_STYLES } from '../../constants/orderStyles';
import { formatDateTime } from '../../i18n/dates';
import { formatIban } from '../../lib/iban';
import { formatKurus } from '../../lib/money';
import { CopyRow } from '../shared/CopyRow';
import { RefundActions } from './RefundActions';

const ACCENT_BY_STATE = {
  pending: 'accentMustard',
  in_progress: 'accentBlue',
  succeeded: 'accentLime',
  failed: 'accentCoral',
} as const;

function getRefundState(refund: StaffRefund): keyof typeof ACCENT_BY_STATE {
  return isRefundInProgress(refund) || refund.status === 'submitted' ? 'in_progress' : refund.status;
}

export function StaffRefundCard({ orderId, refund }: { orderId: string; refund: StaffRefund }) {
  const { t } = useTranslation();
  const { method, reason, iban, failureCode } = refund;
  const state = getRefundState(refund);
  const failureKey = failureCode === 'result_unknown' ? 'resultUnknown' : 'failed';
  return (
    <Card>
      <Row>
        <RowContent
          {...PAYMENT_METHOD_STYLES[method === 'card' ? 'card' : 'transfer']}
          title={formatKurus(refund.amountKurus)}
          subtitle={`${t(`staffOrders.refunds.method.${method}`)}\n${formatDateTime(refund.completedAt ?? refund.createdAt)}`}
        />
        <Tag label={t(`staffOrders.refunds.status.${state}`)} accent={ACCENT_BY_STATE[state]} />
      </Row>
      {(reason === 'duplicate_payment' || reason === 'late_transfer') && (
        <AppText color="textSecondary">{t(`staffOrders.refunds.reason.${reason}`)}</AppText>
      )}
      {state === 'in_progress' && <AppText color="textSecondary">{t('staffOrders.refunds.inProgress')}</AppText>}
      {state === 'failed' && (
        <Notice
          tone="error"
          title={t(`staffOrders.refunds.${failureKey}Title`, { code: failureCode })}
          message={t(`staffOrders.refunds.${failureKey}Body`)}
        />
      )}
      {iban ? <CopyRow label={t('staffOrders.refunds.iban')} value={formatIban(iban)} clipboardText={iban} /> : null}
      {(state === 'pending' || state === 'failed') && <RefundActions orderId={orderId} refund={refund} />}
    </Card>
  );
}
