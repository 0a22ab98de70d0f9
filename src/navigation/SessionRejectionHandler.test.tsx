import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../test/actions';
import { buildCartLine } from '../../test/builders/carts';
import { buildError } from '../../test/builders/errors';
import { buildOrder } from '../../test/builders/orders';
import { buildUser } from '../../test/builders/users';
import { advanceTimers, api, closeApp, renderScreen } from '../../test/renderScreen';
import { useCartStore } from '../stores/cart';
import { useStoreOwnerStore } from '../stores/session';

function renderExpiredSession() {
  useStoreOwnerStore.setState({ userId: buildUser().id });
  useCartStore.setState({ lines: [buildCartLine()] });
  api
    .onGet('/orders')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new-token'
        ? [200, { items: [buildOrder()], nextCursor: null }]
        : [401, buildError('unauthenticated')],
    );
  return renderScreen('Orders', { user: buildUser() });
}

async function signIn(actor, user = buildUser()) {
  api.onPost('/auth/request-code').reply(200, { recipient: user.email, resendAfterSeconds: 60 });
  api.onPost('/auth/verify').reply(200, { token: 'new-token', user });
  await fillFields(actor, { 'Email address': user.email });
  await pressByRole(actor, 'Send code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482713');
  await advanceTimers();
  await advanceTimers();
}

it('opens Sign In with the reason after a 401', async () => {
  await renderExpiredSession();

  expect(screen.getByRole('heading', { name: 'Sign in to Rampa' })).toBeOnTheScreen();
  expect(screen.getByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
});

it('deletes the rejected token', async () => {
  const { services } = await renderExpiredSession();

  expect(await services.tokenStorage.read()).toBeNull();
});

it('returns to the interrupted screen after sign-in', async () => {
  const { actor } = await renderExpiredSession();

  await signIn(actor);

  expect(screen.getByRole('button', { name: /RP-10482/ })).toBeOnTheScreen();
});

it('keeps the cart when the same user signs in', async () => {
  const { actor } = await renderExpiredSession();

  await signIn(actor);

  expect(useCartStore.getState().lines).toHaveLength(1);
});

it('empties the cart when another user signs in', async () => {
  const { actor } = await renderExpiredSession();

  await signIn(actor, buildUser({ id: 'user-2' }));

  expect(useCartStore.getState().lines).toEqual([]);
});

it("does not show another user's stored orders after the token was lost", async () => {
  api.onGet('/orders').reply(200, { items: [buildOrder()], nextCursor: null });
  await renderScreen('Orders', { user: buildUser() });
  await closeApp();
  api.onGet('/orders').reply(() => new Promise(() => undefined));
  const { actor } = await renderScreen('SignIn', { parentScreen: 'Orders' });

  await signIn(actor, buildUser({ id: 'user-2' }));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
