import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

const PERMISSION_KEY = ['pushPermission'];

/** The system's notification permission. It is read again when the app returns from the system settings. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: PERMISSION_KEY, queryFn: push.getPermission, staleTime: 0 });

  /** Shows the system's dialog if it can still be shown. Call it only from a tap that asks for notifications. */
  async function requestPermission() {
    const result = await push.requestPermission();
    // Android does not show the dialog again after the user has turned notifications off in the system settings.
    queryClient.setQueryData(PERMISSION_KEY, result === 'granted' ? result : 'blocked');
  }

  return { permission, requestPermission };
}
