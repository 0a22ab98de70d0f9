import { screen } from '@testing-library/react-native';
import { buildPointsEntry, buildPointsSummary } from '../../../test/builders/points';
import { buildUser } from '../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';

const COUPON = {
  id: 'coupon-1',
  kind: 'amount',
  amountKurus: 5000,
  code: 'K7M2PX9A',
  expiresAt: '2031-04-10T09:00:00.000Z',
};

function renderPoints(summary, entries = []) {
  api.onGet('/points').reply(200, summary);
  api.onGet('/points/history').reply(200, { items: entries, nextCursor: null });
  return renderScreen('Points', { user: buildUser() });
}

async function redeemDiscount(actor) {
  await actor.press(screen.getByRole('button', { name: 'Get coupon: ₺50 off' }));
  await actor.press(screen.getByRole('button', { name: 'Use points' }));
  await advanceTimers();
}

it('shows the balance and the points that are on their way', async () => {
  await renderPoints(buildPointsSummary(420, { pendingPoints: 374 }));

  expect(screen.getByLabelText('420 points')).toBeOnTheScreen();
  expect(screen.getByText('374 points on their way')).toBeOnTheScreen();
});

it('locks a reward that the balance does not cover, and shows the progress to it', async () => {
  await renderPoints(buildPointsSummary(420));

  expect(screen.getByRole('button', { name: '80 to go' })).toBeDisabled();
  expect(screen.getByRole('progressbar', { name: 'Progress to ₺50 off' })).toHaveAccessibilityValue({ now: 84 });
});

it('lists the history with signed amounts', async () => {
  const redemption = buildPointsEntry({
    id: 'entry-2',
    delta: -500,
    reason: 'redeem',
    orderId: null,
    couponKind: 'amount',
  });
  await renderPoints(buildPointsSummary(420), [buildPointsEntry(), redemption]);

  expect(screen.getByRole('button', { name: 'Order RP-10311' })).toHaveTextContent(/\+245$/);
  expect(screen.getByText('−500')).toBeOnTheScreen();
});

it('says how to earn the first points', async () => {
  await renderPoints(buildPointsSummary(0));

  expect(screen.getByText('Your first points arrive with your first delivery.')).toBeOnTheScreen();
});

it('shows the new coupon and balance after a redemption', async () => {
  const { actor } = await renderPoints(buildPointsSummary(500));
  api.onPost('/points/redeem').reply(201, COUPON);
  api.onGet('/points').reply(200, buildPointsSummary(0, { coupons: [COUPON] }));

  await redeemDiscount(actor);

  expect(screen.getByLabelText('0 points')).toBeOnTheScreen();
  expect(screen.getByText(/K7M2PX9A/)).toBeOnTheScreen();
});

it('sends nothing when the confirmation is dismissed', async () => {
  const { actor } = await renderPoints(buildPointsSummary(500));

  await actor.press(screen.getByRole('button', { name: 'Get coupon: ₺50 off' }));
  await actor.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(api.history.post).toHaveLength(0);
});

it('repeats the idempotencyKey after a lost response', async () => {
  const { actor } = await renderPoints(buildPointsSummary(1000));
  api.onPost('/points/redeem').networkError();

  await redeemDiscount(actor);
  await redeemDiscount(actor);

  const [firstBody, secondBody] = getRequestBodies('post', '/points/redeem');
  expect(secondBody).toEqual(firstBody);
});

it('uses a new idempotencyKey once the screen shows that the lost request took effect', async () => {
  const { actor } = await renderPoints(buildPointsSummary(1000));
  api.onPost('/points/redeem').networkError();
  api.onGet('/points').reply(200, buildPointsSummary(500, { coupons: [COUPON] }));

  await redeemDiscount(actor);
  await redeemDiscount(actor);

  const [firstBody, secondBody] = getRequestBodies('post', '/points/redeem');
  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

it('announces the coupon once the screen shows that the lost request took effect', async () => {
  const { actor } = await renderPoints(buildPointsSummary(1000));
  api.onPost('/points/redeem').networkError();
  api.onGet('/points').reply(200, buildPointsSummary(500, { coupons: [COUPON] }));

  await redeemDiscount(actor);

  expect(await screen.findByText('Your coupon is ready')).toBeOnTheScreen();
});

it('does not announce an earlier coupon after a request that failed', async () => {
  const { actor } = await renderPoints(buildPointsSummary(1000, { coupons: [COUPON] }));
  api.onPost('/points/redeem').networkError();

  await redeemDiscount(actor);

  expect(screen.queryByText('Your coupon is ready')).toBeNull();
});

it('offers a retry when the points cannot be loaded', async () => {
  api.onGet().networkError();
  await renderScreen('Points', { user: buildUser() });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
