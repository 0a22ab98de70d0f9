import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { colors, FLOATING_SHADOW, radii, spacing } from '../../constants/theme';
import { dismissToast, type ToastContent } from '../../stores/overlays';

const SHORT_DURATION_MS = 3000;
// For a toast that has to be read or acted on.
const LONG_DURATION_MS = 5000;
// Clears the tab bar and an ActionBar, which also rides on the keyboard.
const BOTTOM_OFFSET = 88;

export function Toast({ toast }: { toast: ToastContent }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  const { kind, message, action } = toast;

  useEffect(() => {
    const durationMs = toast.kind === 'error' || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    dismissToast();
    action?.onPress();
  }

  return (
    <Entrance style={[styles.container, { bottom }, !action && styles.passive]}>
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
