CREATE TABLE "market_operators" (
	"operator_id" uuid NOT NULL,
	"route_key" text NOT NULL,
	"since" timestamp with time zone NOT NULL,
	CONSTRAINT "market_operators_operator_id_route_key_pk" PRIMARY KEY("operator_id","route_key")
);
--> statement-breakpoint
CREATE TABLE "clock_runs" (
	"first_reading" timestamp with time zone PRIMARY KEY NOT NULL,
	"last_reading" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "bookings_operator_id_external_ref_index";--> statement-breakpoint
DROP INDEX "reviews_operator_id_external_ref_index";--> statement-breakpoint
ALTER TABLE "banner_events" DROP CONSTRAINT "banner_events_operator_id_event_id_pk";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "marketplace" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "marketplace_name" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "sold_by_member_id" uuid;--> statement-breakpoint
ALTER TABLE "banner_events" ADD COLUMN "marketplace" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD COLUMN "headline" text;--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD COLUMN "origin" text;--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD COLUMN "destination" text;--> statement-breakpoint
ALTER TABLE "channel_keys" ADD COLUMN "made_by_member_id" uuid;--> statement-breakpoint
ALTER TABLE "channel_keys" ADD COLUMN "last_used_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "channel_keys" ADD COLUMN "reaches_unowned_rows" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "closed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "marketplace" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "end_received_at" timestamp with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_operator_id_external_ref_marketplace_index" ON "bookings" USING btree ("operator_id","external_ref","marketplace") WHERE external_ref is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_operator_id_external_ref_marketplace_index" ON "reviews" USING btree ("operator_id","external_ref","marketplace");--> statement-breakpoint
ALTER TABLE "banner_events" ADD CONSTRAINT "banner_events_once" PRIMARY KEY("operator_id","event_id","marketplace");--> statement-breakpoint
UPDATE "campaign_txns" SET "headline" = c."headline", "origin" = c."origin", "destination" = c."destination"
FROM "campaigns" c WHERE c."id" = "campaign_id";--> statement-breakpoint
ALTER TABLE "campaign_txns" ALTER COLUMN "headline" SET NOT NULL, ALTER COLUMN "origin" SET NOT NULL, ALTER COLUMN "destination" SET NOT NULL;--> statement-breakpoint
UPDATE "channel_keys" SET "reaches_unowned_rows" = true;--> statement-breakpoint
-- The clock's readings so far: up to a person's last edit of a trip, and then the latest that a job acted on.
INSERT INTO "clock_runs"
SELECT min("created_at"), greatest(max("created_at"), (SELECT max("edited_at") FROM "trips")) FROM "operators" HAVING count(*) > 0;--> statement-breakpoint
INSERT INTO "clock_runs"
SELECT "at", "at" FROM (
	SELECT greatest((SELECT min("next_run_at") FROM "job_runs"), (SELECT max("created_at") FROM "invoices"), (SELECT max("ended_at") FROM "trips")) AS "at"
) latest WHERE "at" > (SELECT max("last_reading") FROM "clock_runs");
