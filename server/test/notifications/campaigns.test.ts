import { describe, expect, it } from 'vitest';
import { BROADCAST_BATCH_SIZE, sendBroadcastBatchJob } from '../../src/modules/notifications/broadcasts.ts';
import { PUSH_BATCH_SIZE } from '../../src/modules/notifications/deliverPushes.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { ALL_TOPICS_ENABLED, listPushes, readInbox, registerTestDevice } from '../builders/notifications.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { createSubscribers, lockQueuedJobs, runNextJob } from './queueFixtures.ts';

const server = useTestServer();
const CAMPAIGN = { title: 'Kargo bedava', body: 'Hafta sonuna özel', topic: 'campaigns' };

async function sendCampaign(overrides = {}) {
  const staff = await createTestStaff(server);
  return staff.api.post('/staff/campaigns').send({ ...CAMPAIGN, ...overrides });
}

async function listCampaigns() {
  const staff = await createTestStaff(server);
  return (await staff.api.get('/staff/campaigns')).body.items;
}

describe('POST /staff/campaigns', () => {
  it("reaches a subscriber's inbox and device", async () => {
    const subscriber = await createTestUser(server, { notifPrefs: ALL_TOPICS_ENABLED });
    const token = await registerTestDevice(subscriber);

    await sendCampaign({ deepLink: 'rampa://catalog?category=deck' });
    await server.runJobs();

    expect(await readInbox(subscriber)).toMatchObject([{ ...CAMPAIGN, deepLink: 'rampa://catalog?category=deck' }]);
    expect(listPushes(server)).toMatchObject([{ recipient: token, title: CAMPAIGN.title }]);
  });

  it('skips a user who has turned campaigns off', async () => {
    const user = await createTestUser(server, { notifPrefs: ALL_TOPICS_ENABLED });
    await registerTestDevice(user);
    await user.api.patch('/me').send({ notifPrefs: { campaigns: false } });

    await sendCampaign();
    await server.runJobs();

    expect(await readInbox(user)).toEqual([]);
    expect(listPushes(server)).toEqual([]);
  });

  it('sends once for concurrent identical requests', async () => {
    const responses = await Promise.all([sendCampaign(), sendCampaign(), sendCampaign()]);

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(await listCampaigns()).toHaveLength(1);
  });

  it('sends an identical campaign again after 10 minutes', async () => {
    await sendCampaign();
    await server.advanceMinutes(10);

    await sendCampaign();

    expect(await listCampaigns()).toHaveLength(2);
  });

  it('sends a campaign that differs only in its link', async () => {
    await sendCampaign();

    await sendCampaign({ deepLink: 'rampa://points' });

    expect(await listCampaigns()).toHaveLength(2);
  });

  it('accepts a link to a percent-encoded search', async () => {
    const response = await sendCampaign({ deepLink: `rampa://catalog?query=${encodeURIComponent("zımpara (8'li)")}` });

    expect(response.status).toBe(201);
  });

  it.each([
    ['topic', 'orders'],
    ['title', '   '],
    ['body', 'a'.repeat(241)],
    ['deepLink', 'https://example.com'],
  ])('returns 400 for an invalid %s', async (field, value) => {
    const response = await sendCampaign({ [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.details.fields).toMatchObject([{ path: field }]);
  });
});

describe('a campaign to several batches of users', () => {
  const userCount = BROADCAST_BATCH_SIZE * 2.5;

  it('writes one batch for each job', async () => {
    await createSubscribers(server, userCount, { hasDevice: false });
    await sendCampaign();

    await runNextJob(server);

    const [campaign] = await listCampaigns();
    expect(campaign.status).toBe('sending');
    expect(campaign.recipientCount).toBeLessThanOrEqual(BROADCAST_BATCH_SIZE);
  });

  it('resumes at the next sweep when a killed worker holds its job', async () => {
    await createSubscribers(server, userCount, { hasDevice: false });
    await sendCampaign();
    await runNextJob(server);
    await lockQueuedJobs(server);

    await server.advanceMinutes(1);
    await server.runJobs();

    expect(await listCampaigns()).toMatchObject([{ status: 'sent', recipientCount: userCount }]);
    expect(await server.database.$count(notifications)).toBe(userCount);
  });

  it('gives each user one entry when its batches run concurrently', async () => {
    await createSubscribers(server, userCount, { hasDevice: false });
    const broadcastId = (await sendCampaign()).body.id;

    await Promise.all([1, 2, 3, 4, 5].map(() => sendBroadcastBatchJob.run({ broadcastId }, server.dependencies)));

    expect(await server.database.$count(notifications)).toBe(userCount);
  });

  it('pushes once to each device', async () => {
    const deviceCount = PUSH_BATCH_SIZE * 2.5;
    await createSubscribers(server, deviceCount);
    await sendCampaign();

    await server.runJobs();

    const tokens = listPushes(server).map((push) => push.recipient);
    expect(tokens).toHaveLength(deviceCount);
    expect(new Set(tokens).size).toBe(deviceCount);
  });
});

describe('GET /staff/campaigns/audience', () => {
  it("counts each topic's subscribers, without accounts that await deletion", async () => {
    const staff = await createTestStaff(server);
    await createTestUser(server, { notifPrefs: ALL_TOPICS_ENABLED });
    await createTestUser(server, { notifPrefs: { ...ALL_TOPICS_ENABLED, campaigns: false } });
    await createTestUser(server, { notifPrefs: ALL_TOPICS_ENABLED, deletionRequestedAt: new Date() });

    const response = await staff.api.get('/staff/campaigns/audience');

    expect(response.body).toEqual({ products: 2, discounts: 2, campaigns: 1 });
  });
});
