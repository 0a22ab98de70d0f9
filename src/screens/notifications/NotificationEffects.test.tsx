import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/users';
import { createFakePushServices } from '../../../test/fakes/createFakePushServices';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { isSwitchOn, setSwitch } from '../../../test/switches';
import { endSession, startSession } from '../../api/session';

const DEVICE = { token: 'device-token', platform: 'ios' };
const TAP = { notificationId: 'notification-1', deepLink: 'rampa://notifications' };

const renderHome = ({ user, ...pushOptions } = {}) =>
  renderScreen('Home', { user, services: createFakePushServices(pushOptions) });

async function emitEvent(subscribe, event) {
  act(() => subscribe.mock.lastCall[0](event));
  await advanceTimers();
}

async function signIn({ tokenStorage }, user = buildUser()) {
  api.onGet('/me').reply(200, user);
  await act(() => startSession(tokenStorage, `token-of-${user.id}`, user));
  await advanceTimers();
}

async function signOut({ tokenStorage }) {
  act(() => void endSession(tokenStorage));
  await advanceTimers(2000);
}

const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('the device', () => {
  it('is not registered for a guest', async () => {
    await renderHome({ device: DEVICE });

    expect(getRequestBodies('post', '/me/devices')).toEqual([]);
  });

  it('is registered for each session, even without permission', async () => {
    const { services } = await renderHome({ user: buildUser(), device: DEVICE, permission: 'blocked' });
    await signOut(services);

    await signIn(services, buildUser({ id: 'user-2' }));

    const requests = api.history.post.filter((request) => request.url === '/me/devices');
    expect(requests.map((request) => request.headers.Authorization)).toEqual([
      'Bearer test-token',
      'Bearer token-of-user-2',
    ]);
  });

  it('is registered again when its token rotates', async () => {
    const { services } = await renderHome({ user: buildUser(), device: DEVICE });

    await emitEvent(services.push.subscribeToDevice, { ...DEVICE, token: 'rotated' });

    expect(getRequestBodies('post', '/me/devices').map((body) => body.token)).toEqual(['device-token', 'rotated']);
  });

  it('has a channel for each topic of a shopper', async () => {
    const { services } = await renderHome({ user: buildUser() });

    const [channels] = services.push.setChannels.mock.lastCall;
    expect(channels.map((channel) => channel.id)).toEqual(['orders', 'products', 'discounts', 'campaigns', 'spots']);
  });

  it('is unregistered at sign-out', async () => {
    const { services } = await renderHome({ user: buildUser() });

    await signOut(services);

    expect(services.push.unregister).toHaveBeenCalledTimes(1);
  });
});

describe('a push', () => {
  it('updates the badge when it arrives', async () => {
    const { services } = await renderHome({ user: buildUser() });
    api.onGet('/notifications/unread-count').reply(200, { unreadCount: 3 });

    await emitEvent(services.push.subscribeToArrivals);

    expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
  });

  it('opens its target from a cold start', async () => {
    await renderHome({ user: buildUser(), launchTap: TAP });

    expect(queryHeading('Notifications')).toBeOnTheScreen();
  });

  it('is marked read when it is tapped', async () => {
    await renderHome({ user: buildUser(), launchTap: TAP });

    expect(getRequestBodies('post', '/notifications/notification-1/read')).toHaveLength(1);
  });

  it('is opened once when the system repeats its tap', async () => {
    const { services, actor } = await renderHome({ user: buildUser(), launchTap: TAP });
    await actor.press(screen.getByRole('button', { name: 'Back' }));

    await emitEvent(services.push.subscribeToTaps, TAP);

    expect(queryHeading('Notifications')).toBeNull();
  });

  it('opens the inbox when it has no target', async () => {
    const { services } = await renderHome({ user: buildUser() });

    await emitEvent(services.push.subscribeToTaps, { ...TAP, deepLink: null });

    expect(queryHeading('Notifications')).toBeOnTheScreen();
  });
});

describe('the opt-in prompt', () => {
  const queryPrompt = () => queryHeading('Stay in the loop');

  it('does not appear for a restored session', async () => {
    await renderHome({ user: buildUser() });

    expect(queryPrompt()).toBeNull();
  });

  it('appears after the first sign-in with only order updates on', async () => {
    const { services } = await renderHome();

    await signIn(services);

    const labels = ['Order updates', 'New products', 'Discounts', 'Campaigns'];
    expect(labels.filter(isSwitchOn)).toEqual(['Order updates']);
  });

  it('saves the choices and then requests permission', async () => {
    api.onPatch('/me').reply(200, buildUser());
    const { services, actor } = await renderHome({ permission: 'undetermined' });
    await signIn(services);

    await setSwitch('Discounts', true);
    await actor.press(screen.getByRole('button', { name: 'Save my choices' }));
    await advanceTimers();

    expect(getRequestBodies('patch', '/me')).toContainEqual({
      notifPrefs: { products: false, discounts: true, campaigns: false, orders: true },
    });
    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not return at the next sign-in', async () => {
    const { services, actor } = await renderHome();
    await signIn(services);
    await actor.press(screen.getByRole('button', { name: 'Not now' }));
    await signOut(services);

    await signIn(services);

    expect(queryPrompt()).toBeNull();
  });

  it('waits until the user is back on a tab', async () => {
    const { services, actor } = await renderScreen('Notifications', { parentScreen: 'Home' });
    await signIn(services);
    expect(queryPrompt()).toBeNull();

    await actor.press(screen.getByRole('button', { name: 'Back' }));

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('waits until a new account has a display name', async () => {
    api.onPatch('/me').reply(200, buildUser());
    const { actor } = await renderHome({ user: buildUser({ displayName: '' }) });
    expect(queryPrompt()).toBeNull();

    fireEvent.changeText(screen.getByLabelText('Display name'), 'Deniz Yılmaz');
    await actor.press(screen.getByRole('button', { name: 'Continue' }));
    await advanceTimers();

    expect(queryPrompt()).toBeOnTheScreen();
  });
});
