export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    displayName: 'Deniz Yılmaz',
    email: 'deniz@example.com',
    phone: null,
    language: 'en',
    isStaff: false,
    pointsBalance: 0,
    notifPrefs: { products: false, discounts: false, campaigns: false, orders: true },
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export const buildStaff = (overrides = {}) => buildUser({ id: 'staff-1', isStaff: true, ...overrides });
