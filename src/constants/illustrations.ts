import emptyCart from '../../assets/illustrations/empty-cart.webp';
import emptyInbox from '../../assets/illustrations/empty-inbox.webp';
import emptyOrders from '../../assets/illustrations/empty-orders.webp';
import emptySearch from '../../assets/illustrations/empty-search.webp';
import emptySpots from '../../assets/illustrations/empty-spots.webp';
import offline from '../../assets/illustrations/offline.webp';
import orderConfirmed from '../../assets/illustrations/order-confirmed.webp';
import orderShipped from '../../assets/illustrations/order-shipped.webp';
import pointsCardBoard from '../../assets/illustrations/points-card-board.webp';
import signIn from '../../assets/illustrations/sign-in.webp';

export const ILLUSTRATIONS = {
  emptyCart,
  emptyInbox,
  emptyOrders,
  emptySearch,
  emptySpots,
  offline,
  orderConfirmed,
  orderShipped,
  pointsCardBoard,
  signIn,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
