const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const builder = { en, tr };
