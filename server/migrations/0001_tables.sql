CREATE SEQUENCE "public"."order_reference_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"phone" text NOT NULL,
	"city" text NOT NULL,
	"district" text NOT NULL,
	"line" text NOT NULL,
	"postal_code" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"recipient_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"resend_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_images" (
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"image_id" uuid NOT NULL,
	CONSTRAINT "product_images_product_id_position_pk" PRIMARY KEY("product_id","position")
);
--> statement-breakpoint
CREATE TABLE "product_listings" (
	"product_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"brand" text NOT NULL,
	"category" text NOT NULL,
	"image_id" uuid,
	"image_placeholder" text,
	"price_kurus" integer NOT NULL,
	"previous_price_kurus" integer,
	"has_price_range" boolean NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "product_listings_product_id_starts_at_pk" PRIMARY KEY("product_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"brand" text NOT NULL,
	"description" text NOT NULL,
	"underside_image_id" uuid,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"sale_notification_due_at" timestamp (3) with time zone,
	CONSTRAINT "products_category_check" CHECK ("products"."category" in ('deck', 'wheels', 'trucks', 'griptape', 'bearings', 'complete', 'apparel', 'other')),
	CONSTRAINT "products_published_at_check" CHECK (not "products"."active" or "products"."published_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "stock_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stock_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"variant_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"resulting_stock" integer NOT NULL,
	"reason" text NOT NULL,
	"order_id" uuid,
	"staff_id" uuid,
	"note" text,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_changes_reason_check" CHECK ("stock_changes"."reason" in ('initial', 'order', 'release', 'return', 'restock', 'correction', 'damage', 'store_sale'))
);
--> statement-breakpoint
CREATE TABLE "variant_prices" (
	"variant_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"price_kurus" integer NOT NULL,
	CONSTRAINT "variant_prices_variant_id_starts_at_pk" PRIMARY KEY("variant_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "variants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"label" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"stock" integer DEFAULT 0 NOT NULL,
	"regular_price_kurus" integer NOT NULL,
	"sale_price_kurus" integer,
	"sale_starts_at" timestamp (3) with time zone,
	"sale_ends_at" timestamp (3) with time zone,
	"pre_sale_price_kurus" integer,
	"deck_width_mils" integer,
	"axle_width_mils" integer,
	"grip_width_mils" integer,
	"bolt_length_mils" integer,
	"riser_height_mils" integer,
	"wheel_diameter_mm" integer,
	"wheel_hardness_a" integer,
	CONSTRAINT "variants_stock_check" CHECK ("variants"."stock" >= 0),
	CONSTRAINT "variants_price_check" CHECK ("variants"."regular_price_kurus" > 0 and "variants"."sale_price_kurus" > 0),
	CONSTRAINT "variants_sale_check" CHECK (num_nulls("variants"."sale_price_kurus", "variants"."sale_starts_at", "variants"."sale_ends_at") in (0, 3) and "variants"."sale_starts_at" < "variants"."sale_ends_at")
);
--> statement-breakpoint
CREATE TABLE "favourite_products" (
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"product_id" uuid NOT NULL,
	CONSTRAINT "favourite_products_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "favourite_spots" (
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"spot_id" uuid NOT NULL,
	CONSTRAINT "favourite_spots_user_id_spot_id_pk" PRIMARY KEY("user_id","spot_id")
);
--> statement-breakpoint
CREATE TABLE "restock_alerts" (
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"variant_id" uuid NOT NULL,
	CONSTRAINT "restock_alerts_user_id_variant_id_pk" PRIMARY KEY("user_id","variant_id")
);
--> statement-breakpoint
CREATE TABLE "banners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer NOT NULL,
	"image_id" uuid NOT NULL,
	"eyebrow" text NOT NULL,
	"title" text NOT NULL,
	"subtitle" text NOT NULL,
	"english_eyebrow" text NOT NULL,
	"english_title" text NOT NULL,
	"english_subtitle" text NOT NULL,
	"target" jsonb NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone,
	CONSTRAINT "banners_dates_check" CHECK ("banners"."starts_at" < "banners"."ends_at")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"uploader_id" uuid,
	"width" integer,
	"height" integer,
	"placeholder" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"unattached_since" timestamp (3) with time zone,
	CONSTRAINT "media_kind_check" CHECK ("media"."kind" in ('image', 'video'))
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"topic" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"deep_link" text,
	"last_user_id" uuid,
	"recipient_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "broadcasts_topic_check" CHECK ("broadcasts"."topic" in ('products', 'discounts', 'campaigns'))
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token"),
	CONSTRAINT "devices_platform_check" CHECK ("devices"."platform" in ('ios', 'android'))
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"broadcast_id" uuid,
	"topic" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"deep_link" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notifications_topic_check" CHECK ("notifications"."topic" in ('products', 'discounts', 'campaigns', 'orders', 'spots', 'staff'))
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"notification_id" uuid PRIMARY KEY NOT NULL,
	"is_broadcast" boolean NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"completed_device_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_documents" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"language" text NOT NULL,
	"pre_information_form" text NOT NULL,
	"distance_sales_contract" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "order_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"actor_role" text NOT NULL,
	"actor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"variant_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"title_snapshot" text NOT NULL,
	"variant_label" text NOT NULL,
	"unit_price_kurus" integer NOT NULL,
	"qty" integer NOT NULL,
	"returned_qty" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_qty_check" CHECK ("order_lines"."qty" > 0 and "order_lines"."returned_qty" between 0 and "order_lines"."qty")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"reference" text DEFAULT 'RP-' || nextval('order_reference_sequence') NOT NULL,
	"status" text NOT NULL,
	"cancellation_reason" text,
	"payment_method" text NOT NULL,
	"payment_status" text DEFAULT 'unpaid' NOT NULL,
	"subtotal_kurus" integer NOT NULL,
	"discount_kurus" integer NOT NULL,
	"shipping_kurus" integer NOT NULL,
	"cod_fee_kurus" integer NOT NULL,
	"total_kurus" integer NOT NULL,
	"refunded_kurus" integer DEFAULT 0 NOT NULL,
	"coupon_id" uuid,
	"address_snapshot" jsonb NOT NULL,
	"carrier" text,
	"tracking_no" text,
	"is_stock_reserved" boolean DEFAULT true NOT NULL,
	"is_under_fraud_review" boolean DEFAULT false NOT NULL,
	"points_awarded" boolean DEFAULT false NOT NULL,
	"idempotency_key" text NOT NULL,
	"request_hash" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(reference || ' ' || (address_snapshot ->> 'fullName') || ' ' || (address_snapshot ->> 'phone'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "orders_reference_unique" UNIQUE("reference"),
	CONSTRAINT "orders_status_check" CHECK ("orders"."status" in ('pending_payment', 'preparing', 'shipped', 'delivered', 'cancelled', 'returned')),
	CONSTRAINT "orders_payment_method_check" CHECK ("orders"."payment_method" in ('card', 'cod', 'transfer')),
	CONSTRAINT "orders_payment_status_check" CHECK ("orders"."payment_status" in ('unpaid', 'paid', 'failed', 'refunded')),
	CONSTRAINT "orders_discount_check" CHECK ("orders"."discount_kurus" between 0 and "orders"."subtotal_kurus"),
	CONSTRAINT "orders_total_check" CHECK ("orders"."total_kurus" = "orders"."subtotal_kurus" - "orders"."discount_kurus" + "orders"."shipping_kurus" + "orders"."cod_fee_kurus"),
	CONSTRAINT "orders_refunded_check" CHECK ("orders"."refunded_kurus" between 0 and "orders"."total_kurus")
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"status" text NOT NULL,
	"provider_payment_id" text,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reconcile_at" timestamp (3) with time zone,
	"is_reported_to_staff" boolean DEFAULT false NOT NULL,
	CONSTRAINT "payment_attempts_status_check" CHECK ("payment_attempts"."status" in ('awaiting_bank', 'authorizing', 'succeeded', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"payment_attempt_id" uuid,
	"method" text NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"amount_kurus" integer NOT NULL,
	"iban" text,
	"failure_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"process_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_status_check" CHECK ("refunds"."status" in ('pending', 'submitted', 'succeeded', 'failed')),
	CONSTRAINT "refunds_amount_check" CHECK ("refunds"."amount_kurus" > 0)
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_kurus" integer,
	"code" text NOT NULL,
	"used_order_id" uuid,
	"idempotency_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coupons_kind_check" CHECK ("coupons"."kind" in ('amount', 'free_shipping')),
	CONSTRAINT "coupons_amount_check" CHECK (("coupons"."kind" = 'amount') = ("coupons"."amount_kurus" is not null))
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"order_id" uuid,
	"coupon_kind" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "points_entries_reason_check" CHECK ("points_entries"."reason" in ('order', 'redeem', 'reversal'))
);
--> statement-breakpoint
CREATE TABLE "return_lines" (
	"return_id" uuid NOT NULL,
	"order_line_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "return_lines_return_id_order_line_id_pk" PRIMARY KEY("return_id","order_line_id"),
	CONSTRAINT "return_lines_qty_check" CHECK ("return_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "returns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"reason" text NOT NULL,
	"comment" text,
	"iban" text,
	"refund_kurus" integer,
	"is_restocked" boolean DEFAULT false NOT NULL,
	"refusal_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "returns_status_check" CHECK ("returns"."status" in ('requested', 'accepted', 'refused'))
);
--> statement-breakpoint
CREATE TABLE "shop_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"seller" jsonb,
	"bank_account" jsonb,
	"custom_carriers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"return_carrier_id" text,
	CONSTRAINT "shop_settings_single_row_check" CHECK ("shop_settings"."id")
);
--> statement-breakpoint
CREATE TABLE "spot_photos" (
	"spot_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"media_id" uuid NOT NULL,
	CONSTRAINT "spot_photos_spot_id_sort_index_pk" PRIMARY KEY("spot_id","sort_index")
);
--> statement-breakpoint
CREATE TABLE "spot_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"spot_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "spot_reports_reason_check" CHECK ("spot_reports"."reason" in ('removed', 'wrong_location', 'duplicate', 'dangerous', 'offensive', 'other'))
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"submitter_id" uuid,
	"idempotency_key" text,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"surface_notes" text DEFAULT '' NOT NULL,
	"roughness" text,
	"province" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name || ' ' || province)) STORED,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"status" text NOT NULL,
	"reject_reason" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "spots_type_check" CHECK ("spots"."type" in ('park', 'stair', 'rail', 'street')),
	CONSTRAINT "spots_status_check" CHECK ("spots"."status" in ('pending', 'approved', 'rejected')),
	CONSTRAINT "spots_roughness_check" CHECK ("spots"."roughness" in ('smooth', 'medium', 'rough')),
	CONSTRAINT "spots_reject_reason_check" CHECK (("spots"."status" = 'rejected') = ("spots"."reject_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "consent_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"is_enabled" boolean NOT NULL,
	"text_version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consent_changes_topic_check" CHECK ("consent_changes"."topic" in ('products', 'discounts', 'campaigns', 'orders'))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"email" text,
	"phone" text,
	"language" text DEFAULT 'tr' NOT NULL,
	"is_staff" boolean DEFAULT false NOT NULL,
	"points_balance" integer DEFAULT 0 NOT NULL,
	"notif_prefs" jsonb DEFAULT '{"products":false,"discounts":false,"campaigns":false,"orders":true}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_points_balance_check" CHECK ("users"."points_balance" >= 0),
	CONSTRAINT "users_language_check" CHECK ("users"."language" in ('tr', 'en'))
);
--> statement-breakpoint
CREATE TABLE "video_likes" (
	"user_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "video_likes_user_id_video_id_pk" PRIMARY KEY("user_id","video_id")
);
--> statement-breakpoint
CREATE TABLE "video_products" (
	"video_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "video_products_video_id_product_id_pk" PRIMARY KEY("video_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"tags" text[] NOT NULL,
	"media_id" uuid NOT NULL,
	"spot_id" uuid,
	"published" boolean DEFAULT true NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'processing' NOT NULL,
	"processing_attempt_count" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	"poster_id" uuid,
	"duration_ms" integer DEFAULT 0 NOT NULL,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "videos_media_id_unique" UNIQUE("media_id"),
	CONSTRAINT "videos_status_check" CHECK ("videos"."status" in ('processing', 'ready', 'failed')),
	CONSTRAINT "videos_like_count_check" CHECK ("videos"."like_count" >= 0)
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_images" ADD CONSTRAINT "product_images_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_images" ADD CONSTRAINT "product_images_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_listings" ADD CONSTRAINT "product_listings_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_underside_image_id_media_id_fk" FOREIGN KEY ("underside_image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_changes" ADD CONSTRAINT "stock_changes_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_changes" ADD CONSTRAINT "stock_changes_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "variant_prices" ADD CONSTRAINT "variant_prices_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "variants" ADD CONSTRAINT "variants_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_products" ADD CONSTRAINT "favourite_products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_products" ADD CONSTRAINT "favourite_products_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_spots" ADD CONSTRAINT "favourite_spots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_spots" ADD CONSTRAINT "favourite_spots_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restock_alerts" ADD CONSTRAINT "restock_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restock_alerts" ADD CONSTRAINT "restock_alerts_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "banners" ADD CONSTRAINT "banners_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_documents" ADD CONSTRAINT "order_documents_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_attempt_id_payment_attempts_id_fk" FOREIGN KEY ("payment_attempt_id") REFERENCES "public"."payment_attempts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_used_order_id_orders_id_fk" FOREIGN KEY ("used_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_return_id_returns_id_fk" FOREIGN KEY ("return_id") REFERENCES "public"."returns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_order_line_id_order_lines_id_fk" FOREIGN KEY ("order_line_id") REFERENCES "public"."order_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_photos" ADD CONSTRAINT "spot_photos_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_photos" ADD CONSTRAINT "spot_photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_reports" ADD CONSTRAINT "spot_reports_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_reports" ADD CONSTRAINT "spot_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_submitter_id_users_id_fk" FOREIGN KEY ("submitter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_changes" ADD CONSTRAINT "consent_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_likes" ADD CONSTRAINT "video_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_likes" ADD CONSTRAINT "video_likes_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_products" ADD CONSTRAINT "video_products_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_products" ADD CONSTRAINT "video_products_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_poster_id_media_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "product_images_image_id_index" ON "product_images" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "product_listings_published_at_product_id_index" ON "product_listings" USING btree ("published_at","product_id");--> statement-breakpoint
CREATE INDEX "product_listings_price_kurus_product_id_index" ON "product_listings" USING btree ("price_kurus","product_id");--> statement-breakpoint
CREATE INDEX "product_listings_category_published_at_product_id_index" ON "product_listings" USING btree ("category","published_at","product_id");--> statement-breakpoint
CREATE INDEX "product_listings_category_price_kurus_product_id_index" ON "product_listings" USING btree ("category","price_kurus","product_id");--> statement-breakpoint
CREATE INDEX "product_listings_brand_index" ON "product_listings" USING btree ("brand");--> statement-breakpoint
CREATE INDEX "product_listings_discounted_index" ON "product_listings" USING btree ("ends_at") WHERE "product_listings"."previous_price_kurus" is not null;--> statement-breakpoint
CREATE INDEX "product_listings_search_text_index" ON "product_listings" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "products_created_at_id_index" ON "products" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "products_inactive_index" ON "products" USING btree ("created_at","id") WHERE not "products"."active";--> statement-breakpoint
CREATE INDEX "products_search_index" ON "products" USING gin (normalize_search_text("brand" || ' ' || "title") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "products_underside_image_id_index" ON "products" USING btree ("underside_image_id") WHERE "products"."underside_image_id" is not null;--> statement-breakpoint
CREATE INDEX "products_sale_notification_due_at_index" ON "products" USING btree ("sale_notification_due_at") WHERE "products"."sale_notification_due_at" is not null;--> statement-breakpoint
CREATE INDEX "stock_changes_variant_id_id_index" ON "stock_changes" USING btree ("variant_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_changes_variant_id_idempotency_key_index" ON "stock_changes" USING btree ("variant_id","idempotency_key") WHERE "stock_changes"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "stock_changes_staff_id_index" ON "stock_changes" USING btree ("staff_id") WHERE "stock_changes"."staff_id" is not null;--> statement-breakpoint
CREATE INDEX "variants_product_id_index" ON "variants" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "variants_label_index" ON "variants" USING btree ("label");--> statement-breakpoint
CREATE INDEX "variants_low_stock_index" ON "variants" USING btree ("product_id") WHERE "variants"."active" and "variants"."stock" <= 3;--> statement-breakpoint
CREATE INDEX "variants_sale_ends_at_index" ON "variants" USING btree ("sale_ends_at") WHERE "variants"."sale_ends_at" is not null;--> statement-breakpoint
CREATE INDEX "variants_deck_width_mils_regular_price_kurus_index" ON "variants" USING btree ("deck_width_mils","regular_price_kurus") WHERE "variants"."deck_width_mils" is not null;--> statement-breakpoint
CREATE INDEX "variants_axle_width_mils_regular_price_kurus_index" ON "variants" USING btree ("axle_width_mils","regular_price_kurus") WHERE "variants"."axle_width_mils" is not null;--> statement-breakpoint
CREATE INDEX "variants_grip_width_mils_regular_price_kurus_index" ON "variants" USING btree ("grip_width_mils","regular_price_kurus") WHERE "variants"."grip_width_mils" is not null;--> statement-breakpoint
CREATE INDEX "variants_bolt_length_mils_regular_price_kurus_index" ON "variants" USING btree ("bolt_length_mils","regular_price_kurus") WHERE "variants"."bolt_length_mils" is not null;--> statement-breakpoint
CREATE INDEX "variants_riser_height_mils_regular_price_kurus_index" ON "variants" USING btree ("riser_height_mils","regular_price_kurus") WHERE "variants"."riser_height_mils" is not null;--> statement-breakpoint
CREATE INDEX "variants_wheel_index" ON "variants" USING btree ("wheel_diameter_mm","wheel_hardness_a","regular_price_kurus") WHERE "variants"."wheel_diameter_mm" is not null;--> statement-breakpoint
CREATE INDEX "variants_wheel_hardness_a_index" ON "variants" USING btree ("wheel_hardness_a") WHERE "variants"."wheel_hardness_a" is not null;--> statement-breakpoint
CREATE INDEX "favourite_spots_spot_id_index" ON "favourite_spots" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "restock_alerts_variant_id_index" ON "restock_alerts" USING btree ("variant_id");--> statement-breakpoint
CREATE INDEX "banners_image_id_index" ON "banners" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "media_unattached_since_index" ON "media" USING btree ("unattached_since") WHERE "media"."unattached_since" is not null;--> statement-breakpoint
CREATE INDEX "broadcasts_created_at_id_index" ON "broadcasts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "broadcasts_incomplete_index" ON "broadcasts" USING btree ("id") WHERE "broadcasts"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_session_id_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sent_at_id_index" ON "notifications" USING btree ("user_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_broadcast_user_index" ON "notifications" USING btree ("broadcast_id","user_id") WHERE "notifications"."broadcast_id" is not null;--> statement-breakpoint
CREATE INDEX "pending_pushes_is_broadcast_due_at_index" ON "pending_pushes" USING btree ("is_broadcast","due_at");--> statement-breakpoint
CREATE INDEX "order_events_order_id_index" ON "order_events" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_events_actor_id_index" ON "order_events" USING btree ("actor_id") WHERE "order_events"."actor_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "order_lines_order_id_position_index" ON "order_lines" USING btree ("order_id","position");--> statement-breakpoint
CREATE INDEX "order_lines_variant_id_index" ON "order_lines" USING btree ("variant_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_user_id_idempotency_key_index" ON "orders" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_coupon_id_index" ON "orders" USING btree ("coupon_id") WHERE "orders"."coupon_id" is not null and "orders"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "orders_user_id_created_at_id_index" ON "orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_status_created_at_id_index" ON "orders" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_created_at_id_index" ON "orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "orders_open_index" ON "orders" USING btree ("created_at","id") WHERE "orders"."status" in ('pending_payment', 'preparing', 'shipped');--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("user_id","payment_method") WHERE "orders"."paid_at" is null and "orders"."status" in ('pending_payment', 'preparing', 'shipped');--> statement-breakpoint
CREATE INDEX "orders_search_index" ON "orders" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "payment_attempts_order_id_created_at_index" ON "payment_attempts" USING btree ("order_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_attempts_authorizing_index" ON "payment_attempts" USING btree ("order_id") WHERE "payment_attempts"."status" = 'authorizing';--> statement-breakpoint
CREATE INDEX "payment_attempts_reconcile_at_index" ON "payment_attempts" USING btree ("reconcile_at") WHERE "payment_attempts"."reconcile_at" is not null;--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_submitted_index" ON "refunds" USING btree ("payment_attempt_id") WHERE "refunds"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "refunds_open_index" ON "refunds" USING btree ("order_id") WHERE "refunds"."status" <> 'succeeded';--> statement-breakpoint
CREATE INDEX "refunds_process_at_index" ON "refunds" USING btree ("process_at") WHERE "refunds"."process_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "coupons_user_id_idempotency_key_index" ON "coupons" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "points_entries_user_id_created_at_id_index" ON "points_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "points_entries_award_index" ON "points_entries" USING btree ("order_id") WHERE "points_entries"."reason" = 'order';--> statement-breakpoint
CREATE INDEX "returns_order_id_index" ON "returns" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "returns_requested_index" ON "returns" USING btree ("order_id") WHERE "returns"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "spot_photos_media_id_index" ON "spot_photos" USING btree ("media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "spot_reports_spot_id_reporter_id_index" ON "spot_reports" USING btree ("spot_id","reporter_id");--> statement-breakpoint
CREATE INDEX "spot_reports_reporter_id_index" ON "spot_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "spot_reports_created_at_id_index" ON "spot_reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "spots_idempotency_key_submitter_id_index" ON "spots" USING btree ("idempotency_key","submitter_id");--> statement-breakpoint
CREATE INDEX "spots_status_created_at_id_index" ON "spots" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "spots_submitter_id_created_at_id_index" ON "spots" USING btree ("submitter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "spots_lat_lng_index" ON "spots" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "spots_search_text_index" ON "spots" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_id_index" ON "user_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "consent_changes_user_id_index" ON "consent_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_staff_index" ON "users" USING btree ("id") WHERE "users"."is_staff";--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "video_likes_video_id_index" ON "video_likes" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "video_products_product_id_index" ON "video_products" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "videos_created_at_id_index" ON "videos" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "videos_spot_id_index" ON "videos" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "videos_poster_id_index" ON "videos" USING btree ("poster_id");--> statement-breakpoint
CREATE INDEX "videos_tags_index" ON "videos" USING gin ("tags");--> statement-breakpoint
CREATE INDEX "videos_processing_index" ON "videos" USING btree ("created_at") WHERE "videos"."status" = 'processing';