import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildOrder } from '../../test/builders/orders';
import { buildUser } from '../../test/builders/users';
import { advanceTimers, api, renderScreen } from '../../test/renderScreen';
import { stubPage } from '../../test/stubs';

const ONE_MINUTE_MS = 60_000;

async function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
  await advanceTimers();
}

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => setAppState('active'));

it('refetches the open screen when the app returns from the background', async () => {
  stubPage('/orders', []);
  await renderScreen('Orders', { user: buildUser() });
  await setAppState('background');
  await advanceTimers(ONE_MINUTE_MS);
  stubPage('/orders', [buildOrder()]);

  await setAppState('active');

  expect(screen.getByRole('button', { name: /RP-10482/ })).toBeOnTheScreen();
});

it('goes back online once the API answers again', async () => {
  api.onGet('/orders').networkErrorOnce();
  stubPage('/orders', [buildOrder()]);
  api.onGet('/health').reply(200, {});
  await renderScreen('Orders', { user: buildUser() });

  await advanceTimers(ONE_MINUTE_MS);

  expect(screen.getByRole('button', { name: /RP-10482/ })).toBeOnTheScreen();
});

it('does not poll the API from the background', async () => {
  await renderScreen('Profile');
  await setAppState('background');

  act(() => onlineManager.setOnline(false));
  await advanceTimers(ONE_MINUTE_MS);

  expect(api.history.get.map((request) => request.url)).not.toContain('/health');
});
