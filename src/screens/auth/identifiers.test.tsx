import { screen } from '@testing-library/react-native';
import { fillFields, pressByRole } from '../../../test/actions';
import { buildError } from '../../../test/builders/errors';
import { buildShopConfig } from '../../../test/builders/settings';
import { buildUser } from '../../../test/builders/users';
import { enterCode } from '../../../test/enterCode';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

const REAUTHENTICATION_PATH = '/me/identifiers/phone/reauthentication';
const phone = '+905320000000';
const newPhone = '+905331112233';

async function submitNewPhone(actor) {
  await fillFields(actor, { 'Mobile number': '5331112233' });
  await pressByRole(actor, 'Send code');
  await enterCode();
}

beforeEach(() => {
  api.onGet('/config').reply(200, buildShopConfig());
  api.onPost('/me/identifiers/request-code').reply(200, { recipient: newPhone, resendAfterSeconds: 60 });
});

it('adds a phone from Edit profile', async () => {
  api.onPost('/me/identifiers').reply(200, buildUser({ phone: newPhone }));
  const { actor } = await renderScreen('EditProfile', { user: buildUser() });
  await pressByRole(actor, 'Add your phone');

  await submitNewPhone(actor);

  expect(screen.getByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.getByText('0533 111 22 33')).toBeOnTheScreen();
});

describe('replacing the phone', () => {
  async function renderReplacement() {
    const rendered = await renderScreen('EditProfile', { user: buildUser({ phone }) });
    await pressByRole(rendered.actor, /^Change your number/);
    return rendered;
  }

  async function replacePhone() {
    const { actor } = await renderReplacement();
    await pressByRole(actor, 'Send code');
    await enterCode('111111');
    await submitNewPhone(actor);
  }

  beforeEach(() => {
    api.onPost(`${REAUTHENTICATION_PATH}/request-code`).reply(200, { recipient: phone, resendAfterSeconds: 60 });
    api.onPost(REAUTHENTICATION_PATH).reply(200, { reauthenticationToken: 'token' });
    api.onPut('/me/identifiers').reply(200, buildUser({ phone: newPhone }));
  });

  it("sends the reauthenticationToken with the new phone's code", async () => {
    await replacePhone();

    expect(getRequestBodies('put', '/me/identifiers')).toEqual([
      { phone: newPhone, code: '482713', reauthenticationToken: 'token' },
    ]);
  });

  it('returns to Edit profile with the new phone', async () => {
    await replacePhone();

    expect(screen.getByText('Your number was changed')).toBeOnTheScreen();
    expect(screen.getByText('0533 111 22 33')).toBeOnTheScreen();
  });

  it('can send the first code to the email', async () => {
    const { actor } = await renderReplacement();
    await pressByRole(actor, /^Email/, 'radio');

    await pressByRole(actor, 'Send code');

    expect(getRequestBodies('post', `${REAUTHENTICATION_PATH}/request-code`)).toEqual([{ email: 'deniz@example.com' }]);
  });

  it('says when a recently added email can approve the change', async () => {
    const refusal = buildError('identifier_too_new', { remainingDayCount: 3 });
    api.onPost(`${REAUTHENTICATION_PATH}/request-code`).reply(409, refusal);
    const { actor } = await renderReplacement();

    await pressByRole(actor, 'Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Days left: 3$/);
  });

  it('starts again when the reauthenticationToken has expired', async () => {
    api.onPut('/me/identifiers').reply(403, buildError('reauthentication_required'));

    await replacePhone();

    expect(screen.getByRole('heading', { name: 'Change your number' })).toBeOnTheScreen();
  });

  it('is not offered when the shop has no SMS', async () => {
    api.onGet('/config').reply(200, buildShopConfig({ signInMethods: ['email'] }));

    await renderScreen('EditProfile', { user: buildUser({ phone }) });

    expect(screen.queryByRole('button', { name: /^Change your number/ })).toBeNull();
  });

  it('asks a user without a phone to add one', async () => {
    await renderScreen('ReplacePhone', { user: buildUser() });

    expect(screen.getByRole('heading', { name: 'Add your phone' })).toBeOnTheScreen();
  });
});
