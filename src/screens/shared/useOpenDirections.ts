import { useTranslation } from 'react-i18next';
import type { Position } from '../../lib/geography';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../stores/overlays';

export function useOpenDirections() {
  const { t } = useTranslation();
  const { openDirections } = useServices();
  return ({ lat, lng }: Position) => {
    openDirections({ lat, lng }).catch(() => showErrorToast(t('spots.detail.noMapsApp')));
  };
}
