import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildStaffBanner } from '../../../test/builders/banners';
import { buildProductSummary } from '../../../test/builders/products';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const FIRST = buildStaffBanner({ id: 'first', title: 'Seri' });
const SECOND = buildStaffBanner({ id: 'second', title: 'Kargo', status: 'scheduled' });

function renderBanners(items = [FIRST, SECOND]) {
  api.onGet('/staff/banners').reply(200, { items });
  return renderScreen('StaffBanners', { user: buildStaff() });
}

it('moves a banner up', async () => {
  api.onPut('/staff/banner-order').reply(200, { items: [SECOND, FIRST] });
  const { actor } = await renderBanners();

  await pressByRole(actor, 'Move Kargo up');

  expect(getRequestBodies('put', '/staff/banner-order')).toEqual([{ ids: ['second', 'first'] }]);
  expect(screen.getByRole('button', { name: 'Move Kargo up' })).toBeDisabled();
});

it('requires an image and a title', async () => {
  const { actor } = await renderBanners([]);

  await pressByRole(actor, 'Add a banner');
  await pressByRole(actor, 'Save');

  expect(screen.getAllByText('This field is required.')).toHaveLength(2);
});

it('creates a banner that opens a product, and lists it', async () => {
  api.onPost('/media').reply(201, FIRST.image);
  stubPage('/products', [buildProductSummary()]);
  api.onPost('/staff/banners').reply(201, { items: [FIRST] });
  const { actor } = await renderBanners([]);

  await pressByRole(actor, 'Add a banner');
  await pressByRole(actor, 'Library');
  await actor.type(screen.getByLabelText('Title'), 'Seri');
  await pressByRole(actor, 'Opens: The shop');
  await pressByRole(actor, 'A product', 'radio');
  await pressByRole(actor, 'Product: Select');
  await pressByRole(actor, /İznik Lale/, 'radio');
  await pressByRole(actor, 'Save');

  expect(getRequestBodies('post', '/staff/banners')).toMatchObject([
    { imageId: 'image-1', title: 'Seri', target: { type: 'product', productId: 'product-1' }, endsAt: null },
  ]);
  expect(screen.getByRole('button', { name: 'Edit Seri' })).toBeOnTheScreen();
});

it("repeats a new banner's id after a lost response", async () => {
  api.onPost('/media').reply(201, FIRST.image);
  api.onPost('/staff/banners').networkError();
  const { actor } = await renderBanners([]);
  await pressByRole(actor, 'Add a banner');
  await pressByRole(actor, 'Library');
  await actor.type(screen.getByLabelText('Title'), 'Seri');

  await pressByRole(actor, 'Save');
  await pressByRole(actor, 'Save');

  const [firstId, secondId] = getRequestBodies('post', '/staff/banners').map((body) => body.id);
  expect(secondId).toEqual(expect.stringMatching(firstId));
});

it('saves the dates of an unchanged banner unchanged', async () => {
  const dates = { startsAt: '2027-01-09T21:00:00.000Z', endsAt: '2027-01-31T20:59:59.999Z' };
  api.onPut('/staff/banners/first').reply(200, { items: [FIRST] });
  const { actor } = await renderBanners([{ ...FIRST, ...dates }]);

  await pressByRole(actor, 'Edit Seri');
  await pressByRole(actor, 'Save');

  expect(getRequestBodies('put', '/staff/banners/first')).toMatchObject([dates]);
});

it('keeps the typed text when saving fails', async () => {
  api.onPut('/staff/banners/first').networkError();
  const { actor } = await renderBanners();
  await pressByRole(actor, 'Edit Seri');
  await actor.type(screen.getByLabelText('Title'), ' 2');

  await pressByRole(actor, 'Save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seri 2');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('deletes a banner after confirmation', async () => {
  api.onDelete('/staff/banners/first').reply(200, { items: [SECOND] });
  const { actor } = await renderBanners();

  await pressByRole(actor, 'Edit Seri');
  await pressByRole(actor, 'Delete banner');
  await pressByRole(actor, 'Delete');

  expect(screen.getAllByRole('button', { name: /^Edit / })).toEqual([
    screen.getByRole('button', { name: 'Edit Kargo' }),
  ]);
});
