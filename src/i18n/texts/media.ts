const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const media = { en, tr };
