import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Language } from '../../lib/language.ts';
import { addresses } from '../addresses/tables.ts';
import { quoteCart } from '../cart/quoteCart.ts';
import { listPaymentMethods } from '../settings/loadShopConfig.ts';
import { loadShopSettings } from '../settings/loadShopSettings.ts';
import type { User } from '../users/tables.ts';
import { renderOrderDocuments } from './documents/renderOrderDocuments.ts';
import { createMethodUnavailableError } from './orderErrors.ts';
import type { DocumentsRequest, OrderDocuments } from './schemas.ts';

const selectAddress = definePreparedStatement((database) => {
  const { fullName, phone, city, district, line, postalCode } = addresses;
  return database
    .select({ fullName, phone, city, district, line, postalCode })
    .from(addresses)
    .where(and(eq(addresses.id, sql.placeholder('addressId')), eq(addresses.userId, sql.placeholder('userId'))))
    .prepare('select_order_address');
});

/** Loads the parties of an order, and throws when the shop cannot take it with this payment method. */
export async function loadCheckoutTerms(
  dependencies: ServerDependencies,
  executor: QueryExecutor,
  user: User,
  { addressId, paymentMethod }: DocumentsRequest,
) {
  const settings = await loadShopSettings(executor);
  if (!settings.seller) throw new ApiError(409, 'shop_not_open', 'The shop settings have no seller details');
  if (!listPaymentMethods(dependencies, settings).includes(paymentMethod)) {
    throw createMethodUnavailableError(paymentMethod);
  }
  const [address] = await selectAddress(executor).execute({ addressId, userId: user.id });
  if (!address) throw createNotFoundError('address', addressId);
  return { settings, seller: settings.seller, address, email: user.email, paymentMethod };
}

export type CheckoutTerms = Awaited<ReturnType<typeof loadCheckoutTerms>>;

/** Renders the texts that `placeOrder` would store for the same request. */
export async function previewOrderDocuments(
  dependencies: ServerDependencies,
  user: User,
  request: DocumentsRequest,
  language: Language,
): Promise<OrderDocuments> {
  const terms = await loadCheckoutTerms(dependencies, dependencies.database, user, request);
  return renderOrderDocuments(terms, await quoteCart(dependencies, user.id, request), language);
}
