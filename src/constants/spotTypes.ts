import type { AccentName } from './theme';

/** Each type is also the name of its icon. */
export const SPOT_TYPES = ['park', 'stair', 'rail', 'street'] as const;
export type SpotType = (typeof SPOT_TYPES)[number];

export const SPOT_TYPE_ACCENTS: Record<SpotType, AccentName> = {
  park: 'accentLime',
  stair: 'accentCoral',
  rail: 'accentBlue',
  street: 'accentViolet',
};
