import { ApiError } from '../../http/ApiError.ts';
import type { ChangedLine } from '../cart/cartLines.ts';
import type { Order } from './tables.ts';

export function createCartChangedError(lines: ChangedLine[]): ApiError {
  return new ApiError(409, 'cart_changed', 'Prices or stock changed, please review your cart', { lines });
}

export function createStaleOrderError({ id, status }: Order, action: string): ApiError {
  const message = `Order ${id} has status ${status}, and its state does not allow: ${action}`;
  return new ApiError(409, 'order_state_changed', message, { status });
}

export function createKeyReuseError(): ApiError {
  return new ApiError(409, 'idempotency_key_reused', 'idempotencyKey was already used with a different request body');
}

export function createMethodUnavailableError(paymentMethod: string): ApiError {
  return new ApiError(409, 'payment_method_unavailable', `paymentMethod ${paymentMethod} is not configured`);
}
