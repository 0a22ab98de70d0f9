import type { Carrier } from './schemas.ts';

export const DEFAULT_CARRIERS: Carrier[] = (
  [
    ['yurtici', 'Yurtiçi Kargo', 'https://www.yurticikargo.com/tr/online-servisler/gonderi-sorgula?code={n}'],
    ['aras', 'Aras Kargo', 'https://kargotakip.araskargo.com.tr/mainpage.aspx?code={n}'],
    ['dhl', 'DHL eCommerce', 'https://kargotakip.dhlecommerce.com.tr/?takipNo={n}'],
    ['ptt', 'PTT Kargo', 'https://www.ptt.gov.tr/'],
    ['surat', 'Sürat Kargo', 'https://www.suratkargo.com.tr/KargoTakip/?kargotakipno={n}'],
    ['ups', 'UPS', 'https://www.ups.com/track?loc=tr_TR&tracknum={n}'],
    ['hepsijet', 'HepsiJet', 'https://www.hepsijet.com/gonderi-takibi/{n}'],
    ['kolaygelsin', 'Kolay Gelsin', 'https://www.kolaygelsin.com/tracking'],
  ] as const
).map(([id, name, trackingUrlTemplate]) => ({ id, name, trackingUrlTemplate, isActive: true }));

export function buildTrackingUrl(carrier: Carrier, trackingNo: string): string {
  return carrier.trackingUrlTemplate.replaceAll('{n}', encodeURIComponent(trackingNo));
}
