import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../constants/theme';

interface SpinnerProps {
  /** For screen readers; "Loading" by default. */
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** ActivityIndicator ignores `aria-label` on a phone, so the label is an `accessibilityLabel`. */
export function Spinner({ label, color = 'textMuted', style }: SpinnerProps) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label ?? t('common.loading')}
      color={colors[color]}
      style={style}
    />
  );
}
