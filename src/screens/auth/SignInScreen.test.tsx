import { act, screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError, buildFieldError } from '../../../test/builders/errors';
import { buildShopConfig } from '../../../test/builders/settings';
import { buildUser } from '../../../test/builders/users';
import { enterCode } from '../../../test/enterCode';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { useSessionStore } from '../../stores/session';

const email = 'deniz@example.com';

function stubVerification(user = buildUser()) {
  api.onPost('/auth/verify').reply(200, { token: 'new-token', user });
  api.onGet('/me').reply(200, user);
}

async function renderCodeStep() {
  const rendered = await renderScreen('SignIn', { parentScreen: 'Profile' });
  await fillFields(rendered.actor, { 'Email address': ' Deniz@Example.com' });
  await pressByRole(rendered.actor, 'Send code');
  return rendered;
}

beforeEach(() => {
  api.onGet('/config').reply(200, buildShopConfig());
  api.onPost('/auth/request-code').reply(200, { recipient: email, resendAfterSeconds: 60 });
});

describe('recipient step', () => {
  it('offers only email when the shop has no SMS', async () => {
    api.onGet('/config').reply(200, buildShopConfig({ signInMethods: ['email'] }));

    await renderScreen('SignIn');

    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });

  it('shows the reason why a landline is refused', async () => {
    api.onPost('/auth/request-code').reply(400, buildFieldError('phone', 'phone_not_mobile'));
    const { actor } = await renderScreen('SignIn');
    await pressByRole(actor, 'Phone', 'tab');
    await fillFields(actor, { 'Mobile number': '0212 555 00 00' });

    await pressByRole(actor, 'Send code');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a Turkish mobile number; it starts with 05.');
  });

  it('says "You are offline" without a connection', async () => {
    api.onPost('/auth/request-code').networkError();

    await renderCodeStep();

    expect(screen.getByRole('alert')).toHaveTextContent('You are offline');
  });

  it('continues to the code when one was sent less than a minute ago', async () => {
    const details = { recipient: email, retryAfterSeconds: 42 };
    api.onPost('/auth/request-code').reply(429, buildError('code_requested_too_soon', details));

    await renderCodeStep();

    expect(screen.getByRole('heading', { name: 'Enter the code' })).toBeOnTheScreen();
  });
});

describe('code step', () => {
  it('submits the digits of a pasted message', async () => {
    stubVerification();
    await renderCodeStep();

    await enterCode('Your code: 482 713');

    expect(getRequestBodies('post', '/auth/verify')).toEqual([{ email, code: '482713' }]);
  });

  it('stores the token and returns to the previous screen', async () => {
    stubVerification();
    const { services } = await renderCodeStep();

    await enterCode();

    expect(await services.tokenStorage.read()).toBe('new-token');
    expect(screen.getByRole('heading', { name: 'Deniz Yılmaz' })).toBeOnTheScreen();
  });

  it('runs the pending action once', async () => {
    stubVerification();
    const pendingAction = jest.fn();
    await renderCodeStep();
    act(() => useSessionStore.setState({ pendingAction }));

    await enterCode();

    expect(pendingAction).toHaveBeenCalledTimes(1);
  });

  it('clears an incorrect code and shows the remaining attempts', async () => {
    api.onPost('/auth/verify').reply(400, buildError('code_incorrect', { remainingAttemptCount: 4 }));
    await renderCodeStep();

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent("That code isn't right. Attempts left: 4");
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('offers to resend at once when a lost response has used the code', async () => {
    api.onPost('/auth/verify').reply(400, buildError('code_expired'));
    await renderCodeStep();

    await enterCode();

    expect(screen.getByRole('button', { name: 'Resend' })).toBeOnTheScreen();
  });

  it('offers to resend only after the countdown', async () => {
    const { actor } = await renderCodeStep();
    expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();

    await advanceTimers(61_000);
    await pressByRole(actor, 'Resend');

    expect(getRequestBodies('post', '/auth/request-code').at(-1)).toEqual({ email });
  });

  it("returns to the recipient step on Android's back button", async () => {
    const { services } = await renderCodeStep();

    act(() => services.interceptBackButton.mock.lastCall[0]());

    expect(screen.getByRole('heading', { name: 'Sign in to Rampa' })).toBeOnTheScreen();
  });

  it('keeps the email when the user goes back to change it', async () => {
    const { actor } = await renderCodeStep();

    await pressByRole(actor, 'Change email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(email);
  });
});

describe('display name', () => {
  it('is asked for on the first sign-in, before the pending action runs', async () => {
    stubVerification(buildUser({ displayName: '' }));
    api.onPatch('/me').reply(200, buildUser({ displayName: 'Deniz' }));
    const pendingAction = jest.fn();
    const { actor } = await renderCodeStep();
    act(() => useSessionStore.setState({ pendingAction }));
    await enterCode();
    expect(pendingAction).not.toHaveBeenCalled();

    await fillFields(actor, { 'Display name': 'Deniz' });
    await pressByRole(actor, 'Continue');

    expect(getRequestBodies('patch', '/me')).toEqual([{ displayName: 'Deniz' }]);
    expect(pendingAction).toHaveBeenCalledTimes(1);
  });

  it('leaves no error toast once a retry has saved it', async () => {
    api.onPatch('/me').networkErrorOnce();
    api.onPatch('/me').reply(200, buildUser());
    const { actor } = await renderScreen('Profile', { user: buildUser({ displayName: '' }) });
    await fillFields(actor, { 'Display name': 'Deniz' });
    await pressByRole(actor, 'Continue');

    await pressByRole(actor, 'Continue');

    expect(screen.queryByText('You are offline')).toBeNull();
  });

  it('is asked for at start when it is still missing', async () => {
    await renderScreen('Profile', { user: buildUser({ displayName: '' }) });

    expect(screen.getByRole('heading', { name: 'What should we call you?' })).toBeOnTheScreen();
  });
});

it('discards the pending action when the guest leaves', async () => {
  const { actor } = await renderScreen('SignIn', { parentScreen: 'Profile' });
  act(() => useSessionStore.setState({ pendingAction: jest.fn() }));

  await pressByRole(actor, 'Back');

  expect(useSessionStore.getState().pendingAction).toBeNull();
});
