import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { spacing } from '../../constants/theme';
import { toUpperCase } from '../../i18n/i18n';

export function ProfileSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-label={title} variant="overline" color="textMuted" style={styles.title}>
        {toUpperCase(title)}
      </AppText>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  title: { marginLeft: spacing.xs },
});
