import { createPersistedStore } from './createPersistedStore';

interface ShipmentDraft {
  carrier?: string;
  trackingNo?: string;
}

/** What staff have entered for orders that are not shipped yet. It outlives a card, which the list recycles. */
export const useShipmentDraftsStore = createPersistedStore<{ draftsByOrderId: Record<string, ShipmentDraft> }>({
  name: 'shipmentDrafts',
  scope: 'user',
  initialState: { draftsByOrderId: {} },
});

export function updateShipmentDraft(orderId: string, fields: ShipmentDraft): void {
  useShipmentDraftsStore.setState(({ draftsByOrderId }) => ({
    draftsByOrderId: { ...draftsByOrderId, [orderId]: { ...draftsByOrderId[orderId], ...fields } },
  }));
}

export function deleteShipmentDraft(orderId: string): void {
  const draftsByOrderId = { ...useShipmentDraftsStore.getState().draftsByOrderId };
  delete draftsByOrderId[orderId];
  useShipmentDraftsStore.setState({ draftsByOrderId });
}
