export const REWARD_STYLES = {
  free_shipping: { icon: 'cube', accent: 'accentLime' },
  amount: { icon: 'ticket', accent: 'accentCoral' },
} as const;
