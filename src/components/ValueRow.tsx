import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

/** A label on the left and its value on the right, as in a list of totals. */
export function ValueRow({ label, value, valueColor }: { label: string; value: string; valueColor?: ColorName }) {
  return (
    <Row accessible aria-label={`${label}: ${value}`} role="group" style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="label" color={valueColor} align="right" style={styles.text}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
