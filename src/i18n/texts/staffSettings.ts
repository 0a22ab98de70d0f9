const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staffSettings = { en, tr };
