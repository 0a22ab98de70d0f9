import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore';

interface RedemptionIntent {
  kind: string;
  /** The balance on screen when the user confirmed. Once they have seen another, a new press is a new redemption. */
  balance: number;
}

const useRedemptionStore = createPersistedStore<{ pending: (RedemptionIntent & { idempotencyKey: string }) | null }>({
  name: 'redemption',
  scope: 'user',
  initialState: { pending: null },
});

/** Returns the key of an unanswered request for the same intent, or stores a new key before it is sent. */
export async function reserveRedemptionKey({ kind, balance }: RedemptionIntent): Promise<string> {
  const { pending } = useRedemptionStore.getState();
  if (pending?.kind === kind && pending.balance === balance) return pending.idempotencyKey;
  const idempotencyKey = randomUUID();
  await useRedemptionStore.setState({ pending: { kind, balance, idempotencyKey } });
  return idempotencyKey;
}

export function clearRedemptionKey(): void {
  useRedemptionStore.setState({ pending: null });
}
