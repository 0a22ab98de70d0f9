const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const home = { en, tr };
