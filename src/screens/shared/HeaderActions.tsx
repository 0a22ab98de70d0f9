import { CartButton } from './CartButton';
import { NotificationsButton } from './NotificationsButton';

/** The bell and the cart, at the right of every tab's header. */
export function HeaderActions() {
  return (
    <>
      <NotificationsButton />
      <CartButton />
    </>
  );
}
