import { Switch, View } from 'react-native';
import { colors } from '../constants/theme';
import { RowContent, rowStyle, type RowContentProps } from './ListRow';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  return (
    <View style={rowStyle}>
      <RowContent {...contentProps} />
      <Switch
        // Switch ignores `aria-label` on a phone.
        accessibilityLabel={contentProps.title}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        thumbColor={colors.textPrimary}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
  );
}
