import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressByRole } from '../../../test/actions';
import { buildQuote } from '../../../test/builders/carts';
import { buildUser } from '../../../test/builders/users';
import {
  acceptTermsAndSubmit,
  CARD_NUMBER,
  CVC,
  fillCard,
  renderCheckout,
  stubCardPayment,
} from '../../../test/checkoutActions';
import { advanceTimers, api, getRequestBodies } from '../../../test/renderScreen';
import { queryClient } from '../../api/queryClient';

const PAYMENTS_URL = '/orders/order-1/payments';

describe('card form', () => {
  it('groups the number and shows the brand', async () => {
    await renderCheckout();

    await fillCard();

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5528 7900 0000 0008');
    expect(screen.getByRole('img', { name: 'Mastercard' })).toBeOnTheScreen();
  });

  it.each([
    [{ cardNumber: '5528790000000009' }, 'Check the card number.'],
    [{ expiry: '0121' }, 'This card has expired.'],
    [{ cardNumber: '374427000000003' }, 'Enter the 4-digit code.'],
  ])('places no order for the card %j', async (card, expectedMessage) => {
    const { actor } = await renderCheckout();
    await fillCard(card);

    await acceptTermsAndSubmit(actor);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(getRequestBodies('post', '/orders')).toEqual([]);
  });

  it('sends the card with the email of a phone-only user', async () => {
    stubCardPayment();
    const { actor } = await renderCheckout({ user: buildUser({ email: null, phone: '+905320000000' }) });
    await fillCard();
    fireEvent.changeText(screen.getByLabelText('Email'), 'deniz@example.com');

    await acceptTermsAndSubmit(actor);

    expect(getRequestBodies('post', PAYMENTS_URL)).toEqual([
      {
        cardNumber: CARD_NUMBER,
        expireMonth: 12,
        expireYear: 2099,
        cvc: CVC,
        cardHolderName: 'Deniz Yılmaz',
        email: 'deniz@example.com',
      },
    ]);
  });

  it('announces an error to the screen reader', async () => {
    const { actor } = await renderCheckout();
    await fillCard({ expiry: '0121' });
    AccessibilityInfo.announceForAccessibility.mockClear();

    await acceptTermsAndSubmit(actor);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('This card has expired.');
  });

  it('shows the reason when 3D Secure does not start', async () => {
    stubCardPayment();
    api.onPost(PAYMENTS_URL).reply(402, { code: 'payment_failed', details: { reason: 'bank_unreachable' } });
    const { actor } = await renderCheckout();
    await fillCard();

    await acceptTermsAndSubmit(actor);

    expect(screen.getByText("We couldn't reach the bank; try again shortly.")).toBeOnTheScreen();
  });
});

describe('when a later request fails', () => {
  const TYPED_NUMBER = '5528 7900 0000 0008';

  async function renderWithCard() {
    const { actor } = await renderCheckout();
    await fillCard();
    return actor;
  }

  it.each([
    ['offline', () => api.onPost('/cart/quote').networkError()],
    ['refused', () => api.onPost('/cart/quote').reply(429, { code: 'rate_limited' })],
  ])('keeps the typed card when the quote of another method is %s', async (_name, stubFailure) => {
    const actor = await renderWithCard();
    stubFailure();

    await pressByRole(actor, /Bank transfer/, 'radio');
    await pressByRole(actor, /Credit or debit card/, 'radio');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(TYPED_NUMBER);
  });

  it('keeps the typed card while the shop briefly takes no orders', async () => {
    await renderWithCard();
    const config = queryClient.getQueryData(['shopConfig']);

    for (const paymentMethods of [[], ['card']]) {
      act(() => void queryClient.setQueryData(['shopConfig'], { ...config, paymentMethods }));
      await advanceTimers();
    }

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(TYPED_NUMBER);
  });

  it("does not offer the previous method's total", async () => {
    const { actor } = await renderCheckout();
    api.onPost('/cart/quote').reply(429, { code: 'rate_limited' });

    await pressByRole(actor, /Cash on delivery/, 'radio');

    expect(screen.getByRole('button', { name: 'Waiting for the total' })).toBeDisabled();
  });

  it("shows the chosen method's total after reconnecting", async () => {
    const { actor } = await renderCheckout();
    api.onPost('/cart/quote').networkError();
    await pressByRole(actor, /Cash on delivery/, 'radio');
    api.onPost('/cart/quote').reply(200, buildQuote({ totalKurus: 100500 }));

    act(() => onlineManager.setOnline(true));
    await advanceTimers();

    expect(screen.getByRole('button', { name: 'Confirm order · ₺1.005' })).toBeEnabled();
  });
});

it('asks before going back from a typed card', async () => {
  const { actor } = await renderCheckout();
  await fillCard();

  await pressByRole(actor, 'Back');
  await pressByRole(actor, 'Continue paying');

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5528 7900 0000 0008');
});
