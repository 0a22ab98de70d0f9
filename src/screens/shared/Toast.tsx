import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { colors, FLOATING_SHADOW, radii, spacing } from '../../constants/theme';
import { dismissToast, type ToastContent } from '../../stores/overlays';

const VISIBLE_DURATION_MS = { success: 3000, error: 5000 };
// Clears the tab bar and an ActionBar.
const BOTTOM_OFFSET = 88;

export function Toast({ toast }: { toast: ToastContent }) {
  const insets = useSafeAreaInsets();
  const { kind, message, action } = toast;

  useEffect(() => {
    const timer = setTimeout(dismissToast, VISIBLE_DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    dismissToast();
    action?.onPress();
  }

  return (
    <Entrance style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }, !action && styles.passive]}>
      <View role={kind === 'error' ? 'alert' : 'status'} style={styles.toast}>
        <Icon
          name={kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
          color={kind === 'error' ? 'accentCoral' : 'accentLime'}
        />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            isCompact
            variant="plain"
            label={action.label}
            trailingIcon="chevron-forward"
            onPress={handleActionPress}
            style={styles.action}
          />
        )}
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.track,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { paddingHorizontal: 0 },
});
