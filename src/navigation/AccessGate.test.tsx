import { screen } from '@testing-library/react-native';
import { buildUser } from '../../test/builders/users';
import { renderScreen } from '../../test/renderScreen';

it('asks a guest to sign in on a screen for users', async () => {
  await renderScreen('Orders');

  expect(screen.getByRole('heading', { name: 'Sign in to continue' })).toBeOnTheScreen();
});

it('refuses a shopper on a staff screen', async () => {
  await renderScreen('StaffOrders', { user: buildUser() });

  expect(screen.getByRole('heading', { name: 'For staff only' })).toBeOnTheScreen();
});

it('refuses a shopper on the Staff tab', async () => {
  await renderScreen('Staff', { user: buildUser() });

  expect(screen.getByRole('heading', { name: 'For staff only' })).toBeOnTheScreen();
});

it('hides the Staff tab from a shopper', async () => {
  await renderScreen('Profile', { user: buildUser() });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Home',
    'Shop',
    'Spots',
    'Videos',
    'Profile',
  ]);
});
