-- Version 1.1.0 left a shipped order paid when iyzico denied its charge. The sweep verifies each such charge again.
UPDATE "payment_attempts" SET "is_unverified" = true, "reconcile_at" = "created_at"
WHERE "status" = 'succeeded' AND "order_id" IN (
	SELECT "order_id" FROM "order_events"
	WHERE "type" = 'charge_not_found' AND "status" IN ('shipped', 'delivered', 'returned')
);
