import { readLatestCode, signInWithCode } from '../builders/auth.ts';
import { createTestImage } from '../builders/media.ts';
import { ALL_TOPICS_ENABLED, registerTestDevice } from '../builders/notifications.ts';
import {
  createTestCoupon,
  createTestShop,
  deliverTestOrder,
  placePaidCardOrder,
  placeTestOrder,
  postCancellation,
  postReturn,
  postReturnDecision,
  toLine,
} from '../builders/orders.ts';
import { createSpotBody, createTestSpot } from '../builders/spots.ts';
import { createTestVariant } from '../builders/catalog.ts';
import { createTestVideo } from '../builders/videos.ts';

export const PERSONAL_DATA = {
  displayName: 'Zümrüt Kaptanoğlu',
  email: 'zumrut.k@example.com',
  phone: '+905467778899',
  street: 'Hanımeli Çıkmazı 77/5',
  iban: 'TR320010009999901234567890',
};

async function createAccount(server) {
  const { displayName, email, phone, street } = PERSONAL_DATA;
  const { token, user } = (await signInWithCode(server, { email })).body;
  const api = server.createClient(token);
  await api.patch('/me').send({ displayName, notifPrefs: ALL_TOPICS_ENABLED }).expect(200);
  await api.post('/me/identifiers/request-code').send({ phone }).expect(200);
  await api
    .post('/me/identifiers')
    .send({ phone, code: readLatestCode(server) })
    .expect(200);
  const address = { fullName: displayName, phone, city: 'İzmir', district: 'Urla', line: street };
  return { ...user, api, address: (await api.post('/me/addresses').send(address).expect(201)).body };
}

/** Leaves three closed orders: paid by card, cancelled, and returned with its refund completed. */
async function createShopRecords(server, user, { staff, variant }) {
  const lines = [toLine(variant)];
  const coupon = await createTestCoupon(server, user);
  await deliverTestOrder(staff, await placePaidCardOrder(server, user, lines, { couponId: coupon.id }));
  await postCancellation(user, await placeTestOrder(user, lines, { paymentMethod: 'transfer' })).expect(200);

  const order = await deliverTestOrder(staff, await placeTestOrder(user, lines));
  const details = { iban: PERSONAL_DATA.iban, comment: `Collect it from ${PERSONAL_DATA.street}` };
  const { returns } = (await postReturn(user, order, [{ orderLineId: order.lines[0].id, qty: 1 }], details)).body;
  const { refunds } = (await postReturnDecision(staff, order, returns[0].id).expect(200)).body;
  await staff.api.post(`/staff/orders/${order.id}/refunds/${refunds[0].id}/complete`).expect(200);

  await user.api.put(`/me/favourites/products/${variant.productId}`).expect(204);
  await user.api.put(`/me/restock-alerts/${(await createTestVariant(server, { stock: 0 })).id}`).expect(204);
}

/** Returns the ids of the user's uploads. */
async function createSpotRecords(server, user) {
  const otherSpot = await createTestSpot(server);
  await user.api.put(`/me/favourites/spots/${otherSpot.id}`).expect(204);
  await user.api
    .post(`/spots/${otherSpot.id}/reports`)
    .send({ reason: 'other', note: PERSONAL_DATA.phone })
    .expect(204);
  await user.api.put(`/me/blocks/${otherSpot.submitter.id}`).expect(204);

  const approvedSpot = await createTestSpot(server, { submitter: user, description: PERSONAL_DATA.displayName });
  const pendingSpot = await createSpotBody(server, user, { type: 'park' });
  await user.api.post('/spots').send(pendingSpot).expect(201);
  const unattachedUpload = await createTestImage(server, user);
  return [approvedSpot.photo.id, ...pendingSpot.photoIds, unattachedUpload.id];
}

/** A user with PERSONAL_DATA who has used every feature and has no open order. The jobs have not been run. */
export async function createActiveUser(server) {
  const shop = await createTestShop(server);
  const user = await createAccount(server);
  const deviceToken = await registerTestDevice(user);
  await createShopRecords(server, user, shop);
  const uploadIds = await createSpotRecords(server, user);
  const video = await createTestVideo(server);
  await user.api.put(`/videos/${video.id}/like`).expect(200);
  // An unused code leaves rows in the code and rate-limit tables.
  await server.guest.post('/auth/request-code').send({ email: PERSONAL_DATA.email }).expect(200);
  return { user, staff: shop.staff, video, uploadIds, deviceToken };
}
