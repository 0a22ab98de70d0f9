export const SLOT_ICONS = {
  deck: 'deck',
  trucks: 'truck',
  wheels: 'wheel',
  bearings: 'bearing',
  grip: 'grip',
} as const;
