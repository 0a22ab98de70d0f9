import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffOrder } from '../../api/staffOrders';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { showErrorToast } from '../../stores/overlays';
import { CopyRow } from '../shared/CopyRow';
import { Sheet } from '../shared/Sheet';
import { ShipmentForm } from './ShipmentForm';

export function ShipmentSection({ order }: { order: StaffOrder }) {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { carrier, trackingNo, trackingUrl, allowedActions } = order;

  if (allowedActions.includes('ship')) {
    return (
      <View>
        <SectionHeader title={t('staffOrders.shipment.title')} />
        <Card>
          <ShipmentForm order={order} />
        </Card>
      </View>
    );
  }
  if (!carrier || !trackingNo) return null;

  const closeSheet = () => setIsCorrecting(false);
  return (
    <View>
      <SectionHeader title={t('staffOrders.shipment.title')} />
      <RowGroup>
        <CopyRow label={t('orders.trackingNumber', { carrier: order.carrierName ?? carrier })} value={trackingNo} />
        {trackingUrl ? (
          <ListRow
            icon="open-outline"
            accent="accentBlue"
            title={t('orders.trackShipment')}
            onPress={() => void openURL(trackingUrl).catch(showErrorToast)}
          />
        ) : null}
        {allowedActions.includes('correct_tracking') && (
          <ListRow
            icon="create-outline"
            title={t('staffOrders.shipment.correct')}
            onPress={() => setIsCorrecting(true)}
          />
        )}
      </RowGroup>
      <Sheet isOpen={isCorrecting} title={t('staffOrders.shipment.correct')} onClose={closeSheet}>
        <ShipmentForm order={order} shipment={{ carrier, trackingNo }} onSaved={closeSheet} />
      </Sheet>
    </View>
  );
}
