import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii, type AccentName } from '../constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  accent?: AccentName;
}

export function ProgressBar({ progress, label, accent = 'accentLime' }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[accent] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { height: 5, borderRadius: radii.full },
});
