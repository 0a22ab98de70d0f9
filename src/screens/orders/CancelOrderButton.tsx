import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelOrderMutation, type Order } from '../../api/orders';
import { ListRow } from '../../components/ListRow';
import { formatKurus } from '../../lib/money';
import { confirmAction, showErrorToast, showToast } from '../../stores/overlays';
import { IbanSheet } from './IbanSheet';

function getBodyKey({ paymentMethod, paymentStatus }: Order) {
  if (paymentStatus === 'paid') return 'cardBody';
  return paymentMethod === 'transfer' ? 'transferBody' : 'unpaidBody';
}

export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [isIbanSheetOpen, setIsIbanSheetOpen] = useState(false);
  const { mutateAsync, isPending } = useCancelOrderMutation(order.id);
  const total = formatKurus(order.totalKurus);

  async function cancelOrder(refundIban?: string) {
    await mutateAsync(refundIban);
    showToast(t('orders.cancel.done'));
  }

  async function confirmCancellation() {
    if (order.isRefundIbanRequired) return setIsIbanSheetOpen(true);
    const isConfirmed = await confirmAction({
      title: t('orders.cancel.title'),
      message: t(`orders.cancel.${getBodyKey(order)}`, { total }),
      confirmLabel: t('orders.cancel.confirm'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelOrder().catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="close"
        title={t('orders.cancel.action')}
        isLoading={isPending}
        onPress={() => void confirmCancellation()}
      />
      {isIbanSheetOpen && (
        <IbanSheet
          isDestructive
          title={t('orders.cancel.title')}
          message={t('orders.cancel.ibanBody', { total })}
          submitLabel={t('orders.cancel.confirm')}
          onSubmit={cancelOrder}
          onClose={() => setIsIbanSheetOpen(false)}
        />
      )}
    </>
  );
}
