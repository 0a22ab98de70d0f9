import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOrderQuery, type Order } from '../../api/orders';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ThumbnailStack } from '../../components/ThumbnailStack';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { radii, spacing } from '../../constants/theme';
import { triggerHaptic } from '../../lib/haptics';
import { formatKurus } from '../../lib/money';
import { useStackNavigation, type ScreenProps } from '../../lib/navigation';
import { CopyRow } from '../shared/CopyRow';
import { PushPermissionNotice } from '../shared/PushPermissionNotice';
import { QueryFallback } from '../shared/QueryFallback';
import { useOpenCatalog } from '../shared/useOpenCatalog';
import { PaymentDue } from './PaymentDue';
import { PointsFootnote } from './PointsFootnote';

const isAwaitingShipment = ({ status }: Order) => status === 'pending_payment' || status === 'preparing';

/** Gives way to Order Detail when the order is shipped or cancelled while this screen is open. */
export function OrderConfirmedScreen({ route }: ScreenProps<'OrderConfirmed'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const openCatalog = useOpenCatalog();
  const { orderId } = route.params;
  const orderQuery = useOrderQuery(orderId);
  const order = orderQuery.data;
  const isOutdated = order !== undefined && !isAwaitingShipment(order);
  useEffect(() => triggerHaptic('success'), []);
  useEffect(() => {
    if (isOutdated && isFocused) navigation.popTo('OrderDetail', { orderId });
  }, [isOutdated, isFocused, navigation, orderId]);

  return (
    <Screen>
      {order ? <Confirmation order={order} /> : <QueryFallback query={orderQuery} />}
      <ActionBar>
        <Button label={t('orders.confirmed.viewOrder')} onPress={() => navigation.popTo('OrderDetail', { orderId })} />
        <Button isCompact variant="plain" label={t('orders.confirmed.continueShopping')} onPress={openCatalog} />
      </ActionBar>
    </Screen>
  );
}

function getBodyKey({ status, paymentMethod }: Order) {
  if (paymentMethod === 'cod') return 'cod';
  return status === 'pending_payment' ? 'transfer' : 'paid';
}

function Confirmation({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isTransfer = order.bankAccount !== null;
  // The account details of a transfer take the place of a large illustration.
  const imageHeight = useWindowDimensions().height * (isTransfer ? 0.14 : 0.26);
  const total = formatKurus(order.totalKurus);

  return (
    <ScrollBody contentStyle={styles.content}>
      <Entrance style={styles.heading}>
        <Image
          source={ILLUSTRATIONS.orderConfirmed}
          accessibilityLabel=""
          style={[styles.image, { height: imageHeight }]}
        />
        <AppText role="heading" variant="title1" align="center">
          {t(isTransfer ? 'orders.confirmed.transferTitle' : 'orders.confirmed.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`orders.confirmed.${getBodyKey(order)}`, { total })}
        </AppText>
      </Entrance>
      {isTransfer ? (
        <PaymentDue order={order} />
      ) : (
        <RowGroup>
          <CopyRow label={t('orders.confirmed.reference')} value={order.reference} />
          <ListRow
            leading={<ThumbnailStack images={order.images} size={36} backgroundColor="surface" />}
            title={t('orders.itemCount', { count: order.itemCount })}
            subtitle={`${order.addressSnapshot.district}, ${order.addressSnapshot.city}`}
            trailing={<AppText variant="price">{total}</AppText>}
          />
        </RowGroup>
      )}
      <PointsFootnote order={order} isCentered />
      <PushPermissionNotice />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  image: { aspectRatio: 252 / 232, marginBottom: spacing.sm, borderRadius: radii.hero },
});
