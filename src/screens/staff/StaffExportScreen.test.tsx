import { act, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildStaff } from '../../../test/builders/users';
import { api, renderScreen } from '../../../test/renderScreen';

function renderExport(orderCount = 12) {
  // 1 March, 00:30 in Istanbul.
  jest.setSystemTime(new Date('2028-02-29T21:30:00Z'));
  api.onGet('/staff/reports/order-count').reply(200, { orderCount });
  return renderScreen('StaffExport', { user: buildStaff() });
}

const getShareButton = () => screen.getByRole('button', { name: 'Share CSV' });

it('exports the previous month by the Istanbul calendar', async () => {
  api.onGet('/staff/reports/orders.csv', { params: { from: '2028-02-01', to: '2028-02-29' } }).reply(200, 'a;b');
  const { actor, services } = await renderExport();
  await pressByRole(actor, 'Last month', 'radio');

  await actor.press(getShareButton());

  expect(services.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'rampa-siparisler-2028-02-01-2028-02-29.csv', mimeType: 'text/csv' }),
  );
});

it.each(['a;b', '\uFEFFa;b'])('shares the response %j with one byte order mark', async (responseText) => {
  api.onGet('/staff/reports/orders.csv').reply(200, responseText);
  const { actor, services } = await renderExport();

  await actor.press(getShareButton());

  expect(services.shareFile.mock.lastCall[0].content).toBe('\uFEFFa;b');
});

it('has nothing to share for a range without orders', async () => {
  await renderExport(0);

  expect(getShareButton()).toBeDisabled();
});

it.each([
  ['2028-03-02', "The last day can't be before the first."],
  ['2027-03-01', 'Export at most one year at a time.'],
])('refuses the first day %s with the reason', async (firstDay, expectedMessage) => {
  const { actor, services } = await renderExport();
  await actor.press(screen.getByRole('button', { name: /^First day/ }));

  act(() => services.DatePicker.mock.lastCall[0].onSelect(firstDay));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getShareButton()).toBeDisabled();
});
