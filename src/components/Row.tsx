import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = spacing.md, style, ...viewProps }: ViewProps & { gap?: number }) {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
