import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError } from '../../../test/builders/errors';
import { buildShopConfig, SELLER } from '../../../test/builders/settings';
import { buildUser } from '../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, PERSISTER_THROTTLE_MS, renderScreen } from '../../../test/renderScreen';
import { queryClient } from '../../api/queryClient';
import { useCartStore } from '../../stores/cart';

const RECONNECT_MS = 6000;

async function readStoredText() {
  await advanceTimers(PERSISTER_THROTTLE_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function confirmSignOut(actor) {
  await pressByRole(actor, 'Sign out');
  await actor.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTimers();
}

beforeEach(() => {
  api.onGet('/config').reply(200, buildShopConfig());
});

describe('Profile', () => {
  it('offers a guest sign-in and the help pages, and no account rows', async () => {
    await renderScreen('Profile');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Privacy notice' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Orders' })).toBeNull();
  });

  it("shows the user's phone and points", async () => {
    await renderScreen('Profile', { user: buildUser({ phone: '+905320000000', pointsBalance: 1240 }) });

    expect(screen.getByText('0532 000 00 00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Points: 1.240' })).toBeOnTheScreen();
  });

  it('switches the language and tells the server', async () => {
    api.onPatch('/me').reply(200, buildUser({ language: 'tr' }));
    const { actor } = await renderScreen('Profile', { user: buildUser() });
    await pressByRole(actor, /^Language/);

    await pressByRole(actor, 'Türkçe', 'radio');

    expect(screen.getByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/me')).toEqual([{ language: 'tr' }]);
  });

  it('shows a changed display name after the save', async () => {
    api.onPatch('/me').reply(200, buildUser({ displayName: 'Ollie' }));
    const { actor } = await renderScreen('EditProfile', { user: buildUser(), parentScreen: 'Profile' });
    await fillFields(actor, { 'Display name': 'Ollie' });

    await pressByRole(actor, 'Save');

    expect(screen.getByRole('heading', { name: 'Ollie' })).toBeOnTheScreen();
  });

  it('shares the export as a JSON file', async () => {
    api.onGet('/me/export').reply(200, { orders: [] });
    const { actor, services } = await renderScreen('Profile', { user: buildUser() });

    await pressByRole(actor, /^Download my data/);

    expect(services.shareFile).toHaveBeenCalledWith({
      name: 'rampa-data.json',
      mimeType: 'application/json',
      content: '{\n  "orders": []\n}',
    });
  });
});

describe('sign out', () => {
  beforeEach(() => {
    api
      .onGet('/me')
      .reply(({ headers }) => (headers.Authorization ? [200, buildUser()] : [401, buildError('unauthenticated')]));
  });

  it('revokes the token on the server', async () => {
    const { actor } = await renderScreen('Profile', { user: buildUser() });

    await confirmSignOut(actor);

    const request = api.history.post.find(({ url }) => url === '/auth/sign-out');
    expect(request.headers.Authorization).toBe('Bearer test-token');
  });

  it('leaves nothing of the user in storage, also while offline', async () => {
    api.onPost('/auth/sign-out').networkError();
    const { actor, services } = await renderScreen('Profile', { user: buildUser() });
    act(() => void useCartStore.setState({ couponId: 'coupon-of-user-1' }));
    expect(await readStoredText()).toContain('deniz@example.com');

    await confirmSignOut(actor);

    expect(await readStoredText()).not.toMatch(/deniz|user-1/i);
    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('discards a response that arrives afterwards', async () => {
    let respond;
    api.onGet('/me/export').reply(() => new Promise((resolve) => (respond = resolve)));
    const { actor, services } = await renderScreen('Profile', { user: buildUser() });
    await pressByRole(actor, /^Download my data/);
    await confirmSignOut(actor);

    respond([200, { user: buildUser() }]);
    await advanceTimers();

    expect(services.shareFile).not.toHaveBeenCalled();
    expect(queryClient.getQueryData(['me'])).toBeUndefined();
  });
});

describe('Delete account', () => {
  async function renderConfirmation() {
    const rendered = await renderScreen('DeleteAccount', { user: buildUser(), parentScreen: 'Profile' });
    await pressByRole(rendered.actor, 'Delete my account');
    return rendered;
  }

  it('sends nothing when the confirmation is cancelled', async () => {
    const { actor } = await renderConfirmation();

    await pressByRole(actor, 'Cancel');

    expect(api.history.delete).toEqual([]);
  });

  it.each([
    ['deleted', 'Your account has been deleted'],
    ['pending', 'Your account will be deleted once your open order is complete'],
  ])('signs out and reports the status %s', async (status, expectedText) => {
    api.onDelete('/me').reply(200, { status });
    const { actor } = await renderConfirmation();

    await pressByRole(actor, 'Delete for good');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Join the session' })).toBeOnTheScreen();
  });

  it('returns to Profile, not to Sign In, when the deletion succeeded and its response was lost', async () => {
    api.onDelete('/me').networkError();
    const { actor } = await renderConfirmation();
    await pressByRole(actor, 'Delete for good');
    api.onDelete('/me').reply(401, buildError('unauthenticated'));

    await pressByRole(actor, 'Delete my account');
    await pressByRole(actor, 'Delete for good');

    expect(screen.getByRole('heading', { name: 'Join the session' })).toBeOnTheScreen();
    expect(screen.getByText(/We'll confirm the deletion/)).toBeOnTheScreen();
  });

  it('opens Sign In for a later 401 when the unanswered deletion did not happen', async () => {
    api.onDelete('/me').networkError();
    api.onGet('/health').reply(200);
    const { actor } = await renderConfirmation();
    await pressByRole(actor, 'Delete for good');
    await advanceTimers(RECONNECT_MS);
    api.onGet('/me/export').reply(401, buildError('unauthenticated'));

    await pressByRole(actor, 'Download my data first');

    expect(screen.getByRole('heading', { name: 'Sign in to Rampa' })).toBeOnTheScreen();
  });

  it('stays signed in and shows the reason for a refusal', async () => {
    api.onDelete('/me').reply(409, buildError('last_staff'));
    const { actor, services } = await renderConfirmation();

    await pressByRole(actor, 'Delete for good');

    expect(screen.getByText(/at least one staff member/)).toBeOnTheScreen();
    expect(await services.tokenStorage.read()).toBe('test-token');
  });
});

describe('help pages', () => {
  it("shows the seller's details on Contact, without the empty ones", async () => {
    await renderScreen('Contact');

    expect(screen.getByText(SELLER.address)).toBeOnTheScreen();
    expect(screen.queryByText('MERSİS number')).toBeNull();
  });

  it('explains a shop without seller details', async () => {
    api.onGet('/config').reply(200, buildShopConfig({ seller: null }));

    await renderScreen('Contact');

    expect(screen.getByRole('heading', { name: 'The shop is getting ready' })).toBeOnTheScreen();
  });

  it('names the seller as the controller in the privacy notice', async () => {
    await renderScreen('PrivacyNotice');

    expect(screen.getByText(/^Rampa Kaykay Ltd. Şti. is the controller/)).toBeOnTheScreen();
  });

  it('shows the transaction guide offline', async () => {
    api.onGet('/config').networkError();

    await renderScreen('TransactionGuide');

    expect(screen.getByRole('heading', { name: 'Placing an order' })).toBeOnTheScreen();
  });
});
