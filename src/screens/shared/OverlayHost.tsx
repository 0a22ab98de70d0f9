import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../stores/overlays';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';

let lastHostId = 0;

/** Renders the toast and the confirmation dialog above its children. The app has one host and each modal another. */
export function OverlayHost({ children }: { children: ReactNode }) {
  // Taken during render, where a parent precedes its children; effects run in the opposite order.
  const [hostId] = useState(() => ++lastHostId);
  const { toast, confirmation, hostIds } = useOverlayStore();
  const isTopmost = hostId === Math.max(...hostIds);

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    <>
      {/* Without `collapsable`, a change of `aria-hidden` would move the native children to another parent. */}
      <View collapsable={false} aria-hidden={isTopmost && confirmation !== null} style={styles.content}>
        {children}
      </View>
      {isTopmost && confirmation && <ConfirmationDialog confirmation={confirmation} />}
      {isTopmost && toast && <Toast toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
