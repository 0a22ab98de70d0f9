import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { completeCheckout, isOrderConfirmed } from '../../api/checkout';
import type { Order } from '../../api/orders';

const CHECKOUT_ROUTE_NAMES: string[] = ['Cart', 'Checkout', 'PayOrder', 'BankVerification'];

/** Once `order` is confirmed, replaces the checkout's screens with Order Confirmed. Several callers can watch one order. */
export function useOrderConfirmation(order: Order | undefined): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!order || !isOrderConfirmed(order)) return;
    completeCheckout(order);

    const routes = navigation.getState()?.routes ?? [];
    if (routes.at(-1)?.name === 'OrderConfirmed') return;
    const keptRoutes = routes.filter((route) => !CHECKOUT_ROUTE_NAMES.includes(route.name));
    const nextRoutes = [...keptRoutes, { name: 'OrderConfirmed', params: { orderId: order.id } }];
    navigation.dispatch({ type: 'RESET', payload: { index: keptRoutes.length, routes: nextRoutes } });
  }, [navigation, order]);
}
