export const MARKETING_TOPICS = ['products', 'discounts', 'campaigns'] as const;

/** The topics that a user can turn off in the app. */
export const PREFERENCE_TOPICS = ['orders', ...MARKETING_TOPICS] as const;

export const TOPIC_STYLES = {
  orders: { icon: 'cube', accent: 'accentBlue' },
  products: { icon: 'deck', accent: 'accentCoral' },
  discounts: { icon: 'pricetag', accent: 'accentMustard' },
  campaigns: { icon: 'megaphone', accent: 'accentPink' },
  spots: { icon: 'location', accent: 'accentLime' },
  staff: { icon: 'shield-checkmark', accent: 'accentViolet' },
} as const;
