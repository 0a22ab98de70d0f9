const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const points = { en, tr };
