import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../stores/overlays';

/** Returns a function that opens the system's share sheet, and shows a toast when that fails. */
export function useShareText() {
  const { shareText } = useServices();
  return (message: string) => void shareText(message).catch(showErrorToast);
}
