import { screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError, buildFieldError } from '../../../test/builders/errors';
import { buildUser } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

const ADDRESS = {
  id: 'address-1',
  fullName: 'Deniz Yılmaz',
  phone: '+905320000000',
  city: 'İstanbul',
  district: 'Kadıköy',
  line: 'Moda Cad. 14/3',
  postalCode: null,
};
const PROVINCES = [
  { name: 'Ankara', districts: ['Çankaya'] },
  { name: 'İstanbul', districts: ['Beşiktaş', 'Kadıköy'] },
];

const stubAddresses = (items) => api.onGet('/me/addresses').reply(200, { items, nextCursor: null });

async function renderEditForm() {
  stubAddresses([ADDRESS]);
  const rendered = await renderScreen('Addresses', { user: buildUser() });
  await pressByRole(rendered.actor, 'Edit: Kadıköy, İstanbul');
  return rendered;
}

beforeEach(() => {
  api.onGet('/provinces').reply(200, { items: PROVINCES, nextCursor: null });
});

it('adds the first address from the empty list', async () => {
  stubAddresses([]);
  api.onPost('/me/addresses').reply(201, ADDRESS);
  const { actor } = await renderScreen('Addresses', { user: buildUser({ phone: ADDRESS.phone }) });
  await pressByRole(actor, 'Add address');
  await fillFields(actor, { 'Full name': ADDRESS.fullName, 'Street address': ADDRESS.line });
  await pressByRole(actor, /^Province/);
  await pressByRole(actor, 'İstanbul', 'radio');
  await pressByRole(actor, /^District/);
  await pressByRole(actor, 'Kadıköy', 'radio');
  stubAddresses([ADDRESS]);

  await pressByRole(actor, 'Save address');

  const { id, ...fields } = ADDRESS;
  expect(getRequestBodies('post', '/me/addresses')).toEqual([{ ...fields, phone: '0532 000 00 00', postalCode: '' }]);
  expect(screen.getByText(/Kadıköy, İstanbul$/)).toBeOnTheScreen();
});

it('marks each of the 5 required fields of an empty form', async () => {
  const { actor } = await renderScreen('AddressForm', { user: buildUser() });

  await pressByRole(actor, 'Save address');

  expect(screen.getAllByText('This field is required.')).toHaveLength(5);
});

it('clears the district when the province changes', async () => {
  const { actor } = await renderEditForm();
  await pressByRole(actor, 'Province: İstanbul');

  await pressByRole(actor, 'Ankara', 'radio');

  expect(screen.getByRole('button', { name: 'District: Select' })).toBeOnTheScreen();
});

it("shows the server's reason beside the field", async () => {
  api.onPut('/me/addresses/address-1').reply(400, buildFieldError('postalCode', 'postal_code_invalid'));
  const { actor } = await renderEditForm();

  await pressByRole(actor, 'Save address');

  expect(screen.getByRole('alert')).toHaveTextContent('A postal code has 5 digits.');
});

it('keeps the typed text when the save fails offline', async () => {
  api.onPut('/me/addresses/address-1').networkError();
  const { actor } = await renderEditForm();
  await fillFields(actor, { 'Street address': 'Bahariye Cad. 5' });

  await pressByRole(actor, 'Save address');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Street address')).toHaveDisplayValue('Bahariye Cad. 5');
});

it('asks before discarding a change', async () => {
  const { actor } = await renderEditForm();
  await fillFields(actor, { 'Full name': 'Ece' });

  await pressByRole(actor, 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes an address after confirmation', async () => {
  stubAddresses([ADDRESS]);
  api.onDelete('/me/addresses/address-1').reply(204);
  const { actor } = await renderScreen('Addresses', { user: buildUser() });
  await pressByRole(actor, 'Delete: Kadıköy, İstanbul');
  stubAddresses([]);

  await actor.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  expect(await screen.findByRole('heading', { name: 'No addresses yet' })).toBeOnTheScreen();
  expect(api.history.delete).toHaveLength(1);
});

it('removes an address that the server has already deleted', async () => {
  stubAddresses([ADDRESS]);
  api.onDelete('/me/addresses/address-1').reply(404, buildError('not_found'));
  const { actor } = await renderScreen('Addresses', { user: buildUser() });
  await pressByRole(actor, 'Delete: Kadıköy, İstanbul');
  stubAddresses([]);

  await actor.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  expect(await screen.findByRole('heading', { name: 'No addresses yet' })).toBeOnTheScreen();
});

it('offers a retry, not the empty state, when loading fails', async () => {
  api.onGet('/me/addresses').networkError();

  await renderScreen('Addresses', { user: buildUser() });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
