import { describe, expect, it } from 'vitest';
import {
  buildOrderRequest,
  createTestShop,
  createTestShopper,
  placeTestOrder,
  postOrder,
  postRedemption,
  toLine,
} from '../builders/orders.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';
import { startDatabaseProxy } from './startDatabaseProxy.ts';
import { listOrderIds, POLL_OPTIONS, startServerProcess, startTestSmtpSink } from './startServerProcess.ts';

const server = useOrderTestServer();

describe('when the connections to PostgreSQL are cut', () => {
  it('answers orders under load with 201 or 503, and keeps each acknowledged one', async () => {
    const { variant } = await createTestShop(server, { stock: 500 });
    const shoppers = await Promise.all(Array.from({ length: 100 }, () => createTestShopper(server)));
    const requests = await Promise.all(shoppers.map((shopper) => buildOrderRequest(shopper, [toLine(variant)])));
    const proxy = await startDatabaseProxy(server);
    const serverProcess = await startServerProcess(server, { DATABASE_URL: proxy.url });
    let responseCount = 0;

    const responses = await Promise.all(
      shoppers.map(async (shopper, index) => {
        const response = await postOrder(serverProcess.connectUser(shopper), requests[index]);
        responseCount += 1;
        if (responseCount === 10) proxy.cutConnections();
        return response;
      }),
    );

    const acknowledgedIds = responses.filter((response) => response.ok).map((response) => response.body.id);
    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([201, 503]));
    expect(await listOrderIds(server)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('takes orders and runs their jobs again once PostgreSQL is back, without a restart', async () => {
    const { shopper, variant } = await createTestShop(server);
    const [proxy, smtpSink] = [await startDatabaseProxy(server), await startTestSmtpSink()];
    const serverProcess = await startServerProcess(server, { DATABASE_URL: proxy.url, SMTP_URL: smtpSink.url });
    proxy.isDown = true;
    proxy.cutConnections();
    await serverProcess.createClient().get('/products').expect(503);

    proxy.isDown = false;
    await placeTestOrder(serverProcess.connectUser(shopper), [toLine(variant)]);

    await expect.poll(() => smtpSink.recipients, POLL_OPTIONS).toEqual([shopper.email]);
  });

  it('runs jobs again when the LISTEN of a stopped job runner fails', async () => {
    const { shopper, variant } = await createTestShop(server);
    const [proxy, smtpSink] = [await startDatabaseProxy(server), await startTestSmtpSink()];
    proxy.stallsAt = 'LISTEN "jobs:insert"';
    await startServerProcess(server, { DATABASE_URL: proxy.url, SMTP_URL: smtpSink.url });
    await expect.poll(() => proxy.stalledConnectionCount, POLL_OPTIONS).toBe(1);
    // A failed job query stops the runner; the LISTEN of its replacement is the second stalled connection.
    proxy.cutsAt = 'get_job';
    await expect.poll(() => proxy.stalledConnectionCount, POLL_OPTIONS).toBeGreaterThan(1);

    Object.assign(proxy, { cutsAt: null, stallsAt: null }).cutConnections();
    await placeTestOrder(shopper, [toLine(variant)]);

    await expect.poll(() => smtpSink.recipients, POLL_OPTIONS).toEqual([shopper.email]);
  });

  it('keeps running jobs while a finished job cannot be recorded', async () => {
    const { shopper, variant } = await createTestShop(server);
    const [proxy, smtpSink] = [await startDatabaseProxy(server), await startTestSmtpSink()];
    await startServerProcess(server, { DATABASE_URL: proxy.url, SMTP_URL: smtpSink.url });
    proxy.cutsAt = 'delete from "graphile_worker"';

    for (let orderIndex = 0; orderIndex < 5; orderIndex += 1) await placeTestOrder(shopper, [toLine(variant)]);

    await expect.poll(() => smtpSink.recipients.length, POLL_OPTIONS).toBe(5);
  });

  it('exits with code 0 on SIGTERM after the results of successive jobs could not be recorded', async () => {
    const { shopper, variant } = await createTestShop(server);
    for (let orderIndex = 0; orderIndex < 4; orderIndex += 1) await placeTestOrder(shopper, [toLine(variant)]);
    const proxy = await startDatabaseProxy(server);
    const smtpSink = await startTestSmtpSink({ responseIntervalMs: 300 });
    proxy.cutsAt = 'delete from "graphile_worker"';
    const serverProcess = await startServerProcess(server, { DATABASE_URL: proxy.url, SMTP_URL: smtpSink.url });
    await expect.poll(() => smtpSink.recipients.length, POLL_OPTIONS).toBe(4);

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });

  it('returns a connection to the pool when BEGIN fails', async () => {
    const shopper = await createTestShopper(server);
    const proxy = await startDatabaseProxy(server);
    const serverProcess = await startServerProcess(server, { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '5' });
    proxy.cutsAt = 'begin';

    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
      await postRedemption(serverProcess.connectUser(shopper)).expect(503);
    }

    await serverProcess.createClient().get('/health').expect(200);
  });
});
