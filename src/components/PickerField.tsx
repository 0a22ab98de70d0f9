import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

interface PickerFieldProps extends FieldProps {
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A form field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('common.select');

  return (
    <FieldFrame {...fieldProps}>
      <AnimatedPressable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={onPress}
        style={getFieldBoxStyle(Boolean(fieldProps.error))}
      >
        <AppText
          variant="bodyLarge"
          color={valueText ? 'textPrimary' : 'textMuted'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} size={17} color={isDisabled ? 'track' : 'textSecondary'} />
      </AnimatedPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.xs },
});
