const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staffProducts = { en, tr };
