import { expect, SHOPPER_EMAIL, STAFF_EMAIL, test } from '../support/fixtures.ts';

async function sendCampaign(staffPage, title) {
  await staffPage.getByRole('button', { name: 'New campaign' }).click();
  await staffPage.getByLabel('Title').fill(title);
  await staffPage.getByLabel('Message').fill('This weekend only.');
  await staffPage.getByRole('button', { name: 'Send', exact: true }).click();
  await staffPage.getByRole('button', { name: 'Send now' }).click();
  await expect(staffPage.getByRole('heading', { name: 'Campaigns' })).toBeVisible();
}

test('acceptance check 12: a shopper who turns campaigns off gets no push for the next one', async ({
  openApp,
  shop,
}) => {
  const subscriberDevice = { token: 'subscriber-device', platform: 'android' };
  await shop.sendRequest('POST', '/me/devices', { email: 'ece@rampa.test', body: subscriberDevice });
  const shopperPage = await openApp('/', { email: SHOPPER_EMAIL });
  const staffPage = await openApp('/staff/campaigns', { email: STAFF_EMAIL });

  await test.step('with the toggle on, the push arrives and opens the inbox', async () => {
    await sendCampaign(staffPage, 'Free shipping');
    await shopperPage.locator('.preview-banner', { hasText: 'Free shipping' }).click();
    await expect(shopperPage.getByRole('button', { name: /^Free shipping, This weekend only/ })).toBeVisible();
  });

  await shopperPage.getByRole('tab', { name: 'Preferences' }).click();
  const savedResponse = shopperPage.waitForResponse((response) => response.request().method() === 'PATCH');
  await shopperPage.getByRole('switch', { name: 'Campaigns' }).click();
  expect((await (await savedResponse).json()).notifPrefs.campaigns).toBe(false);

  await sendCampaign(staffPage, 'Double points');

  const listRecipients = async () =>
    (await shop.readOutbox()).filter((message) => message.title === 'Double points').map((push) => push.recipient);
  await expect.poll(listRecipients).toEqual([subscriberDevice.token]);
  const inbox = await shop.sendRequest('GET', '/notifications', { email: SHOPPER_EMAIL });
  expect(inbox.items.map((entry) => entry.title)).not.toContain('Double points');
});
