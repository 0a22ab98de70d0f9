import { randomBytes } from 'node:crypto';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { notifyUser } from '../../src/modules/notifications/notify.ts';

export const ALL_TOPICS_ENABLED = { products: true, discounts: true, campaigns: true, orders: true };

/** Registers a device on the session of `user.api` and returns its token, the `recipient` of its pushes in the outbox. */
export async function registerTestDevice(user, { token = randomBytes(32).toString('hex'), platform = 'ios' } = {}) {
  await user.api.post('/me/devices').send({ token, platform }).expect(204);
  return token;
}

export function createTestNotification(server, user, overrides = {}) {
  const notification = {
    userId: user.id,
    topic: 'orders',
    title: { tr: 'Siparişin kargoda', en: 'Your order has shipped' },
    body: { tr: 'Takip numarası 123', en: 'Tracking number 123' },
    deepLink: 'rampa://points',
    ...overrides,
  };
  return notifyUser(server.database, notification, server.dependencies.clock.now());
}

/** The first page of the user's inbox, newest first. */
export async function readInbox(user) {
  const response = await user.api.get('/notifications').expect(200);
  return response.body.items;
}

/** The pushes sent so far, newest first; call `server.runJobs()` first. */
export const listPushes = (server) => server.outbox.filter((message) => message.channel === 'push');

/** The same user on a second session, as on another phone. */
export async function signInAgain(server, user) {
  const token = await createSession(server.database, user.id, server.dependencies.clock.now());
  return { ...user, token, api: server.createClient(token) };
}
