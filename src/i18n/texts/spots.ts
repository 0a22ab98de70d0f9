const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const spots = { en, tr };
