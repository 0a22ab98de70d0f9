export const ORDER_STATUS_STYLES = {
  pending_payment: { icon: 'time', accent: 'accentMustard' },
  preparing: { icon: 'cube', accent: 'accentViolet' },
  shipped: { icon: 'paper-plane', accent: 'accentBlue' },
  delivered: { icon: 'checkmark-circle', accent: 'accentLime' },
  cancelled: { icon: 'close-circle', accent: 'textSecondary' },
  returned: { icon: 'arrow-undo', accent: 'textSecondary' },
} as const;

export const PAYMENT_METHOD_STYLES = {
  card: { icon: 'card', accent: 'accentBlue' },
  cod: { icon: 'cash', accent: 'accentLime' },
  transfer: { icon: 'business', accent: 'accentViolet' },
} as const;

export const RETURN_STATUS_ACCENTS = {
  requested: 'accentMustard',
  accepted: 'accentLime',
  refused: 'accentCoral',
} as const;
