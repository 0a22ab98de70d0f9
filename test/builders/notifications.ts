export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    topic: 'orders',
    title: 'Your order has shipped',
    body: 'RP-10482 is on its way.',
    deepLink: null,
    sentAt: '2027-01-01T09:00:00.000Z',
    read: false,
    ...overrides,
  };
}

export function buildCampaign(overrides = {}) {
  return {
    id: 'campaign-1',
    topic: 'campaigns',
    title: 'Free shipping',
    body: 'This weekend only.',
    deepLink: null,
    status: 'sent',
    recipientCount: 1284,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}
