import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteAddressMutation, type Address } from '../../api/addresses';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { formatPhone } from '../../lib/phone';
import { confirmAction } from '../../stores/overlays';

export function AddressCard({ address }: { address: Address }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAddress = useDeleteAddressMutation();
  const region = `${address.district}, ${address.city}`;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('profile.address.deleteTitle'),
      message: t('profile.address.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAddress.mutate(address.id);
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.summary}>
        <IconCircle icon="location-outline" accent="accentBlue" />
        <View style={styles.texts}>
          <AppText variant="rowLabel">{region}</AppText>
          <AppText color="textSecondary">{[address.line, address.postalCode].filter(Boolean).join(', ')}</AppText>
          <AppText variant="caption" color="textMuted">
            {address.fullName} · {formatPhone(address.phone)}
          </AppText>
        </View>
      </Row>
      <Row gap={spacing.sm}>
        <Button
          variant="secondary"
          isCompact
          icon="create-outline"
          label={t('common.edit')}
          accessibilityLabel={`${t('common.edit')}: ${region}`}
          onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          isCompact
          icon="trash-outline"
          label={t('common.delete')}
          accessibilityLabel={`${t('common.delete')}: ${region}`}
          isLoading={deleteAddress.isPending}
          onPress={() => void confirmDeletion()}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xs },
  button: { flex: 1 },
});
