import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One random id for the life of a form, so that saving again after a lost response is applied once. */
export function useClientId(): string {
  const [clientId] = useState(() => randomUUID());
  return clientId;
}
