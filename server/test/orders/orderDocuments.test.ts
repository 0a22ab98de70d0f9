import { describe, expect, it, vi } from 'vitest';
import { silenceErrorLog } from '../builders/errorLog.ts';
import {
  buildOrderRequest,
  createTestShop,
  createTestShopper,
  payTestOrder,
  placeTestOrder,
  postOrder,
  toLine,
} from '../builders/orders.ts';
import { TEST_SELLER } from '../builders/settings.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

describe('the legal texts', () => {
  it('name the seller, the goods, every charge and the return carrier', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    const { body } = await shopper.api.post('/orders/documents').set('Accept-Language', 'tr').send(request).expect(200);

    const expectedLines = [
      TEST_SELLER.tradeName,
      `MERSİS numarası: ${TEST_SELLER.mersisNumber}`,
      'Lodos Kilim Tahta (No 1): 1 × ₺1.000',
      'Kargo: ₺75',
      'Kapıda ödeme hizmet bedeli: ₺30',
      'Tüm vergiler dahil toplam: ₺1.105',
      expect.stringContaining('İade taşıyıcısı: Yurtiçi Kargo'),
    ];
    expect(body.preInformationForm.split('\n')).toEqual(expect.arrayContaining(expectedLines));
    expect(body.distanceSalesContract.split('\n')).toEqual(expect.arrayContaining(expectedLines));
  });

  it("group the digits of the buyer's phone", async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    const { body } = await shopper.api.post('/orders/documents').set('Accept-Language', 'en').send(request).expect(200);

    expect(body.preInformationForm.split('\n')).toContain('Phone: +90 532 000 00 00');
  });

  it('are stored with the order exactly as previewed', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);
    const preview = await shopper.api.post('/orders/documents').set('Accept-Language', 'en').send(request).expect(200);

    const { body: order } = await postOrder(shopper, request).set('Accept-Language', 'en').expect(201);

    await shopper.api.get(`/orders/${order.id}/documents`).expect(200, preview.body);
  });

  it('are not readable by another user', async () => {
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)]);

    await (await createTestShopper(server)).api.get(`/orders/${order.id}/documents`).expect(404);
  });
});

describe('the order confirmation', () => {
  it('goes by email with both texts', async () => {
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)]);
    const { body: documents } = await shopper.api.get(`/orders/${order.id}/documents`);

    await server.runJobs();

    expect(server.outbox).toMatchObject([{ recipient: shopper.email, title: `Siparişini aldık: ${order.reference}` }]);
    expect(server.outbox[0].text).toContain(documents.preInformationForm);
    expect(server.outbox[0].text).toContain(documents.distanceSalesContract);
  });

  it('goes by SMS, with the transfer details, to a user without an email', async () => {
    const { variant } = await createTestShop(server);
    const shopper = await createTestShopper(server, { email: null, phone: '+905320000001', language: 'en' });
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'transfer' });

    await server.runJobs();

    expect(server.outbox).toMatchObject([{ channel: 'sms', recipient: '+905320000001' }]);
    expect(server.outbox[0].text).toContain(`TR33 0006 1005 1978 6457 8413 26. Description: ${order.reference}`);
  });

  it('is sent for a card order only once it is paid', async () => {
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'card' });
    await server.runJobs();
    expect(server.outbox).toHaveLength(0);

    await payTestOrder(server, shopper, order);
    await server.runJobs();

    expect(server.outbox).toHaveLength(1);
  });

  it('stays queued when the mail server fails', async () => {
    const { shopper, variant } = await createTestShop(server);
    vi.spyOn(server.dependencies.emailSender, 'send').mockRejectedValue(new Error('SMTP timeout'));
    silenceErrorLog();
    await placeTestOrder(shopper, [toLine(variant)]);

    await server.runJobs();

    const { rows } = await server.database.$client.query('select task_identifier, attempts from graphile_worker.jobs');
    expect(rows).toEqual([{ task_identifier: 'sendOrderConfirmation', attempts: 1 }]);
  });
});
