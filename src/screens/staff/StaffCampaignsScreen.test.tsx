import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildCampaign } from '../../../test/builders/notifications';
import { buildStaff } from '../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';
import { setSwitch } from '../../../test/switches';

const stubCampaigns = (items) => stubPage('/staff/campaigns', items);

async function renderForm({ title = 'Free shipping', body = 'This weekend only.', recipientCount = 1284 } = {}) {
  stubCampaigns([]);
  api.onGet('/staff/campaigns/audience').reply(200, { products: 1, discounts: 20, campaigns: recipientCount });
  const { actor } = await renderScreen('StaffCampaignForm', { user: buildStaff(), parentScreen: 'StaffCampaigns' });
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Message'), body);

  return actor;
}

describe('the list', () => {
  it('has an empty state', async () => {
    stubCampaigns([]);
    await renderScreen('StaffCampaigns', { user: buildStaff() });

    expect(screen.getByRole('heading', { name: 'No campaigns yet' })).toBeOnTheScreen();
  });

  it('follows a campaign until it is sent', async () => {
    stubCampaigns([buildCampaign({ status: 'sending', recipientCount: 1000 })]);
    await renderScreen('StaffCampaigns', { user: buildStaff() });
    expect(screen.getByText('Sending, 1.000 people so far')).toBeOnTheScreen();

    stubCampaigns([buildCampaign()]);
    await advanceTimers(2100);

    expect(screen.getByText('Sent to 1.284 people')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('previews the text as it is typed', async () => {
    await renderForm();

    expect(screen.getByText('This weekend only.')).toBeOnTheScreen();
  });

  it('refuses a blank title', async () => {
    const actor = await renderForm({ title: '  ' });

    await pressByRole(actor, 'Send');

    expect(screen.getByRole('alert', { name: 'This field is required.' })).toBeOnTheScreen();
  });

  it("confirms with the chosen topic's audience", async () => {
    const actor = await renderForm();
    await pressByRole(actor, 'Topic: Campaigns');
    await pressByRole(actor, /Discounts/, 'radio');

    await pressByRole(actor, 'Send');

    expect(screen.getByRole('heading', { name: 'Send to 20 people?' })).toBeOnTheScreen();
  });

  it('offers no confirmation for a topic that nobody has on', async () => {
    const actor = await renderForm({ recipientCount: 0 });

    await pressByRole(actor, 'Send');

    expect(screen.queryByRole('button', { name: 'Send now' })).toBeNull();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const actor = await renderForm();

    await pressByRole(actor, 'Send');
    await pressByRole(actor, 'Cancel');

    expect(getRequestBodies('post', '/staff/campaigns')).toEqual([]);
  });

  it('sends once after a double tap, with its link', async () => {
    api.onPost('/staff/campaigns').reply(201, buildCampaign());
    const actor = await renderForm();
    await setSwitch('Add a link', true);

    const sendButton = screen.getByRole('button', { name: 'Send' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTimers();
    await pressByRole(actor, 'Send now');

    expect(getRequestBodies('post', '/staff/campaigns')).toEqual([
      { topic: 'campaigns', title: 'Free shipping', body: 'This weekend only.', deepLink: 'rampa://catalog?query=' },
    ]);
  });

  it('returns to the list, which shows the new campaign', async () => {
    api.onPost('/staff/campaigns').reply(201, buildCampaign());
    const actor = await renderForm();
    stubCampaigns([buildCampaign()]);

    await pressByRole(actor, 'Send');
    await pressByRole(actor, 'Send now');

    expect(await screen.findByText('Sent to 1.284 people')).toBeOnTheScreen();
  });

  it('keeps the text when sending fails', async () => {
    api.onPost('/staff/campaigns').networkError();
    const actor = await renderForm();

    await pressByRole(actor, 'Send');
    await pressByRole(actor, 'Send now');

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Free shipping');
  });
});
