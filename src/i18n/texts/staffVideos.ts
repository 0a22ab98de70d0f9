const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staffVideos = { en, tr };
