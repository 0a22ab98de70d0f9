import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { RemoteImage, type ImageReference } from './RemoteImage';

interface VideoPosterProps {
  poster: ImageReference | null;
  size: 'medium' | 'large';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A video's poster with a play symbol. */
export function VideoPoster({ poster, size, style, children }: VideoPosterProps) {
  const isLarge = size === 'large';
  return (
    <View style={[styles.frame, style]}>
      <RemoteImage image={poster} size={size} style={StyleSheet.absoluteFill} />
      <View style={[styles.playSymbol, isLarge ? styles.largePlaySymbol : styles.smallPlaySymbol]}>
        <Icon name="play" size={isLarge ? 20 : 12} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  playSymbol: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  largePlaySymbol: { left: spacing.md, bottom: spacing.md, width: 44, height: 44 },
  smallPlaySymbol: { right: 5, bottom: 5, width: 26, height: 26 },
});
