import { expect } from 'vitest';

/** Each query returns the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  'stock equals the sum of its history': `
    select id from variants
    where stock <> (select coalesce(sum(delta), 0) from stock_changes where variant_id = variants.id)`,

  'the stock taken by orders equals their reserved quantities': `
    select id from variants
    where (select coalesce(-sum(delta), 0) from stock_changes where variant_id = variants.id and reason in ('order', 'release'))
      <> (select coalesce(sum(qty), 0) from order_lines join orders on orders.id = order_id
          where variant_id = variants.id and is_stock_reserved)`,

  'only a cancelled or unpaid card order holds no stock': `
    select reference from orders
    where case when status = 'cancelled' then is_stock_reserved
      else not is_stock_reserved and not (status = 'pending_payment' and payment_method = 'card') end`,

  'no more is restocked than was returned': `
    select id from order_lines
    where returned_qty < (select coalesce(sum(delta), 0) from stock_changes
      where reason = 'return' and order_id = order_lines.order_id and variant_id = order_lines.variant_id)`,

  'an order has a subtotal equal to its lines, and a timeline that ends in its status': `
    select reference from orders
    where subtotal_kurus is distinct from (select sum(unit_price_kurus * qty) from order_lines where order_id = orders.id)
      or status is distinct from (select status from order_events where order_id = orders.id order by id desc limit 1)`,

  'unless its charge was withdrawn, only a cash-on-delivery order leaves pending_payment unpaid, and none is delivered unpaid': `
    select reference from orders
    where paid_at is null and (delivered_at is not null or payment_method <> 'cod' and status not in ('pending_payment', 'cancelled'))
      and not exists (select from order_events where order_id = orders.id and type = 'charge_not_found')`,

  'refunds cover a paid order that is closed, never exceed a payment, and sum to refunded_kurus': `
    select reference from orders, lateral (
      select coalesce(sum(amount_kurus), 0) as owed, coalesce(sum(amount_kurus) filter (where status = 'succeeded'), 0) as sent
      from refunds where order_id = orders.id and reason in ('cancellation', 'return')) refund
    where sent <> refunded_kurus or (payment_status = 'refunded') <> (sent = total_kurus) or case
      when paid_at is null then owed <> 0
      when status in ('cancelled', 'returned') then owed <> total_kurus
      else owed <> (select coalesce(sum(refund_kurus), 0) from returns where order_id = orders.id) or owed > total_kurus end`,

  'a points balance equals the sum of its history': `
    select id from users
    where points_balance <> (select coalesce(sum(delta), 0) from points_entries where user_id = users.id)`,

  'a delivered order is awarded its points once, and no more than those are reversed': `
    select reference from orders, lateral (
      select coalesce(sum(delta) filter (where reason = 'order'), 0) as awarded, coalesce(sum(delta), 0) as kept
      from points_entries where order_id = orders.id) points
    where user_id is not null and (kept < 0
      or awarded <> case when delivered_at is null then 0 else (subtotal_kurus - discount_kurus) / 1000 end)`,

  'each coupon was paid for with points': `
    select id from users
    where (select count(*) from coupons where user_id = users.id)
      <> (select count(*) from points_entries where user_id = users.id and reason = 'redeem')`,

  'a coupon is used exactly when an order that is not cancelled holds it': `
    select id from coupons
    where used_order_id is distinct from (select id from orders where coupon_id = coupons.id and status <> 'cancelled')`,
};

/** Asserts from the database alone that stock, money, coupons and points are conserved. `pool` is a pg Pool or Client. */
export async function expectConservation(pool) {
  const violations = {};
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await pool.query(query);
    if (rows.length > 0) violations[invariant] = rows;
  }
  expect(violations).toEqual({});
}

/** Asserts that the provider moved the money that the database records. Every unknown result must be reconciled first. */
export async function expectProviderAgreement(pool, paymentProvider) {
  const { rows } = await pool.query(`
    select reference,
      (total_kurus * (select count(*) from payment_attempts where order_id = orders.id and status = 'succeeded'))::int as "chargedKurus",
      (select coalesce(sum(amount_kurus), 0) from refunds where order_id = orders.id and status = 'succeeded')::int as "refundedKurus"
    from orders where payment_method = 'card'`);
  expect(rows).toEqual(rows.map(({ reference }) => ({ reference, ...paymentProvider.getLedger(reference) })));
}
