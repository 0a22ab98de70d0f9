import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { useCartItemCount } from '../../stores/cart';

export function CartReminder() {
  const { t } = useTranslation();
  if (useCartItemCount() === 0) return null;
  return (
    <Row gap={spacing.sm} style={styles.row}>
      <Icon name="bag-check-outline" size={15} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {t('auth.cartReminder')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
