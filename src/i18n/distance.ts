import { getLanguage, i18n } from './i18n';

const MAX_METERS_WITH_DECIMAL = 9950;

/** "350 m away", "2.4 km away" or "120 km away". */
export function formatDistanceAway(meters: number): string {
  if (Math.round(meters) < 1000) return i18n.t('spots.metersAway', { distance: Math.round(meters) });
  const kilometers = (meters / 1000).toFixed(meters < MAX_METERS_WITH_DECIMAL ? 1 : 0);
  return i18n.t('spots.kilometersAway', {
    distance: getLanguage() === 'tr' ? kilometers.replace('.', ',') : kilometers,
  });
}
