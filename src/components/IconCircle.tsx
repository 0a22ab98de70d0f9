import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, type AccentName } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  accent?: AccentName;
  size?: number;
  /** Fills the circle with the accent instead of its tint. */
  isFilled?: boolean;
}

export function IconCircle({ icon, accent = 'textSecondary', size = 40, isFilled }: IconCircleProps) {
  const backgroundColor = isFilled ? colors[accent] : getTint(accent);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * (isFilled ? 0.58 : 0.48))} color={isFilled ? 'onAccent' : accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
