import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../lib/useAnnouncement';
import { AppText } from './AppText';
import { Row } from './Row';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function getFieldBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  return [styles.box, isFocused && styles.focusedBox, hasError && styles.errorBox];
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="accentCoral">
      {message}
    </AppText>
  );
}

/** The label above a form control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  containerStyle,
  children,
}: FieldProps & { counter?: string; children: ReactNode }) {
  return (
    <View style={[styles.frame, containerStyle]}>
      <Row>
        <AppText variant="chipLabel" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {counter ? (
          <AppText variant="caption" color="textMuted">
            {counter}
          </AppText>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: { flex: 1 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  errorBox: { borderColor: colors.accentCoral },
});
