import type { BannerInput } from '../../../src/modules/home/schemas.ts';

export const DEMO_BANNERS: (Omit<BannerInput, 'imageId' | 'endsAt'> & { fileStem: string; isSale?: boolean })[] = [
  {
    fileStem: 'anatolia-deck-series',
    eyebrow: 'Yeni koleksiyon',
    title: 'Anadolu Serisi',
    subtitle: '6 tahta, sınırlı baskı',
    englishEyebrow: 'New collection',
    englishTitle: 'Anatolia Series',
    englishSubtitle: '6 decks, limited run',
    target: { type: 'search', query: 'Lodos tahta' },
  },
  {
    fileStem: 'wheel-and-truck-sale',
    eyebrow: 'Sezon indirimi',
    title: 'Teker ve truck',
    subtitle: 'Seçili ürünlerde %20',
    englishEyebrow: 'Season sale',
    englishTitle: 'Wheels and trucks',
    englishSubtitle: '20% off selected parts',
    target: { type: 'sale' },
    isSale: true,
  },
  {
    fileStem: 'free-shipping',
    eyebrow: 'Tüm Türkiye’ye',
    title: 'Kargo bizden',
    subtitle: '₺1.500 ve üzerinde',
    englishEyebrow: 'All of Türkiye',
    englishTitle: 'Free shipping',
    englishSubtitle: 'On ₺1.500 and over',
    target: { type: 'catalog' },
  },
];
