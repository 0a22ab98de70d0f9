import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/client';
import { formatPhone } from '../lib/phone';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

type Address = Schemas['AddressSnapshot'];

export function AddressText({ address }: { address: Address }) {
  const { fullName, line, postalCode, district, city, phone } = address;
  return (
    <View style={styles.texts}>
      <AppText variant="rowLabel">{fullName}</AppText>
      <AppText color="textSecondary">
        {line}
        {'\n'}
        {postalCode ? `${postalCode} ` : ''}
        {district}, {city}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatPhone(phone)}
      </AppText>
    </View>
  );
}

export function AddressCard({ address }: { address: Address }) {
  return (
    <Card style={styles.card}>
      <IconCircle icon="location" accent="accentCoral" />
      <AddressText address={address} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14 },
  texts: { flex: 1, gap: 2 },
});
