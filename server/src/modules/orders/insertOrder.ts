import { randomUUID } from 'node:crypto';
import { sql, type Placeholder } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import { definePreparedStatement, defineRawStatement } from '../../db/preparedStatements.ts';
import type { Language } from '../../lib/language.ts';
import type { Quote } from '../cart/schemas.ts';
import type { CheckoutTerms } from './checkoutTerms.ts';
import { DOCUMENTS_VERSION } from './documents/documentTexts.ts';
import { renderOrderDocuments } from './documents/renderOrderDocuments.ts';
import type { OrderLineWithImage } from './loadOrderRecord.ts';
import type { OrderContext } from './lockOrder.ts';
import { orderDocuments, orders } from './tables.ts';

const createPlaceholders = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder<string>(name)])) as Record<Name, Placeholder>;

const insertOrderWithDocuments = definePreparedStatement((database) => {
  const documentsInsert = database.insert(orderDocuments).values({
    ...createPlaceholders('language', 'preInformationForm', 'distanceSalesContract'),
    orderId: sql.placeholder('id'),
    acceptedAt: sql.placeholder('createdAt'),
    version: DOCUMENTS_VERSION,
  });
  return database
    .with(database.$with('documents').as(documentsInsert))
    .insert(orders)
    .values({
      ...createPlaceholders('id', 'userId', 'status', 'paymentMethod', 'couponId', 'addressSnapshot', 'createdAt'),
      ...createPlaceholders('subtotalKurus', 'discountKurus', 'shippingKurus', 'codFeeKurus', 'totalKurus'),
      ...createPlaceholders('idempotencyKey', 'requestHash'),
    })
    .returning()
    .prepare('insert_order');
});

const insertLines = defineRawStatement(
  'insert_order_lines',
  sql`
  insert into order_lines (id, order_id, position, variant_id, product_id, title_snapshot, variant_label, unit_price_kurus, qty)
  select * from json_to_recordset(${sql.placeholder('lines')}::json) as line (
    id uuid, "orderId" uuid, position int, "variantId" uuid, "productId" uuid,
    "titleSnapshot" text, "variantLabel" text, "unitPriceKurus" int, qty int
  )`,
);

interface NewOrder {
  userId: string;
  idempotencyKey: string;
  requestHash: string;
  language: Language;
  terms: CheckoutTerms;
  quote: Quote;
}

/** Inserts the order with its lines and the legal texts that the shopper accepted. */
export async function insertOrder({ transaction, now }: OrderContext, { terms, quote, ...columns }: NewOrder) {
  const order = getFirstRow(
    await insertOrderWithDocuments(transaction).execute({
      ...columns,
      ...quote,
      ...renderOrderDocuments(terms, quote, columns.language),
      id: randomUUID(),
      status: terms.paymentMethod === 'cod' ? 'preparing' : 'pending_payment',
      paymentMethod: terms.paymentMethod,
      couponId: quote.appliedCouponId,
      addressSnapshot: terms.address,
      createdAt: now,
    }),
  );
  const lines = quote.lines.map(({ productId, title, ...line }, position): OrderLineWithImage => {
    if (!productId) throw new Error(`Variant ${line.variantId} of an orderable quote has no productId`);
    return { ...line, id: randomUUID(), orderId: order.id, position, productId, titleSnapshot: title, returnedQty: 0 };
  });
  await insertLines(transaction, { lines: JSON.stringify(lines) });
  return { order, lines };
}
