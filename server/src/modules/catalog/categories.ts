export const CATEGORIES = ['deck', 'wheels', 'trucks', 'griptape', 'bearings', 'complete', 'apparel', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
