import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsLargeText } from '../lib/useIsLargeText';

/** Form fields in columns of equal width, or one below the other with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      {Children.map(children, (field) => field && <View style={!isStacked && styles.column}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
