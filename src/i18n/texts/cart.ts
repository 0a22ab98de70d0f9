const en = {
  openCart_one: 'Cart, {{count}} item',
  openCart_other: 'Cart, {{count}} items',
  errors: {},
};

const tr: typeof en = {
  openCart_one: 'Sepet, {{count}} ürün',
  openCart_other: 'Sepet, {{count}} ürün',
  errors: {},
};

export const cart = { en, tr };
