import { pressButton } from '../support/actions.ts';
import { SHOPPER_EMAIL, STAFF_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function saveWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, name);
}

test('a guest: Profile, help pages and Sign In', async ({ openApp, shop, t }) => {
  const page = await openApp('/profile');
  await saveWhenVisible(page, t('profile.guestTitle'), 'profile-guest');
  await pressButton(page, t('profile.language'), { exact: false });
  await saveWhenVisible(page, t('profile.deviceLanguage'), 'profile-language');
  await page.goto('/contact');
  await saveWhenVisible(page, 'destek@rampa.test', 'profile-contact');
  await page.goto('/privacy');
  await saveWhenVisible(page, 'Rampa Kaykay', 'profile-privacy-notice');
  await page.goto('/transaction-guide');
  await saveWhenVisible(page, t('profile.guide.title'), 'profile-transaction-guide');

  await page.goto('/sign-in');
  await saveWhenVisible(page, t('auth.phone.name'), 'sign-in-email');
  await page.getByRole('tab', { name: t('auth.phone.name') }).click();
  await getField(page, t('auth.phone.label')).fill('0212 555 00 00');
  await pressButton(page, t('auth.sendCode'));
  await saveWhenVisible(page, t('errors.phone_not_mobile'), 'sign-in-phone-error');
  await getField(page, t('auth.phone.label')).fill('0532 000 12 34');
  await pressButton(page, t('auth.sendCode'));
  const codeField = getField(page, t('auth.codeLabel'));
  await codeField.fill('4827');
  await saveScreenshot(page, 'sign-in-code');
  const code = await shop.waitForSignInCode('+905320001234');
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await saveWhenVisible(page, t('errors.code_incorrect', { remainingAttemptCount: 4 }), 'sign-in-code-error');
  await codeField.fill(code);
  await saveWhenVisible(page, t('auth.displayNameTitle'), 'sign-in-display-name');
});

