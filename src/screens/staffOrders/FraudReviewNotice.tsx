import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function FraudReviewNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="shield-half-outline"
      title={t('staffOrders.fraudReviewTitle')}
      message={t('staffOrders.fraudReviewBody')}
    />
  );
}
