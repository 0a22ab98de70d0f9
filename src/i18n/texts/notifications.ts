const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const notifications = { en, tr };
