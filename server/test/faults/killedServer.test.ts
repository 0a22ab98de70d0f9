import { describe, expect, it } from 'vitest';
import { getStock } from '../builders/catalog.ts';
import {
  answerChallenge,
  buildOrderRequest,
  createTestShop,
  createTestShopper,
  getOrder,
  placeTestOrder,
  postOrder,
  postPayment,
  toLine,
} from '../builders/orders.ts';
import { createTestStaff } from '../builders/users.ts';
import { createSubscribers } from '../notifications/queueFixtures.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';
import { toIyzicoVariables } from '../support/ServerProcess.ts';
import { renderClip, submitVideo } from '../videos/videoFixtures.ts';
import { listOrderIds, POLL_OPTIONS, startIyzicoMock, startServerProcess } from './startServerProcess.ts';

// The in-process server shares the database, and stands for the instance that starts after the killed one.
const server = useOrderTestServer();

async function isAnyQueryBlocked() {
  const { rowCount } = await server.database.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

/** Starts a server process while `lockStatement` is held, and kills it once its worker waits for that lock. */
async function killWorkerAtLock(lockStatement) {
  const client = await server.database.$client.connect();
  try {
    await client.query(`begin; ${lockStatement}`);
    const serverProcess = await startServerProcess(server);
    await expect.poll(isAnyQueryBlocked, POLL_OPTIONS).toBe(true);
    await serverProcess.stop('SIGKILL');
  } finally {
    await client.query('rollback');
    client.release();
  }
}

describe('SIGKILL during 200 concurrent orders', () => {
  async function interruptOrders() {
    const { variant } = await createTestShop(server, { stock: 500 });
    const shoppers = await Promise.all(Array.from({ length: 200 }, () => createTestShopper(server)));
    const requests = await Promise.all(shoppers.map((shopper) => buildOrderRequest(shopper, [toLine(variant, 2)])));
    const serverProcess = await startServerProcess(server);
    const acknowledgedIds = [];
    await Promise.allSettled(
      shoppers.map(async (shopper, index) => {
        const response = await postOrder(serverProcess.connectUser(shopper), requests[index]).expect(201);
        if (acknowledgedIds.push(response.body.id) === 30) await serverProcess.stop('SIGKILL');
      }),
    );
    return { variant, shoppers, requests, acknowledgedIds };
  }

  it('keeps every acknowledged order', async () => {
    const { acknowledgedIds } = await interruptOrders();

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(30);
    expect(await listOrderIds(server)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('leaves one order and one reservation per shopper after all of them retry', async () => {
    const { variant, shoppers, requests } = await interruptOrders();

    for (const [index, shopper] of shoppers.entries()) await postOrder(shopper, requests[index]).expect(201);

    expect([(await listOrderIds(server)).length, await getStock(server, variant)]).toEqual([200, 100]);
  });
});

describe('SIGKILL', () => {
  it("between iyzico's auth and the commit ends in a paid order with one charge", async () => {
    const iyzicoMock = await startIyzicoMock(server);
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'card' });
    const callback = await answerChallenge(server, shopper, order);
    const serverProcess = await startServerProcess(server, toIyzicoVariables(iyzicoMock.config));
    iyzicoMock.overrides['/payment/v2/3dsecure/auth'] = (_response, chargeCard) => {
      chargeCard();
      serverProcess.stop('SIGKILL');
    };
    await expect(serverProcess.createClient().post(callback.path).type('form').send(callback.fields)).rejects.toThrow();

    await server.advanceMinutes(31);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'preparing', paymentStatus: 'paid' });
    expect(iyzicoMock.requests.filter(({ path }) => path.endsWith('/auth'))).toHaveLength(1);
  });

  it('halfway through a campaign ends in one inbox entry per subscriber', async () => {
    const staff = await createTestStaff(server);
    await createSubscribers(server, 2500, { hasDevice: false });
    await staff.api
      .post('/staff/campaigns')
      .send({ title: 'Yeni seri', body: 'Geldi.', topic: 'campaigns' })
      .expect(201);
    const countEntries = async () => {
      const statement = 'select count(*)::int as entries, count(distinct user_id)::int as users from notifications';
      return (await server.database.$client.query(statement)).rows[0];
    };
    await killWorkerAtLock('select from users where not is_staff order by id desc limit 1 for update');
    const interruptedCounts = await countEntries();

    await server.advanceMinutes(15);
    await server.runJobs();

    expect(interruptedCounts.entries).toSatisfy((entryCount) => entryCount > 0 && entryCount < 2500);
    expect(await countEntries()).toEqual({ entries: 2500, users: 2500 });
  });

  it('halfway through a video job ends in a playable video', async () => {
    const video = await submitVideo(await createTestStaff(server), await renderClip());
    // The job stores the poster's media row after it has transcoded the video.
    await killWorkerAtLock('lock table media in share mode');
    await server.guest.get(`/videos/${video.id}`).expect(404);

    await server.advanceMinutes(15);
    await server.runJobs();

    const response = await server.guest.get(`/videos/${video.id}`).expect(200);
    await server.guest.get(response.body.videoUrl).expect('Content-Type', 'video/mp4').expect(200);
  });
});

describe('SIGTERM', () => {
  it('finishes a request in flight, then exits with code 0', async () => {
    const iyzicoMock = await startIyzicoMock(server);
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'card' });
    const serverProcess = await startServerProcess(server, toIyzicoVariables(iyzicoMock.config));
    const isListening = () =>
      fetch(`${serverProcess.url}/health`).then(
        () => true,
        () => false,
      );
    let exitCode;
    iyzicoMock.overrides['/payment/3dsecure/initialize'] = async (response, createReply) => {
      exitCode = serverProcess.stop('SIGTERM');
      await expect.poll(isListening, POLL_OPTIONS).toBe(false);
      response.json(createReply());
    };

    const response = await postPayment(serverProcess.connectUser(shopper), order);

    expect([response.status, await exitCode]).toEqual([201, 0]);
  });
});
