import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CHECKOUT_MUTATION_KEY, startCardPayment } from '../../api/checkout';
import { invalidateOrders, type Order } from '../../api/orders';
import { setFieldErrors } from '../../i18n/errorMessages';
import { useChallengeStore } from '../../stores/checkout';
import { EMPTY_CARD_VALUES, toCardDetails } from './cardValues';

export type Payment = ReturnType<typeof usePayment>;

/**
 * The card form, and the mutation that takes a function resolving to an order and opens the bank's page if that order
 * is payable by card. The card fields exist only in the form's memory.
 */
export function usePayment() {
  const navigation = useNavigation();
  const cardForm = useForm({ defaultValues: EMPTY_CARD_VALUES, mode: 'onTouched' });

  const mutation = useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    async mutationFn(resolveOrder: () => Promise<Order>) {
      Keyboard.dismiss();
      const order = await resolveOrder();
      if (!order.allowedActions.includes('pay')) return;
      const challenge = await startCardPayment(order.id, toCardDetails(cardForm.getValues()));
      if (!navigation.isFocused()) return;
      useChallengeStore.setState({ challenge });
      navigation.navigate('BankVerification', { orderId: order.id });
    },
    onError: (error) => setFieldErrors(cardForm, error),
    onSettled: invalidateOrders,
    meta: { hasInlineError: true },
  });

  return { cardForm, mutation };
}
