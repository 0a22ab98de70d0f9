import { randomBytes, randomUUID } from 'node:crypto';
import {
  createReauthenticationToken,
  readLatestCode,
  requestNewIdentifierCode,
  requestReauthenticationCode,
  requestTestCode,
} from '../builders/auth.ts';
import { createTestNotification, readInbox } from '../builders/notifications.ts';
import { placeTestOrder, toLine } from '../builders/orders.ts';
import { TEST_BANK_ACCOUNT, TEST_SELLER } from '../builders/settings.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';

const ADDRESS = {
  fullName: 'Ada Kaya',
  phone: '0532 000 00 00',
  city: 'İzmir',
  district: 'Konak',
  line: 'Kordon 12/4',
};
const CAMPAIGN = { title: 'Yeni seri', body: 'Anadolu serisi geldi.', topic: 'campaigns' };

const createEmail = () => `${randomUUID()}@example.com`;
const createCarrier = () => ({
  name: `Kargo ${randomUUID().slice(0, 8)}`,
  trackingUrlTemplate: 'https://example.com/{n}',
});
const withoutInput = () => ({});

function createReportRange() {
  const toDay = (offsetDayCount) => new Date(Date.now() + offsetDayCount * 86_400_000).toISOString().slice(0, 10);
  return { from: toDay(-1), to: toDay(1) };
}

async function withOrder({ shopper, variant }, request = {}) {
  await placeTestOrder(shopper, [toLine(variant)]);
  return request;
}

async function withNotification({ server, shopper }) {
  await createTestNotification(server, shopper);
  return { params: { id: (await readInbox(shopper))[0].id } };
}

export const accountExamples = {
  'GET /health': withoutInput,
  'GET /config': withoutInput,
  'GET /provinces': withoutInput,
  'GET /static/{fileName}': () => ({ params: { fileName: 'page.css' } }),

  'POST /auth/request-code': () => ({ body: { email: createEmail() } }),
  async 'POST /auth/verify'({ server }) {
    const email = createEmail();
    return { body: { email, code: await requestTestCode(server, { email }) } };
  },
  'POST /auth/sign-out': withoutInput,
  'POST /me/identifiers/request-code': () => ({ body: { email: createEmail() } }),
  async 'POST /me/identifiers'({ server }) {
    const user = await createTestUser(server, { email: null, phone: `+90532${String(Date.now()).slice(-7)}` });
    const email = createEmail();
    return { user, body: { email, code: await requestNewIdentifierCode(server, user, { email }) } };
  },
  'POST /me/identifiers/{kind}/reauthentication/request-code': ({ shopper }) => ({
    params: { kind: 'email' },
    body: { email: shopper.email },
  }),
  async 'POST /me/identifiers/{kind}/reauthentication'({ server, shopper }) {
    const { email } = shopper;
    const code = await requestReauthenticationCode(server, shopper, 'email', { email });
    return { params: { kind: 'email' }, body: { email, code } };
  },
  async 'PUT /me/identifiers'({ server, shopper }) {
    const email = createEmail();
    const reauthenticationToken = await createReauthenticationToken(server, shopper, 'email');
    return { body: { email, reauthenticationToken, code: await requestNewIdentifierCode(server, shopper, { email }) } };
  },

  'GET /me': withoutInput,
  'PATCH /me': () => ({ body: { displayName: 'Ada Kaya', notifPrefs: { campaigns: true } } }),
  'DELETE /me': withoutInput,
  'GET /me/export': withOrder,
  'GET /account/delete': withoutInput,
  'POST /account/delete': ({ shopper }) => ({ body: { recipient: shopper.email } }),
  async 'POST /account/delete/confirm'({ server, shopper }) {
    await server.guest.post('/account/delete').type('form').send({ recipient: shopper.email }).expect(200);
    return { body: { recipient: shopper.email, code: readLatestCode(server) } };
  },

  'GET /me/addresses': withoutInput,
  'POST /me/addresses': () => ({ body: ADDRESS }),
  'PUT /me/addresses/{id}': ({ shopper }) => ({ params: { id: shopper.address.id }, body: ADDRESS }),
  'DELETE /me/addresses/{id}': ({ shopper }) => ({ params: { id: shopper.address.id } }),

  'POST /me/devices': () => ({ body: { token: randomBytes(32).toString('hex'), platform: 'ios' } }),
  'GET /notifications': withNotification,
  'GET /notifications/unread-count': withNotification,
  'POST /notifications/read': withNotification,
  'POST /notifications/{id}/read': withNotification,
  'POST /staff/campaigns': () => ({ body: { ...CAMPAIGN, title: `Seri ${randomUUID().slice(0, 8)}` } }),
  async 'GET /staff/campaigns'({ staff }) {
    await staff.api.post('/staff/campaigns').send({ ...CAMPAIGN, title: `Seri ${randomUUID().slice(0, 8)}` });
    return {};
  },
  'GET /staff/campaigns/audience': withoutInput,

  'GET /staff/members': withoutInput,
  'POST /staff/members': ({ shopper }) => ({ body: { email: shopper.email } }),
  'DELETE /staff/members/{id}': async ({ server }) => ({ params: { id: (await createTestStaff(server)).id } }),
  'GET /staff/settings': withoutInput,
  'PUT /staff/settings/seller': () => ({ body: { ...TEST_SELLER, returnCarrierId: 'yurtici' } }),
  'PUT /staff/settings/bank-account': () => ({ body: TEST_BANK_ACCOUNT }),
  'DELETE /staff/settings/bank-account': withoutInput,
  'POST /staff/settings/carriers': () => ({ body: createCarrier() }),
  'PUT /staff/settings/carriers/{id}': () => ({ params: { id: 'aras' }, body: createCarrier() }),

  'GET /staff/overview': withOrder,
  'GET /staff/reports/sales': (fixture) => withOrder(fixture, { query: { dayCount: 30 } }),
  'GET /staff/reports/order-count': (fixture) => withOrder(fixture, { query: createReportRange() }),
  'GET /staff/reports/orders.csv': (fixture) => withOrder(fixture, { query: createReportRange() }),
};
