const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const profile = { en, tr };
