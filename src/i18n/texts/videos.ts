const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const videos = { en, tr };
