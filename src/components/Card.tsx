import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The look of a Card, for a pressable one. */
export const cardStyle = {
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.surface,
} satisfies ViewStyle;

export function Card({ children, style }: CardProps) {
  return <View style={[cardStyle, styles.padded, style]}>{children}</View>;
}

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[styles.divider, style]} />;
}

/** A card of rows with a divider between them. */
export function RowGroup({ children, style }: CardProps) {
  return (
    <View style={[cardStyle, styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.md },
  group: { paddingHorizontal: 14 },
  divider: { height: 1, backgroundColor: colors.border },
});
