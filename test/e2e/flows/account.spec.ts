import { pressButton } from '../support/actions.ts';
import { expect, SHOPPER_EMAIL, test } from '../support/fixtures.ts';

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

test('a guest signs up by phone, returns to the address list and saves an address', async ({ openApp, shop }) => {
  const page = await openApp('/addresses');
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await fillField(page, 'Mobile number', '0533 111 22 33');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await shop.waitForSignInCode('+905331112233'));
  await fillField(page, 'Display name', 'Ollie');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add address');
  await fillField(page, 'Full name', 'Ada Kaya');
  await pressButton(page, 'Province: Select');
  await page.getByPlaceholder('Search', { exact: true }).fill('izmir');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  await pressButton(page, 'District: Select');
  await page.getByRole('radio', { name: 'Urla' }).click();
  await fillField(page, 'Street address', 'Sanat Sok. 7');
  await pressButton(page, 'Save address');
  await expect(page.getByText('Urla, İzmir')).toBeVisible();

  // After going back, the browser's URL changes later than the screen.
  await expect(page).toHaveURL('/addresses');
  await page.reload();
  await expect(page.getByText('Ada Kaya')).toBeVisible();
  await expect(page.getByText('0533 111 22 33')).toBeVisible();
});

test('after sign-out and a restart, nothing of the user remains and the token is revoked', async ({
  openApp,
  shop,
}) => {
  const page = await openApp('/profile', { email: SHOPPER_EMAIL });
  const { id } = await shop.sendRequest('GET', '/me', { email: SHOPPER_EMAIL });
  const token = await shop.getToken(SHOPPER_EMAIL);
  const userData = new RegExp([id, token, SHOPPER_EMAIL, 'Deniz Yılmaz', 'Şair Nefi'].join('|'));
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await pressButton(page, 'Addresses');
  await expect.poll(readStorage).toContain('Şair Nefi');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(readStorage).not.toMatch(userData);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Join the session' })).toBeVisible();
  expect(await readStorage()).not.toMatch(userData);
  await expect(shop.sendRequest('GET', '/me', { email: SHOPPER_EMAIL })).rejects.toThrow('401');
});

test('a 401 leads to Sign In and back to the screen', async ({ openApp, shop }) => {
  const page = await openApp('/profile', { email: SHOPPER_EMAIL });
  await expect(page.getByRole('heading', { name: 'Deniz Yılmaz' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await shop.sendRequest('POST', '/auth/sign-out', { email: SHOPPER_EMAIL });

  await pressButton(page, 'Addresses');
  await fillField(page, 'Email address', SHOPPER_EMAIL);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await fillField(page, '6-digit code', await shop.waitForSignInCode(SHOPPER_EMAIL));

  await expect(page.getByText('Kadıköy, İstanbul')).toBeVisible();
});

test('a user downloads their data and deletes the account', async ({ openApp, shop }) => {
  const email = 'ada@example.com';
  const page = await openApp('/profile', { email });
  await pressButton(page, 'Delete account');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Download my data first');
  expect((await downloadEvent).suggestedFilename()).toBe('rampa-data.json');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Join the session' })).toBeVisible();
  expect((await shop.readOutbox())[0]).toMatchObject({
    recipient: email,
    title: 'Your Rampa account has been deleted',
  });
});
