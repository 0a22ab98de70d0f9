const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const favourites = { en, tr };
