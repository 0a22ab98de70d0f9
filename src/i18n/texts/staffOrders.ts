const en = {
  errors: {},
};

const tr: typeof en = {
  errors: {},
};

export const staffOrders = { en, tr };
