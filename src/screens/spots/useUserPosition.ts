import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Position } from '../../lib/geography';
import { useServices } from '../../services/ServicesContext';

const POSITION_TIMEOUT_MS = 10_000;
const POSITION_STALE_TIME_MS = 30_000;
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
    // With location services off, each request opens an Android dialog, and closing it refocuses the app. A failed
    // request is therefore repeated only by `locateUser`.
    staleTime: ({ state }) => (state.status === 'error' ? 'static' : POSITION_STALE_TIME_MS),
  });

  /** Asks for the permission if necessary, and resolves to a fresh position or the reason for its absence. */
  async function locateUser(): Promise<{ position?: Position; isDenied: boolean }> {
    const state = await requestLocationPermission();
    queryClient.setQueryData(PERMISSION_KEY, state);
    if (state !== 'granted') return { isDenied: true };
    const result = await refetch({ cancelRefetch: false });
    return { position: result.isError ? undefined : result.data, isDenied: false };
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
