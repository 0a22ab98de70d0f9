import { useTranslation } from 'react-i18next';
import type { OrderReturn, StaffOrder } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/ListRow';
import { OrderLineRow } from '../../components/OrderLineRow';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { ValueRow } from '../../components/ValueRow';
import { RETURN_STATUS_ACCENTS } from '../../constants/orderStyles';
import { formatDateTime } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';
import { ReturnDecisionActions } from './ReturnDecisionActions';

export function StaffReturnCard({ order, request }: { order: StaffOrder; request: OrderReturn }) {
  const { t } = useTranslation();
  const { status, comment, refusalReason } = request;
  return (
    <Card>
      <Row>
        <RowContent
          icon="return-down-back"
          accent="accentPink"
          title={t('staffOrders.returns.title')}
          subtitle={formatDateTime(request.createdAt)}
        />
        <Tag label={t(`orders.returnStatus.${status}`)} accent={RETURN_STATUS_ACCENTS[status]} />
      </Row>
      {request.lines.map(({ orderLineId, qty }) => {
        const line = order.lines.find(({ id }) => id === orderLineId);
        return line && <OrderLineRow key={orderLineId} line={line} qty={qty} trailing={null} />;
      })}
      <ValueRow label={t('orders.returns.chooseReason')} value={t(`orders.returnReason.${request.reason}`)} />
      {comment ? <AppText color="textSecondary">{`“${comment}”`}</AppText> : null}
      {status === 'refused' ? (
        <ValueRow label={t('orders.returns.refusalReason')} value={refusalReason ?? ''} />
      ) : (
        <ValueRow label={t('orders.returns.refundAmount')} value={formatKurus(request.refundKurus)} />
      )}
      {status === 'requested' && <ReturnDecisionActions order={order} request={request} />}
    </Card>
  );
}
