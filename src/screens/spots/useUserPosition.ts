import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Position } from '../../lib/geography';
import { useServices } from '../../services/ServicesContext';

const POSITION_TIMEOUT_MS = 10_000;
const PERMISSION_KEY = ['location', 'permission'];
const POSITION_KEY = ['location', 'position'];

function rejectAfterTimeout(request: Promise<Position>): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The position stays in memory on the phone. With `isAutomatic`, the permission is requested on mount, once ever. */
export function useUserPosition({ isAutomatic = false } = {}) {
  const { getLocationPermission, requestLocationPermission, getCurrentPosition } = useServices();
  const queryClient = useQueryClient();

  // Refetched when the app regains focus, so a change in the system settings applies at once.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    async queryFn() {
      const state = await getLocationPermission();
      return state === 'undetermined' ? requestLocationPermission() : state;
    },
    enabled: isAutomatic,
    staleTime: 0,
  });
  const isGranted = permission === 'granted';
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => rejectAfterTimeout(getCurrentPosition()),
    enabled: isAutomatic && isGranted,
  });

  /** Resolves to a fresh position; to undefined when it is denied or not found. */
  async function locateUser(): Promise<Position | undefined> {
    const state = await requestLocationPermission();
    queryClient.setQueryData(PERMISSION_KEY, state);
    if (state !== 'granted') return undefined;
    const result = await refetch({ cancelRefetch: false });
    return result.isError ? undefined : result.data;
  }

  return {
    position: isGranted ? data : undefined,
    isLocating: isFetching,
    isDenied: permission !== undefined && !isGranted,
    isNotFound: isGranted && isError && !isFetching,
    locateUser,
  };
}

export type UserLocation = ReturnType<typeof useUserPosition>;
