import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  hasError?: boolean;
}

export function CheckboxRow({ label, isChecked, onChange, hasError }: CheckboxRowProps) {
  return (
    <AnimatedPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, hasError && styles.errorBox, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={17} color="onAccent" />}
      </View>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  errorBox: { borderColor: colors.accentCoral },
  checkedBox: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flex: 1 },
});
