import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/users';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { api, renderScreen } from '../../../test/renderScreen';
import { queryClient } from '../../api/queryClient';

it('does not ask for a name that only the stored cache lacks', async () => {
  queryClient.setQueryData(['me'], buildUser({ displayName: '' }), { updatedAt: 1 });
  api.onGet('/me').reply(200, buildUser({ displayName: 'Ollie' }));

  await renderScreen('Profile', { services: createFakeServices('test-token') });

  expect(await screen.findByText('Ollie')).toBeOnTheScreen();
  expect(screen.queryByText('What should we call you?')).toBeNull();
});
