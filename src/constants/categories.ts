export const CATEGORY_STYLES = {
  deck: { icon: 'deck', accent: 'accentCoral' },
  wheels: { icon: 'wheel', accent: 'accentMustard' },
  trucks: { icon: 'truck', accent: 'accentBlue' },
  griptape: { icon: 'grip', accent: 'accentViolet' },
  bearings: { icon: 'bearing', accent: 'accentLime' },
  complete: { icon: 'complete', accent: 'accentCoral' },
  apparel: { icon: 'shirt', accent: 'accentPink' },
  other: { icon: 'hardware', accent: 'textSecondary' },
} as const;

export type Category = keyof typeof CATEGORY_STYLES;

export const CATEGORIES = Object.keys(CATEGORY_STYLES) as Category[];
