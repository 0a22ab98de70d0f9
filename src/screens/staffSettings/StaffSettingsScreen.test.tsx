import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError, buildFieldError } from '../../../test/builders/errors';
import { buildShopSettings, CARRIER, SELLER } from '../../../test/builders/settings';
import { buildStaff } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const STAFF = buildStaff();
const COLLEAGUE = { id: 'staff-2', displayName: 'Ece Karaca', email: null, phone: '+905320000000' };

function renderSettings(screenName, settingsOverrides = {}) {
  api.onGet('/staff/settings').reply(200, buildShopSettings(settingsOverrides));
  return renderScreen(screenName, { user: STAFF, parentScreen: 'Profile' });
}

function renderMembers(items) {
  stubPage('/staff/members', items);
  return renderScreen('StaffMembers', { user: STAFF });
}

it('marks the seller and bank account of a new shop as missing', async () => {
  await renderSettings('StaffSettings', { seller: null, bankAccount: null, returnCarrier: null });

  expect(screen.getAllByText('Missing')).toHaveLength(2);
});

it('saves the seller with null for each empty optional field', async () => {
  api.onPut('/staff/settings/seller').reply(200, buildShopSettings());
  const { actor } = await renderSettings('StaffSeller');
  await fillFields(actor, { 'Tax office': 'Moda', 'Chamber (optional)': ' ' });

  await pressByRole(actor, 'Save');

  expect(getRequestBodies('put', '/staff/settings/seller')).toEqual([
    { ...SELLER, taxOffice: 'Moda', returnCarrierId: 'yurtici' },
  ]);
});

describe('bank account', () => {
  it('shows a refused IBAN beside its field', async () => {
    api.onPut('/staff/settings/bank-account').reply(400, buildFieldError('iban', 'iban_invalid'));
    const { actor } = await renderSettings('StaffBankAccount');
    await fillFields(actor, { IBAN: 'tr330006100519786457841327' });

    await pressByRole(actor, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Check the IBAN/);
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('TR33 0006 1005 1978 6457 8413 27');
  });

  it('is removed after confirmation', async () => {
    api.onDelete('/staff/settings/bank-account').reply(200, buildShopSettings({ bankAccount: null }));
    const { actor } = await renderSettings('StaffBankAccount');
    await pressByRole(actor, 'Stop offering bank transfer');

    await pressByRole(actor, 'Remove');

    expect(api.history.delete).toMatchObject([{ url: '/staff/settings/bank-account' }]);
  });
});

describe('carriers', () => {
  it('switches a carrier off', async () => {
    api.onPut('/staff/settings/carriers/yurtici').reply(200, buildShopSettings());
    const { actor } = await renderSettings('StaffCarriers');
    await pressByRole(actor, /^Yurtiçi Kargo/);
    fireEvent(screen.getByLabelText('Use for new shipments'), 'valueChange', false);

    await pressByRole(actor, 'Save');

    const { id, ...fields } = CARRIER;
    expect(getRequestBodies('put', '/staff/settings/carriers/yurtici')).toEqual([{ ...fields, isActive: false }]);
  });

  it('adds a carrier', async () => {
    api.onPost('/staff/settings/carriers').reply(201, buildShopSettings());
    const { actor } = await renderSettings('StaffCarrierForm');
    await fillFields(actor, { Name: 'Moda Kurye', 'Tracking link': ' https://kurye.test/{n}\n' });

    await pressByRole(actor, 'Save');

    expect(getRequestBodies('post', '/staff/settings/carriers')).toEqual([
      { id: expect.any(String), name: 'Moda Kurye', trackingUrlTemplate: 'https://kurye.test/{n}', isActive: true },
    ]);
  });
});

describe('staff list', () => {
  async function addMember(actor, identifier) {
    await fillFields(actor, { 'Email or mobile number': identifier });
    await pressByRole(actor, 'Add to staff');
    await pressByRole(actor, 'Give access');
  }

  it('does not offer to remove the last member', async () => {
    await renderMembers([STAFF]);

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  it('removes a colleague after confirmation', async () => {
    api.onDelete('/staff/members/staff-2').reply(204);
    const { actor } = await renderMembers([STAFF, COLLEAGUE]);
    await pressByRole(actor, 'Remove: Ece Karaca');

    await pressByRole(actor, 'Remove');

    expect(screen.queryByText('Ece Karaca')).toBeNull();
  });

  it.each([
    ['ece@example.com', { email: 'ece@example.com' }],
    ['0532 000 00 00', { phone: '0532 000 00 00' }],
  ])('adds %s as %j', async (identifier, expectedBody) => {
    api.onPost('/staff/members').reply(200, COLLEAGUE);
    const { actor } = await renderMembers([STAFF]);

    await addMember(actor, identifier);

    expect(getRequestBodies('post', '/staff/members')).toEqual([expectedBody]);
  });

  it('explains an email without an account', async () => {
    api.onPost('/staff/members').reply(404, buildError('account_not_found'));
    const { actor } = await renderMembers([STAFF]);

    await addMember(actor, 'ece@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent('No account uses this yet. Ask them to sign in once.');
  });
});
