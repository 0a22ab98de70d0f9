import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteAddressMutation, type Address } from '../../api/addresses';
import { AddressText } from '../../components/AddressCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { confirmAction } from '../../stores/overlays';

export function SavedAddressCard({ address }: { address: Address }) {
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
        <IconCircle icon="location" accent="accentCoral" />
        <AddressText address={address} />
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
  button: { flex: 1 },
});
