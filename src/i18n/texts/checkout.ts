const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const checkout = { en, tr };
