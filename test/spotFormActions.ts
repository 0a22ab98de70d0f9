import { screen } from '@testing-library/react-native';
import { pressByRole } from './actions';
import { buildPhoto, buildSpot } from './builders/spots';
import { buildUser } from './builders/users';
import { api, renderScreen } from './renderScreen';

export const renderForm = (services = {}) => renderScreen('AddSpot', { user: buildUser(), services });

export async function fillForm(actor) {
  await pressByRole(actor, 'Library');
  await actor.paste(screen.getByLabelText('Name'), 'Moda Rayı');
  await actor.press(screen.getByRole('radio', { name: 'Rail' }));
  await pressByRole(actor, 'Use my location');
}

export function stubSpotFormApi() {
  api.onPost('/media').reply(201, buildPhoto());
  api.onPost('/spot-pins/check').reply(200, { province: 'İstanbul', duplicates: [] });
  api.onPost('/spots').reply(201, buildSpot({ status: 'pending' }));
}
