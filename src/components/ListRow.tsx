import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type AccentName } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Spinner } from './Spinner';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: AccentName;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The leading element and texts that ListRow, OptionRow and SwitchRow share. */
export function RowContent({ title, subtitle, icon, accent, leading, isDestructive }: RowContentProps) {
  return (
    <>
      {leading ?? (icon && <IconCircle icon={icon} accent={isDestructive ? 'accentCoral' : accent} />)}
      <View style={styles.texts}>
        <AppText variant="rowLabel" color={isDestructive ? 'accentCoral' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export const rowStyle = {
  minHeight: 60,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingVertical: 10,
} as const;

interface ListRowProps extends RowContentProps {
  /** A string is shown as a muted value. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function ListRow({ trailing, onPress, isLoading, ...contentProps }: ListRowProps) {
  const content = (
    <>
      <RowContent {...contentProps} />
      {typeof trailing === 'string' ? <AppText color="textMuted">{trailing}</AppText> : trailing}
      {isLoading && <Spinner />}
    </>
  );
  if (!onPress || isLoading) return <View style={rowStyle}>{content}</View>;

  return (
    <AnimatedPressable onPress={() => onPress()} style={rowStyle}>
      {content}
      {!contentProps.isDestructive && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
