import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

/** The heading of the fields that follow it in a ScrollBody. It sits closer to them than to the fields above. */
export function FormSectionHeader({ title, hint }: { title: string; hint?: string }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title3">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginTop: spacing.md, marginBottom: -spacing.xs },
});
