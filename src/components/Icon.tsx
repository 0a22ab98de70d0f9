import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { SKATE_ICONS } from '../constants/skateIcons';
import { colors, type ColorName } from '../constants/theme';

type SkateIconName = keyof typeof SKATE_ICONS;
export type IconName = SkateIconName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const isSkateIcon = (name: IconName): name is SkateIconName => name in SKATE_ICONS;

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  return (
    <View aria-hidden>
      {isSkateIcon(name) ? (
        <SvgXml xml={SKATE_ICONS[name]} width={size} height={size} color={colors[color]} />
      ) : (
        <Ionicons name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}
