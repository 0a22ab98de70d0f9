import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { buildNotification } from '../../../test/builders/notifications';
import { buildUser } from '../../../test/builders/users';
import { createFakePushServices } from '../../../test/fakes/createFakePushServices';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { isSwitchOn, setSwitch } from '../../../test/switches';

/** Serves `entries` as an inbox that the read routes change. */
function stubInbox(entries = []) {
  const markRead = (matchingEntries) => {
    matchingEntries.forEach((entry) => (entry.read = true));
    return [204];
  };
  api.onGet('/notifications').reply(() => [200, { items: entries, nextCursor: null }]);
  api.onGet('/notifications/unread-count').reply(() => [200, { unreadCount: entries.filter((e) => !e.read).length }]);
  api.onPost('/notifications/read').reply(() => markRead(entries));
  entries.forEach((entry) => api.onPost(`/notifications/${entry.id}/read`).reply(() => markRead([entry])));
}

const renderNotifications = (pushOptions) =>
  renderScreen('Notifications', { user: buildUser(), services: createFakePushServices(pushOptions) });

async function renderPreferences(pushOptions) {
  stubInbox();
  const result = await renderNotifications(pushOptions);
  await result.actor.press(screen.getByRole('tab', { name: 'Preferences' }));
  return result;
}

describe('the inbox', () => {
  it('tells unread entries from read ones', async () => {
    stubInbox([buildNotification(), buildNotification({ id: 'notification-2', title: 'New decks', read: true })]);
    await renderNotifications();

    expect(screen.getByRole('button', { name: /^Unread, Your order has shipped/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^New decks, RP-10482/ })).toBeOnTheScreen();
  });

  it('marks an entry read when it is tapped', async () => {
    stubInbox([buildNotification()]);
    const { actor } = await renderNotifications();

    await actor.press(screen.getByRole('button', { name: /^Unread/ }));
    await advanceTimers();

    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
  });

  it("opens a tapped entry's target", async () => {
    stubInbox([buildNotification({ deepLink: 'rampa://staff/export' })]);
    const { actor } = await renderNotifications();

    await actor.press(screen.getByRole('button', { name: /^Unread/ }));

    expect(await screen.findByRole('heading', { name: 'For staff only' })).toBeOnTheScreen();
  });

  it('marks all entries read', async () => {
    stubInbox([buildNotification(), buildNotification({ id: 'notification-2' })]);
    const { actor } = await renderNotifications();

    await actor.press(screen.getByRole('button', { name: 'Mark all read' }));
    await advanceTimers();

    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Mark all read' })).toBeNull();
  });

  it("changes to the app's language once the server has stored it", async () => {
    let storeLanguage;
    api.onPatch('/me').reply(() => new Promise((resolve) => (storeLanguage = () => resolve([200, buildUser()]))));
    stubInbox([buildNotification({ title: 'Siparişin yolda' })]);
    await renderScreen('Notifications', { user: buildUser({ language: 'tr' }) });
    stubInbox([buildNotification({ title: 'Your order has shipped' })]);

    storeLanguage();

    expect(await screen.findByText('Your order has shipped')).toBeOnTheScreen();
  });

  it('leads from its empty state to the preferences', async () => {
    stubInbox();
    const { actor } = await renderNotifications();

    await actor.press(screen.getByRole('button', { name: 'Choose topics' }));

    expect(screen.getByLabelText('Order updates')).toBeOnTheScreen();
  });

  it('offers a retry instead of the empty state when it fails to load', async () => {
    api.onGet('/notifications').networkError();
    await renderNotifications();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('No notifications yet')).toBeNull();
  });

  it("shows its unread count on a tab's bell", async () => {
    stubInbox([buildNotification()]);
    await renderScreen('Home', { user: buildUser() });

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });
});

describe('the preferences', () => {
  it('save only the changed topic', async () => {
    api.onPatch('/me').reply(200, buildUser({ notifPrefs: { ...buildUser().notifPrefs, campaigns: true } }));
    await renderPreferences();

    await setSwitch('Campaigns', true);

    expect(getRequestBodies('patch', '/me')).toEqual([{ notifPrefs: { campaigns: true } }]);
    expect(isSwitchOn('Campaigns')).toBe(true);
  });

  it('show a change at once, and roll it back when the server refuses', async () => {
    let refuseChange;
    api.onPatch('/me').reply(() => new Promise((resolve) => (refuseChange = () => resolve([503]))));
    await renderPreferences();

    await setSwitch('Discounts', true);
    expect(isSwitchOn('Discounts')).toBe(true);
    refuseChange();
    await advanceTimers();

    expect(isSwitchOn('Discounts')).toBe(false);
  });

  it('show a change whose response was lost, once the connection returns', async () => {
    api.onPatch('/me').networkError();
    await renderPreferences();
    await setSwitch('Discounts', true);
    api.onGet('/me').reply(200, buildUser({ notifPrefs: { ...buildUser().notifPrefs, discounts: true } }));

    act(() => onlineManager.setOnline(true));
    await advanceTimers();

    expect(isSwitchOn('Discounts')).toBe(true);
  });
});

describe('the system permission', () => {
  it('is not requested by opening the screen', async () => {
    const { services } = await renderPreferences({ permission: 'undetermined' });

    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested when a topic is turned on', async () => {
    api.onPatch('/me').reply(200, buildUser());
    const { services } = await renderPreferences({ permission: 'undetermined' });

    await setSwitch('Discounts', true);

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('has a notice that disappears once it is granted', async () => {
    const { actor } = await renderPreferences({ permission: 'undetermined' });

    await actor.press(screen.getByRole('button', { name: 'Allow' }));
    await advanceTimers();

    expect(screen.queryByText('Get updates on this phone')).toBeNull();
  });

  it('links to the system settings when it is blocked', async () => {
    const { actor, services } = await renderPreferences({ permission: 'blocked' });

    await actor.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(services.openSettings).toHaveBeenCalled();
  });
});
