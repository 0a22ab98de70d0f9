import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { textInputTheme } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The look of a SearchField, for a button that leads to one. */
export const searchPillStyle = {
  minHeight: MIN_TOUCH_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  paddingLeft: spacing.lg,
  borderRadius: radii.full,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.surface,
} satisfies ViewStyle;

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[searchPillStyle, isFocused && styles.focused, style]}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
        {...textInputTheme}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 42,
    padding: 0,
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: 15,
  },
  clear: { marginVertical: -1, marginLeft: -10 },
});
