import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/client';
import type { Order } from '../../api/orders';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { PAYMENT_METHOD_STYLES } from '../../constants/orderStyles';
import { formatIban } from '../../lib/iban';
import { formatKurus } from '../../lib/money';

/** Staff resolve a failed refund, so for the shopper it is still in progress. */
function RefundRow({ refund: { method, status, amountKurus, iban } }: { refund: Schemas['Refund'] }) {
  const { t } = useTranslation();
  const isSent = status === 'succeeded';

  function getDestination() {
    if (method === 'card') return t(isSent ? 'orders.refund.sentToCard' : 'orders.refund.toCard');
    return iban ? formatIban(iban) : t('orders.refund.awaitingIban');
  }

  return (
    <ListRow
      {...PAYMENT_METHOD_STYLES[method === 'card' ? 'card' : 'transfer']}
      title={formatKurus(amountKurus)}
      subtitle={getDestination()}
      trailing={
        <Tag
          label={t(isSent ? 'orders.refund.sent' : 'orders.refund.inProgress')}
          accent={isSent ? 'accentLime' : 'accentMustard'}
        />
      }
    />
  );
}

export function RefundsSection({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.refunds.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('orders.refund.title')} />
      <RowGroup>
        {order.refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      </RowGroup>
    </View>
  );
}
