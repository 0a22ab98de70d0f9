import { screen } from '@testing-library/react-native';
import { buildCartLine } from '../../test/builders/carts';
import { buildError } from '../../test/builders/errors';
import { buildUser } from '../../test/builders/users';
import { advanceTimers, api, renderScreen } from '../../test/renderScreen';
import { CrashScreen } from '../screens/shared/CrashScreen';
import { useCartStore } from '../stores/cart';
import { TAB_PATHS } from './linking';
import { stackScreens } from './routes';

const SCREEN_NAMES = [...Object.keys(TAB_PATHS), ...Object.keys(stackScreens)];
const PARAMS = {
  orderId: 'order-1',
  productId: 'product-1',
  spotId: 'spot-1',
  videoId: 'video-1',
  shoeSize: '40',
  terrain: 'park',
};
const RETRY_DELAY_MS = 1000;

it.each(SCREEN_NAMES)('%s renders, and stops loading when every request fails', async (name) => {
  const user = buildUser({ isStaff: true });
  useCartStore.setState({ lines: [buildCartLine()] });
  api.onGet('/me').reply(200, user);
  api.onAny().reply(500, buildError('internal_error'));

  await renderScreen(name, { user, params: PARAMS, parentScreen: name in stackScreens ? 'PrivacyNotice' : undefined });
  await advanceTimers(RETRY_DELAY_MS);

  expect(screen.UNSAFE_queryByType(CrashScreen)).toBeNull();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});
