const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staffBanners = { en, tr };
