import type { IyzicoConfig } from '../../config.ts';
import type { PaymentProvider } from './PaymentProvider.ts';

export function createIyzicoPaymentProvider(_config: IyzicoConfig): PaymentProvider {
  throw new Error('createIyzicoPaymentProvider is not implemented');
}
