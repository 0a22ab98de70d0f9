const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const orders = { en, tr };
