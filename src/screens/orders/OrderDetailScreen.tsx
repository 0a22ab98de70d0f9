import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { isPaymentStatusShown, useOrderQuery, type Order } from '../../api/orders';
import { ActionBar } from '../../components/ActionBar';
import { AddressCard } from '../../components/AddressCard';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { Button } from '../../components/Button';
import { Divider, RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { OrderLineRow } from '../../components/OrderLineRow';
import { OrderTotals } from '../../components/OrderTotals';
import { PaymentStatusTag } from '../../components/PaymentStatusTag';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/dates';
import type { ScreenProps } from '../../lib/navigation';
import { showErrorToast } from '../../stores/overlays';
import { OfflineBanner } from '../shared/OfflineBanner';
import { OrderDocumentRows } from '../shared/OrderDocumentRows';
import { PaymentNotice } from '../shared/PaymentNotice';
import { QueryFallback } from '../shared/QueryFallback';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderProgressCard } from './OrderProgressCard';
import { PaymentDue } from './PaymentDue';
import { PointsFootnote } from './PointsFootnote';
import { RefundAccountNotice } from './RefundAccountNotice';
import { RefundsSection } from './RefundsSection';
import { ReturnsSection } from './ReturnsSection';

const SKELETON_HEIGHTS = [300, 54, 54, 110];

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  const order = orderQuery.data;

  return (
    <Screen>
      <Header title={order && t('orders.detailTitle', { reference: order.reference })} />
      {order ? (
        <>
          <OfflineBanner />
          <ScrollBody onRefresh={orderQuery.refetch} contentStyle={styles.content}>
            {order.allowedActions.includes('provide_iban') && <RefundAccountNotice order={order} />}
            <PaymentNotice order={order} />
            <OrderProgressCard order={order} />
            <PaymentDue order={order} />
            <ReturnsSection order={order} />
            <RefundsSection order={order} />
            <OrderContents order={order} />
            <OrderLinks order={order} />
            <View>
              <SectionHeader title={t('orders.deliveryAddress')} />
              <AddressCard address={order.addressSnapshot} />
            </View>
            <View>
              <SectionHeader title={t('orders.documents.title')} />
              <OrderDocumentRows source={order.id} />
            </View>
          </ScrollBody>
          <MainAction order={order} />
        </>
      ) : (
        <QueryFallback query={orderQuery} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />} />
      )}
    </Screen>
  );
}

function OrderContents({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const followsSection = order.returns.length > 0 || order.refunds.length > 0;

  return (
    <View style={styles.contents}>
      {followsSection && <SectionHeader title={t('checkout.summary')} style={styles.contentsHeader} />}
      {order.lines.map((line) => (
        <AnimatedPressable
          key={line.id}
          role="link"
          onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
        >
          <OrderLineRow line={line} />
        </AnimatedPressable>
      ))}
      <Divider />
      <View style={styles.totals}>
        <OrderTotals totals={order} tag={isPaymentStatusShown(order) && <PaymentStatusTag order={order} />} />
        <PointsFootnote order={order} />
      </View>
    </View>
  );
}

function OrderLinks({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: orderId, allowedActions, returnDeadline } = order;

  return (
    <RowGroup>
      {allowedActions.includes('request_return') && returnDeadline && (
        <ListRow
          icon="arrow-undo"
          accent="accentMustard"
          title={t('orders.returns.action')}
          subtitle={t('orders.returns.until', { date: formatDate(returnDeadline) })}
          onPress={() => navigation.navigate('ReturnRequest', { orderId })}
        />
      )}
      <ListRow
        icon="chatbubble-ellipses"
        accent="accentBlue"
        title={t('orders.contactShop')}
        onPress={() => navigation.navigate('Contact')}
      />
      {allowedActions.includes('cancel') && <CancelOrderButton order={order} />}
    </RowGroup>
  );
}

function MainAction({ order: { id: orderId, status, allowedActions, trackingUrl } }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (allowedActions.includes('pay')) {
    return (
      <ActionBar>
        <Button icon="card" label={t('orders.payNow')} onPress={() => navigation.navigate('PayOrder', { orderId })} />
      </ActionBar>
    );
  }
  if (status !== 'shipped' || !trackingUrl) return null;
  return (
    <ActionBar>
      <Button
        icon="open-outline"
        label={t('orders.trackShipment')}
        onPress={() => void Linking.openURL(trackingUrl).catch(showErrorToast)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  contents: { gap: spacing.md },
  contentsHeader: { marginBottom: -spacing.md },
  totals: { gap: spacing.xs },
});
