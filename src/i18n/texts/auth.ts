const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const auth = { en, tr };
