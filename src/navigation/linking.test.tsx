import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressByRole } from '../../test/actions';
import { buildUser } from '../../test/builders/users';
import { advanceTimers, api, launchApp } from '../../test/renderScreen';

const getHomeTab = () => screen.getByRole('tab', { name: 'Home', selected: true });

function launchWithLink(url, options) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return launchApp(options);
}

describe('a link that starts the app', () => {
  it('has Home beneath its screen', async () => {
    const { actor } = await launchWithLink('rampa://cart');

    await pressByRole(actor, 'Back');

    expect(getHomeTab()).toBeOnTheScreen();
  });

  it('opens when a slow phone takes a second to report it', async () => {
    await launchWithLink(new Promise((resolve) => setTimeout(resolve, 1000, 'rampa://cart')));

    await advanceTimers(1000);

    expect(screen.getByRole('heading', { name: 'Cart' })).toBeOnTheScreen();
  });

  it('opens the Staff tab when the user is not cached', async () => {
    const tokenStorage = { read: async () => 'test-token' };
    api.onGet('/me').reply(200, buildUser({ isStaff: true }));

    await launchWithLink('rampa://staff', { services: { tokenStorage } });

    expect(screen.getByRole('tab', { name: 'Staff', selected: true })).toBeOnTheScreen();
  });

  it('is not opened again by the retry after its screen has crashed', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    Linking.getInitialURL.mockResolvedValue('rampa://orders');
    api.onGet('/orders').reply(200, { items: [null], nextCursor: null });
    const { actor } = await launchApp({ user: buildUser() });

    await pressByRole(actor, 'Try again');

    expect(getHomeTab()).toBeOnTheScreen();
    consoleError.mockRestore();
    Linking.getInitialURL.mockResolvedValue(null);
  });
});

describe('an unknown link', () => {
  it('says that there is nothing to open', async () => {
    await launchApp();
    const [, openLink] = Linking.addEventListener.mock.lastCall;

    act(() => openLink({ url: 'rampa://contests/1' }));
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'This is no longer here' })).toBeOnTheScreen();
  });

  it('leads to Home', async () => {
    const { actor } = await launchWithLink('rampa://contests/1');

    await pressByRole(actor, 'Go to Home');

    expect(getHomeTab()).toBeOnTheScreen();
  });
});
