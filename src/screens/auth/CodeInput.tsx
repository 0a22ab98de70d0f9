import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { textInputTheme } from '../../components/TextField';
import { colors, radii, spacing } from '../../constants/theme';
import { extractDigits } from '../../lib/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the cells, so that the system's code autofill and paste work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View key={index} style={[styles.cell, hasError && styles.errorCell, isActive && styles.activeCell]}>
              {isActive ? <View style={styles.caret} /> : <AppText variant="priceLarge">{code[index]}</AppText>}
            </View>
          );
        })}
      </View>
      <TextInput
        {...textInputTheme}
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.backgroundClear}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  errorCell: { borderColor: colors.accentCoral },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  caret: { width: 2, height: 26, backgroundColor: colors.primary },
  input: { color: colors.backgroundClear, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
});
