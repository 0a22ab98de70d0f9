import { describe, expect, it } from 'vitest';
import { getStock } from '../builders/catalog.ts';
import {
  addTestPoints,
  answerChallenge,
  buildOrderRequest,
  createTestCoupon,
  createTestShop,
  createTestShopper,
  placeTestOrder,
  postOrder,
  postRedemption,
  toLine,
} from '../builders/orders.ts';
import { createTestImage } from '../builders/media.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';
import { toIyzicoVariables } from '../support/ServerProcess.ts';
import { POLL_OPTIONS, startIyzicoMock, startServerProcess, startTestSmtpSink } from './startServerProcess.ts';

const server = useOrderTestServer();

const startInstances = (variables) =>
  Promise.all([startServerProcess(server, variables), startServerProcess(server, variables)]);
const listStatuses = (responses) => responses.map((response) => response.status).sort();

async function placeOrdersAcross(instances, variant, shopperCount) {
  const shoppers = await Promise.all(Array.from({ length: shopperCount }, () => createTestShopper(server)));
  const requests = await Promise.all(shoppers.map((shopper) => buildOrderRequest(shopper, [toLine(variant)])));
  const responses = await Promise.all(
    shoppers.map((shopper, index) => postOrder(instances[index % 2].connectUser(shopper), requests[index])),
  );
  return { shoppers, responses };
}

describe('two instances on one database and media directory', () => {
  it('sell a stock of 5 to exactly 5 of 50 buyers', async () => {
    const { variant } = await createTestShop(server, { stock: 5 });

    const { responses } = await placeOrdersAcross(await startInstances(), variant, 50);

    expect(listStatuses(responses)).toEqual([...Array(5).fill(201), ...Array(45).fill(409)]);
  });

  it('apply a coupon to one of two simultaneous orders', async () => {
    const { shopper, variant } = await createTestShop(server);
    const { id: couponId } = await createTestCoupon(server, shopper);
    const instances = await startInstances();
    const requests = await Promise.all(
      instances.map(() => buildOrderRequest(shopper, [toLine(variant)], { couponId })),
    );

    const responses = await Promise.all(
      instances.map((instance, index) => postOrder(instance.connectUser(shopper), requests[index])),
    );

    expect(listStatuses(responses)).toEqual([201, 409]);
  });

  it('redeem 500 points once', async () => {
    const shopper = await createTestShopper(server);
    await addTestPoints(server, shopper, 500);
    const instances = await startInstances();

    const responses = await Promise.all(instances.map((instance) => postRedemption(instance.connectUser(shopper))));

    expect(listStatuses(responses)).toEqual([201, 400]);
  });

  it('charge once when both receive the callback', async () => {
    const iyzicoMock = await startIyzicoMock(server);
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'card' });
    const { path, fields } = await answerChallenge(server, shopper, order);
    const instances = await startInstances(toIyzicoVariables(iyzicoMock.config));

    await Promise.all(
      instances.map((instance) => instance.createClient().post(path).type('form').send(fields).expect(303)),
    );

    expect(iyzicoMock.requests.filter((request) => request.path.endsWith('/auth'))).toHaveLength(1);
  });

  it('run each job once', async () => {
    const { variant } = await createTestShop(server, { stock: 20 });
    const smtpSink = await startTestSmtpSink();
    const instances = await startInstances({ SMTP_URL: smtpSink.url });

    const { shoppers } = await placeOrdersAcross(instances, variant, 20);
    await expect.poll(() => smtpSink.recipients.length, POLL_OPTIONS).toBeGreaterThanOrEqual(20);
    await Promise.all(instances.map((instance) => instance.stop('SIGTERM')));

    expect(smtpSink.recipients.sort()).toEqual(shoppers.map((shopper) => shopper.email).sort());
  });

  it('release the stock of an expired order once when both run the sweeps', async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 5 });
    await placeTestOrder(shopper, [toLine(variant, 2)], { paymentMethod: 'transfer' });
    const pool = server.database.$client;
    await pool.query("update orders set created_at = created_at - interval '73 hours'");
    const instances = await startInstances();

    await pool.query("select graphile_worker.add_job('runSweeps') from generate_series(1, 8)");
    await expect.poll(() => getStock(server, variant), POLL_OPTIONS).toBeGreaterThan(3);
    await Promise.all(instances.map((instance) => instance.stop('SIGTERM')));

    expect(await getStock(server, variant)).toBe(5);
  });

  it('serve an image that another instance stored', async () => {
    const image = await createTestImage(server, null);
    const instance = await startServerProcess(server);

    await instance.createClient().get(image.url).expect('Content-Type', 'image/webp').expect(200);
  });
});