test('a shopper: Profile, its forms and deletion', async ({ openApp, t }) => {
  const page = await openApp('/profile', { email: SHOPPER_EMAIL });
  await saveWhenVisible(page, SHOPPER_EMAIL, 'profile');
  await page.getByText(/^Rampa \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-end');
  await pressButton(page, t('profile.signOut'));
  await saveWhenVisible(page, t('profile.signOutTitle'), 'profile-sign-out');
  await page.goto('/edit-profile');
  await saveWhenVisible(page, t('auth.phone.add'), 'profile-edit');
  await pressButton(page, t('auth.phone.add'), { exact: false });
  await saveWhenVisible(page, t('auth.addIntroduction'), 'profile-add-phone');
  await page.goto('/delete-account');
  await saveWhenVisible(page, t('profile.deletion.warningTitle'), 'profile-delete-account');
  await pressButton(page, t('profile.deletion.action'));
  await saveWhenVisible(page, t('profile.deletion.confirmTitle'), 'profile-delete-account-confirmation');
  await pressButton(page, t('profile.deletion.confirm'));
  await saveWhenVisible(page, t('profile.deletion.pending'), 'profile-delete-account-pending');
});

test('a shopper: changing the email', async ({ openApp, shop, t }) => {
  const [phone, newEmail] = ['+905320001234', 'deniz.yilmaz@example.com'];
  await shop.sendRequest('POST', '/me/identifiers/request-code', { email: SHOPPER_EMAIL, body: { phone } });
  const body = { phone, code: await shop.waitForSignInCode(phone) };
  await shop.sendRequest('POST', '/me/identifiers', { email: SHOPPER_EMAIL, body });
  const page = await openApp('/edit-profile', { email: SHOPPER_EMAIL });

  async function enterCode(recipient) {
    await expect(page.getByText(t('auth.codeTitle'))).toBeVisible();
    await getField(page, t('auth.codeLabel')).fill(await shop.waitForSignInCode(recipient));
  }

  await pressButton(page, SHOPPER_EMAIL, { exact: false });
  await saveWhenVisible(page, t('auth.phone.channel'), 'profile-change-email');
  await page.getByRole('radio', { name: t('auth.phone.channel') }).click();
  await pressButton(page, t('auth.sendCode'));
  await saveWhenVisible(page, t('errors.identifier_too_new', { remainingDayCount: 7 }), 'profile-change-email-refused');
  await page.getByRole('radio', { name: SHOPPER_EMAIL }).click();
  await pressButton(page, t('auth.sendCode'));
  await saveWhenVisible(page, t('auth.codeTitle'), 'profile-change-email-code');
  await enterCode(SHOPPER_EMAIL);
  await getField(page, t('auth.email.label')).fill(newEmail);
  await saveScreenshot(page, 'profile-change-email-new');
  await pressButton(page, t('auth.sendCode'));
  await enterCode(newEmail);
  await saveWhenVisible(page, t('auth.email.replaced'), 'profile-change-email-done');
});

test('a shopper: addresses', async ({ openApp, t }) => {
  const page = await openApp('/addresses', { email: SHOPPER_EMAIL });
  await saveWhenVisible(page, 'Kadıköy, İstanbul', 'addresses');
  await page.context().setOffline(true);
  await saveWhenVisible(page, t('errors.offline'), 'addresses-offline');
  await page.context().setOffline(false);
  await pressButton(page, t('common.edit'), { exact: false });
  await saveWhenVisible(page, t('profile.address.fullName'), 'address-form');
  await pressButton(page, `${t('profile.address.city')}: İstanbul`);
  await saveWhenVisible(page, 'Adana', 'address-form-provinces');

  await page.goto('/addresses');
  await pressButton(page, t('common.delete'), { exact: false });
  await pressButton(page, t('common.delete'));
  await saveWhenVisible(page, t('profile.address.emptyTitle'), 'addresses-empty');
  await pressButton(page, t('profile.address.add'));
  await pressButton(page, t('profile.address.save'));
  await saveWhenVisible(page, t('errors.required'), 'address-form-errors');
});

test('staff settings', async ({ openApp, shop, t }) => {
  await shop.sendRequest('POST', '/staff/members', { email: STAFF_EMAIL, body: { email: 'ece@rampa.test' } });
  const page = await openApp('/staff/settings', { email: STAFF_EMAIL });
  await saveWhenVisible(page, 'Rampa Kaykay', 'staff-settings');
  await page.goto('/staff/settings/seller');
  await saveWhenVisible(page, t('staffSettings.seller.introduction'), 'staff-settings-seller');
  await page.goto('/staff/settings/bank-account');
  await saveWhenVisible(page, t('staffSettings.bank.remove'), 'staff-settings-bank-account');
  await page.goto('/staff/settings/carriers');
  await saveWhenVisible(page, 'Aras Kargo', 'staff-settings-carriers');
  await pressButton(page, 'Yurtiçi Kargo', { exact: false });
  await saveWhenVisible(page, t('staffSettings.carriers.active'), 'staff-settings-carrier-form');
  await page.goto('/staff/settings/members');
  await saveWhenVisible(page, 'Ece Karaca', 'staff-settings-members');
});

test.describe('an empty shop', () => {
  test.use({ firstStaffEmail: 'owner@example.com' });

  test('staff settings and Contact', async ({ openApp, t }) => {
    const page = await openApp('/staff/settings', { email: 'owner@example.com' });
    await saveWhenVisible(page, t('staffSettings.seller.missing'), 'staff-settings-empty');
    await page.goto('/contact');
    await saveWhenVisible(page, t('profile.contact.emptyTitle'), 'profile-contact-empty');
  });
});

test('the public deletion page', async ({ openApp, shop }) => {
  const page = await openApp(`${shop.url}/account/delete`);
  await saveScreenshot(page, 'page-delete-account');
  await page.getByRole('textbox').fill(SHOPPER_EMAIL);
  await page.getByRole('button').click();
  await saveWhenVisible(page, SHOPPER_EMAIL, 'page-delete-account-code');
  await page.getByRole('textbox').fill(await shop.waitForSignInCode(SHOPPER_EMAIL));
  await page.getByRole('button').click();
  await expect(page.getByRole('textbox')).toBeHidden();
  await saveScreenshot(page, 'page-delete-account-result');
});
