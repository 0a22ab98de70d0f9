import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildSpot } from '../../../test/builders/spots';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const PENDING_SPOT = buildSpot({ status: 'pending', revision: 3 });
const REVIEW_URL = '/staff/spots/spot-1/review';

const getButton = (name) => screen.getByRole('button', { name });
const renderReview = (filter) => renderScreen('StaffSpots', { user: buildStaff(), params: { filter } });

beforeEach(() => {
  stubPage('/staff/spots', [PENDING_SPOT]);
  api.onPost(REVIEW_URL).reply(200, PENDING_SPOT);
});

it('approves the revision that the card shows', async () => {
  const { actor } = await renderReview('pending');

  await pressByRole(actor, 'Approve Falez Bowl');

  expect(getRequestBodies('post', REVIEW_URL)).toEqual([{ status: 'approved', revision: 3 }]);
});

it('shows the new version of a spot that was edited meanwhile', async () => {
  const { actor } = await renderReview('pending');
  stubPage('/staff/spots', [{ ...PENDING_SPOT, name: 'Edited name', revision: 4 }]);
  api.onPost(REVIEW_URL).reply(409, { code: 'spot_changed' });

  await pressByRole(actor, 'Approve Falez Bowl');

  expect(screen.getByRole('heading', { name: 'Edited name' })).toBeOnTheScreen();
  expect(screen.getByText(/has just been edited/)).toBeOnTheScreen();
});

it('rejects with the typed reason', async () => {
  const { actor } = await renderReview('pending');
  await pressByRole(actor, 'Reject Falez Bowl');
  await actor.paste(screen.getByLabelText('Reason'), 'A school yard');

  await pressByRole(actor, 'Reject spot');

  expect(getRequestBodies('post', REVIEW_URL)).toEqual([{ status: 'rejected', rejectReason: 'A school yard' }]);
});

it('asks before discarding a typed reason', async () => {
  const { actor } = await renderReview('pending');
  await pressByRole(actor, 'Reject Falez Bowl');
  await actor.paste(screen.getByLabelText('Reason'), 'A school yard');

  await pressByRole(actor, 'Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('shows the nearby duplicates of a submission', async () => {
  const duplicates = [{ spot: buildSpot({ id: 'spot-2', name: 'Falez Havuzu' }), distanceMeters: 9 }];
  stubPage('/staff/spots', [{ ...PENDING_SPOT, duplicates }]);

  await renderReview('pending');

  expect(getButton(/Falez Havuzu/)).toHaveTextContent(/9 m away/);
});

it("saves an edit of a user's spot through the staff route", async () => {
  api.onGet('/spots/spot-1').reply(200, PENDING_SPOT);
  api.onPut('/staff/spots/spot-1').reply(200, PENDING_SPOT);
  const { actor } = await renderReview('pending');
  await pressByRole(actor, 'Edit Falez Bowl');

  await pressByRole(actor, 'Save');

  expect(getRequestBodies('put', '/staff/spots/spot-1')).toMatchObject([{ revision: 3 }]);
});

it('unpublishes an approved spot with a common reason', async () => {
  stubPage('/staff/spots', [buildSpot()]);
  const { actor } = await renderReview('approved');
  await pressByRole(actor, 'Unpublish Falez Bowl');
  await pressByRole(actor, 'Duplicate');

  await pressByRole(actor, 'Take off the map');

  expect(getRequestBodies('post', REVIEW_URL)).toEqual([
    { status: 'rejected', rejectReason: 'This spot is already on the map.' },
  ]);
});

it('resolves a report after a confirmation', async () => {
  const report = {
    id: 'report-1',
    spot: buildSpot(),
    reporterName: 'Mert',
    reason: 'other',
    note: '',
    createdAt: '2027-01-01T09:00:00.000Z',
  };
  stubPage('/staff/spot-reports', [report]);
  api.onDelete('/staff/spot-reports/report-1').reply(() => (stubPage('/staff/spot-reports', []), [204]));
  const { actor } = await renderReview('reports');
  await pressByRole(actor, 'Resolve');

  await pressByRole(actor, 'Close report');

  expect(screen.getByRole('heading', { name: 'No open reports' })).toBeOnTheScreen();
});
