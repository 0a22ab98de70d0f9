const en = {
  search: 'Search decks, wheels or brands',
  points_one: '{{count}} point',
  points_other: '{{count}} points',
  newProducts: 'New arrivals',
  latestVideos: 'Latest videos',
  builderTitle: 'Your first board?',
  builderBody: 'Answer three questions and get a set-up that fits you and your budget.',
  builderAction: 'Help me choose',
  errors: {},
};

const tr: typeof en = {
  search: 'Tahta, teker veya marka ara',
  points_one: '{{count}} puan',
  points_other: '{{count}} puan',
  newProducts: 'Yeni gelenler',
  latestVideos: 'Son videolar',
  builderTitle: 'İlk kaykayın mı?',
  builderBody: 'Üç soruyu yanıtla, sana ve bütçene uyan kaykayı birlikte kuralım.',
  builderAction: 'Seçmeme yardım et',
  errors: {},
};

export const home = { en, tr };
