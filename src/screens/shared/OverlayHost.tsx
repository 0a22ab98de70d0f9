import { useEffect, useId } from 'react';
import { useOverlayStore } from '../../stores/overlays';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';

/** Renders the toast and the confirmation dialog. The app has one host and each open Sheet another. */
export function OverlayHost() {
  const hostId = useId();
  const { toast, confirmation, hostIds } = useOverlayStore();

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
