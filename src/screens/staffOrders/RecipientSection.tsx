import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffOrder } from '../../api/staffOrders';
import { AddressText } from '../../components/AddressCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { formatPhone } from '../../lib/phone';
import { showErrorToast, showToast } from '../../stores/overlays';

export function RecipientSection({ address }: { address: StaffOrder['addressSnapshot'] }) {
  const { t } = useTranslation();
  const { fullName, line, postalCode, district, city, phone } = address;

  async function copyAddress() {
    const locality = `${postalCode ?? ''} ${district}/${city}`.trim();
    await setStringAsync([fullName, line, locality, formatPhone(phone)].join('\n'));
    showToast(t('common.copied'));
  }

  return (
    <View>
      <SectionHeader title={t('orders.deliveryAddress')} />
      {fullName === '' ? (
        <Card>
          <AppText color="textSecondary">{`${t('staffOrders.deletedCustomer')} · ${city}`}</AppText>
        </Card>
      ) : (
        <Card>
          <Row style={styles.address}>
            <IconCircle icon="location" accent="accentCoral" />
            <AddressText address={address} />
          </Row>
          <Row gap={spacing.sm}>
            <Button
              isCompact
              variant="secondary"
              icon="copy-outline"
              label={t('staffOrders.copyAddress')}
              onPress={() => void copyAddress()}
              style={styles.copyButton}
            />
            <Button
              isCompact
              variant="secondary"
              icon="call-outline"
              label={t('staffOrders.call')}
              onPress={() => void openURL(`tel:${phone}`).catch(showErrorToast)}
            />
          </Row>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  address: { alignItems: 'flex-start' },
  copyButton: { flex: 1 },
});
