import { useTranslation } from 'react-i18next';
import { useShopConfigQuery, useShopRules } from '../../api/shopConfig';
import { Notice } from '../../components/Notice';

export function ReturnInstructions({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const config = useShopConfigQuery().data;
  if (!config?.seller) return null;

  const carrier = config.returnCarrierName;
  const address = `${config.seller.tradeName}, ${config.seller.address}`;
  const messageKey = carrier ? 'orders.returns.instructionsWithCarrier' : 'orders.returns.instructions';
  return (
    <Notice
      tone="info"
      icon="cube-outline"
      title={t('orders.returns.instructionsTitle')}
      message={t(messageKey, { ...rules, reference, carrier, address })}
    />
  );
}
