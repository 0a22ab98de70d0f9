import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface FootnoteProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  isCentered?: boolean;
}

/** A muted line of text with a small icon. */
export function Footnote({ icon, text, iconColor = 'textMuted', isCentered }: FootnoteProps) {
  return (
    <Row gap={6} style={isCentered && styles.centered}>
      <Icon name={icon} size={14} color={iconColor} />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
