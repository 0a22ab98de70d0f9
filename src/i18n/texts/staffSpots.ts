const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staffSpots = { en, tr };
