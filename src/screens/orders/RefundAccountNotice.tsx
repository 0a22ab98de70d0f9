import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasLateTransfer, useRefundAccountMutation, type Order } from '../../api/orders';
import { Notice } from '../../components/Notice';
import { showToast } from '../../stores/overlays';
import { IbanSheet } from './IbanSheet';

/** Asks for the IBAN that a refund of a transfer or cash order is waiting for. */
export function RefundAccountNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutateAsync } = useRefundAccountMutation(order.id);
  const texts = {
    title: t('orders.refund.ibanNeededTitle'),
    message: t(hasLateTransfer(order) ? 'orders.refund.lateTransferBody' : 'orders.refund.ibanNeededBody'),
  };

  async function saveIban(iban: string) {
    await mutateAsync(iban);
    showToast(t('orders.refund.ibanSaved'));
  }

  return (
    <>
      <Notice
        {...texts}
        tone="warning"
        icon="wallet-outline"
        action={{ label: t('orders.refund.enterIban'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <IbanSheet
          {...texts}
          submitLabel={t('common.save')}
          onSubmit={saveIban}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
