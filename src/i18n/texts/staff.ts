const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staff = { en, tr };
