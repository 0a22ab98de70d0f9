import { screen } from '@testing-library/react-native';
import { buildStaffBanner } from '../../../test/builders/banners';
import { buildProductSummary } from '../../../test/builders/products';
import { buildUser } from '../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

const FIRST = buildStaffBanner({ id: 'first', title: 'Seri' });
const SECOND = buildStaffBanner({ id: 'second', title: 'Kargo', status: 'scheduled' });

async function renderBanners(items = [FIRST, SECOND]) {
  api.onGet('/staff/banners').reply(200, { items });
  const { actor } = await renderScreen('StaffBanners', { user: buildUser({ isStaff: true }) });
  async function pressControl(name, role = 'button') {
    await actor.press(screen.getByRole(role, { name }));
    await advanceTimers();
  }
  return { actor, pressControl };
}

it('moves a banner up', async () => {
  api.onPut('/staff/banner-order').reply(200, { items: [SECOND, FIRST] });
  const { pressControl } = await renderBanners();

  await pressControl('Move Kargo up');

  expect(getRequestBodies('put', '/staff/banner-order')).toEqual([{ ids: ['second', 'first'] }]);
  expect(screen.getByRole('button', { name: 'Move Kargo up' })).toBeDisabled();
});

it('requires an image and a title', async () => {
  const { pressControl } = await renderBanners([]);

  await pressControl('Add a banner');
  await pressControl('Save');

  expect(screen.getAllByText('This field is required.')).toHaveLength(2);
});

it('creates a banner that opens a product, and lists it', async () => {
  api.onPost('/media').reply(201, FIRST.image);
  api.onGet('/products').reply(200, { items: [buildProductSummary()], nextCursor: null });
  api.onPost('/staff/banners').reply(201, { items: [FIRST] });
  const { actor, pressControl } = await renderBanners([]);

  await pressControl('Add a banner');
  await pressControl('Library');
  await actor.type(screen.getByLabelText('Title'), 'Seri');
  await pressControl('Opens: The shop');
  await pressControl('A product', 'radio');
  await pressControl('Product: Select');
  await pressControl(/İznik Lale/, 'radio');
  await pressControl('Save');

  expect(getRequestBodies('post', '/staff/banners')).toMatchObject([
    { imageId: 'image-1', title: 'Seri', target: { type: 'product', productId: 'product-1' }, endsAt: null },
  ]);
  expect(screen.getByRole('button', { name: 'Edit Seri' })).toBeOnTheScreen();
});

it('saves the dates of an unchanged banner unchanged', async () => {
  const dates = { startsAt: '2027-01-09T21:00:00.000Z', endsAt: '2027-01-31T20:59:59.999Z' };
  api.onPut('/staff/banners/first').reply(200, { items: [FIRST] });
  const { pressControl } = await renderBanners([{ ...FIRST, ...dates }]);

  await pressControl('Edit Seri');
  await pressControl('Save');

  expect(getRequestBodies('put', '/staff/banners/first')).toMatchObject([dates]);
});

it('keeps the typed text when saving fails', async () => {
  api.onPut('/staff/banners/first').networkError();
  const { actor, pressControl } = await renderBanners();
  await pressControl('Edit Seri');
  await actor.type(screen.getByLabelText('Title'), ' 2');

  await pressControl('Save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seri 2');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('deletes a banner after confirmation', async () => {
  api.onDelete('/staff/banners/first').reply(200, { items: [SECOND] });
  const { pressControl } = await renderBanners();

  await pressControl('Edit Seri');
  await pressControl('Delete banner');
  await pressControl('Delete');

  expect(screen.getAllByRole('button', { name: /^Edit / })).toEqual([
    screen.getByRole('button', { name: 'Edit Kargo' }),
  ]);
});
