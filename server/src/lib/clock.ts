export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SHOP_TIME_ZONE = 'Europe/Istanbul';
