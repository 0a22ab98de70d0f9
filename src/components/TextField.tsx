import { useState, type ReactNode, type Ref } from 'react';
import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, spacing, typography } from '../constants/theme';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';

interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows "12 / 60" from `maxLength`. */
  hasCounter?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The props that every TextInput of the app shares. */
export const textInputTheme = {
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.primary,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} satisfies TextInputProps;

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  hasCounter,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const counter = hasCounter ? `${inputProps.value?.length ?? 0} / ${inputProps.maxLength}` : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter} containerStyle={containerStyle}>
      <View style={getFieldBoxStyle(Boolean(error), isFocused)}>
        {leading}
        <TextInput
          aria-label={label}
          {...textInputTheme}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, inputProps.style]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> &
  Pick<UseControllerProps<Values, FieldPath<Values>, Output>, 'control' | 'name' | 'rules'> & {
    /** Rewrites the text as it is typed, for example to group digits. */
    formatText?: (text: string) => string;
  };

/** A TextField bound to a string field of react-hook-form. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  formatText = (text) => text,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatText(text))}
      onBlur={onBlur}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
