import { formatRelativeTime, formatShopTime, getShopDayEnd, getShopDayStart, toShopDay } from './dates';

it('formats an instant in Istanbul time', () => {
  expect(formatShopTime('2027-07-08T11:02:00.000Z', 'd MMM, HH:mm')).toBe('8 Jul, 14:02');
});

it('assigns 21:00 UTC to the next Istanbul day', () => {
  expect(toShopDay('2027-01-09T21:00:00.000Z')).toBe('2027-01-10');
});

it('returns the first and last instant of an Istanbul day', () => {
  expect([getShopDayStart('2027-01-10').toISOString(), getShopDayEnd('2027-01-10').toISOString()]).toEqual([
    '2027-01-09T21:00:00.000Z',
    '2027-01-10T20:59:59.999Z',
  ]);
});

it("formats an instant ahead of the phone's clock as past", () => {
  expect(formatRelativeTime(new Date(Date.now() + 60_000))).toBe('0 seconds ago');
});
