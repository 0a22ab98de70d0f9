export function buildBanner(overrides = {}) {
  return {
    id: 'banner-1',
    image: { id: 'image-1', url: '/media/images/image-1', placeholder: '1RYKI4JwapeDeGeIgKQ2BZY=' },
    eyebrow: 'New collection',
    title: 'Anatolia Series',
    subtitle: '6 decks',
    target: { type: 'catalog' },
    ...overrides,
  };
}

export function buildStaffBanner(overrides = {}) {
  return buildBanner({
    englishEyebrow: '',
    englishTitle: '',
    englishSubtitle: '',
    startsAt: '2027-01-09T21:00:00.000Z',
    endsAt: null,
    status: 'live',
    targetProductTitle: null,
    ...overrides,
  });
}
