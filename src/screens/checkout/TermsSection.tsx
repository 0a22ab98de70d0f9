import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DocumentsRequest } from '../../api/orders';
import { useShopRules } from '../../api/shopConfig';
import { AppText } from '../../components/AppText';
import { CheckboxRow } from '../../components/CheckboxRow';
import { FieldError } from '../../components/FieldFrame';
import { spacing } from '../../constants/theme';
import { OrderDocumentRows } from '../shared/OrderDocumentRows';

interface TermsSectionProps {
  request: DocumentsRequest;
  isAccepted: boolean;
  hasError: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function TermsSection({ request, isAccepted, hasError, onChange }: TermsSectionProps) {
  const { t } = useTranslation();
  const rules = useShopRules();
  return (
    <View style={styles.section}>
      <AppText color="textSecondary">{t('checkout.withdrawalNotice', { replace: rules })}</AppText>
      <OrderDocumentRows source={request} />
      <View style={styles.acceptance}>
        <FieldError message={hasError ? t('checkout.termsRequired') : undefined} />
        <CheckboxRow label={t('checkout.acceptTerms')} isChecked={isAccepted} hasError={hasError} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  acceptance: { gap: spacing.xs },
});
