import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Shown on the right, in place of an action. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, children, style }: SectionHeaderProps) {
  return (
    <Row style={[styles.header, style]}>
      <AppText role="heading" variant="title3" style={styles.title}>
        {title}
      </AppText>
      {children}
      {action && (
        <AnimatedPressable
          aria-label={`${title}: ${action.label}`}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="chipLabel" color="textSecondary">
            {action.label}
          </AppText>
          <Icon name="chevron-forward" size={14} color="textSecondary" />
        </AnimatedPressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
