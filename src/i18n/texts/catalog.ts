const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const catalog = { en, tr };
