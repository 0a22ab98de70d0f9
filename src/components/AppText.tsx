import { Text, type TextProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  MAX_FONT_SCALES_BY_VARIANT,
  typography,
  type ColorName,
  type TextVariant,
} from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
