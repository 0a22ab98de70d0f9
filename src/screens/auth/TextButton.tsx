import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

/** A button without padding, whose label aligns with the text around it. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <AnimatedPressable onPress={() => onPress()} style={styles.button}>
      <AppText variant="label">{label}</AppText>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
