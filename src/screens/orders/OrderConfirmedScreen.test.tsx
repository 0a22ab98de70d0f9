import { screen } from '@testing-library/react-native';
import { BANK_ACCOUNT, buildOrder, buildUnpaidOrder } from '../../../test/builders/orders';
import { buildUser } from '../../../test/builders/users';
import { stubOrder } from '../../../test/checkoutActions';
import { renderScreen } from '../../../test/renderScreen';

function renderConfirmation(order) {
  stubOrder(order);
  return renderScreen('OrderConfirmed', { params: { orderId: order.id }, user: buildUser() });
}

it('asks for the transfer while it is awaited', async () => {
  await renderConfirmation(buildUnpaidOrder({ paymentMethod: 'transfer', bankAccount: BANK_ACCOUNT }));

  expect(screen.getByText(/once your transfer arrives/)).toBeOnTheScreen();
});

it('confirms the payment once the transfer is received', async () => {
  await renderConfirmation(buildOrder({ paymentMethod: 'transfer' }));

  expect(screen.getByText(/^Your payment went through/)).toBeOnTheScreen();
});

it('opens Order Detail for a cancelled order', async () => {
  await renderConfirmation(buildOrder({ status: 'cancelled', allowedActions: [] }));

  expect(await screen.findByRole('heading', { name: 'Order cancelled' })).toBeOnTheScreen();
});
