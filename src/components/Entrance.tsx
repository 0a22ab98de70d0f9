import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface EntranceProps {
  children: ReactNode;
  riseDistance?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades its children in as they rise. Reanimated skips the animation when the system asks for reduced motion. */
export function Entrance({ children, riseDistance = 16, style }: EntranceProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 360, easing: Easing.out(Easing.cubic) })), [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: riseDistance * (1 - progress.get()) }],
  }));

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
