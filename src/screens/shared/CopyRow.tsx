import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { rowStyle } from '../../components/ListRow';
import { showToast } from '../../stores/overlays';

interface CopyRowProps {
  label: string;
  value: string;
  /** What is copied, when it differs from the displayed value. */
  clipboardText?: string;
}

export function CopyRow({ label, value, clipboardText = value }: CopyRowProps) {
  const { t } = useTranslation();

  async function copyValue() {
    await setStringAsync(clipboardText);
    showToast(t('common.copied'));
  }

  return (
    <View style={rowStyle}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="label" selectable>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        variant="plain"
        color="textSecondary"
        label={t('common.copyValue', { label })}
        onPress={() => void copyValue()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  // Aligns the icon, rather than its touch target, with the edge of the row.
  button: { marginRight: -10 },
});
