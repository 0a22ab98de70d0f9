import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import type { Order } from '../../api/orders';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OrderLineRow } from '../../components/OrderLineRow';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { ValueRow } from '../../components/ValueRow';
import { RETURN_STATUS_ACCENTS } from '../../constants/orderStyles';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';
import { ReturnInstructions } from './ReturnInstructions';

function ReturnCard({ order, request }: { order: Order; request: Schemas['Return'] }) {
  const { t } = useTranslation();
  const { status, reason, refundKurus, refusalReason, createdAt } = request;

  return (
    <Card>
      <Row>
        <RowContent
          title={t(`orders.returnReason.${reason}`)}
          subtitle={t('orders.returns.requestedOn', { date: formatDate(createdAt) })}
        />
        <Tag label={t(`orders.returnStatus.${status}`)} accent={RETURN_STATUS_ACCENTS[status]} />
      </Row>
      {request.lines.map(({ orderLineId, qty }) => {
        const line = order.lines.find(({ id }) => id === orderLineId);
        return line && <OrderLineRow key={orderLineId} line={line} qty={qty} trailing={null} />;
      })}
      {status !== 'refused' && (
        <ValueRow
          label={t(status === 'requested' ? 'orders.returns.expectedRefund' : 'orders.returns.refundAmount')}
          value={formatKurus(refundKurus)}
        />
      )}
      {status === 'requested' && <ReturnInstructions reference={order.reference} />}
      {refusalReason && <Notice tone="warning" title={t('orders.returns.refusalReason')} message={refusalReason} />}
    </Card>
  );
}

export function ReturnsSection({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.returns.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('orders.returns.title')} />
      <View style={styles.cards}>
        {order.returns.map((request) => (
          <ReturnCard key={request.id} order={order} request={request} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
