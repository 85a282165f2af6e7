CREATE TABLE "offer_refreshes" (
	"operator_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"terms" jsonb NOT NULL,
	"cursor" text
);--> statement-breakpoint
CREATE TABLE "trip_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"member_id" uuid,
	"kind" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"is_handover" boolean NOT NULL,
	"relieved_bus_id" uuid,
	"relieved_bus_km" double precision
);--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "resets" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "origin" text;--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "destination" text;--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "nickname" text;--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "route_key" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "bus_name" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "reg_no" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "bus_type" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "ac" boolean;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "switches" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "paused_offer_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_log" ADD CONSTRAINT "trip_log_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_log" ADD CONSTRAINT "trip_log_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trip_log_trip_id_id_index" ON "trip_log" USING btree ("trip_id","id");--> statement-breakpoint
CREATE INDEX "trip_log_relieved_bus_id_index" ON "trip_log" USING btree ("relieved_bus_id") WHERE relieved_bus_id is not null;--> statement-breakpoint
CREATE INDEX "route_plans_operator_id_index" ON "route_plans" USING btree ("operator_id");--> statement-breakpoint
UPDATE "route_plans" SET "origin" = r."origin", "destination" = r."destination", "nickname" = r."nickname", "route_key" = r."route_key"
	FROM "routes" r WHERE r."id" = "route_plans"."route_id";--> statement-breakpoint
UPDATE "trips" SET "bus_name" = b."name", "reg_no" = b."reg_no", "bus_type" = b."type", "ac" = b."ac"
	FROM "buses" b WHERE b."id" = "trips"."bus_id";--> statement-breakpoint
ALTER TABLE "route_plans" ALTER COLUMN "origin" SET NOT NULL, ALTER COLUMN "destination" SET NOT NULL, ALTER COLUMN "nickname" SET NOT NULL, ALTER COLUMN "route_key" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "bus_name" SET NOT NULL, ALTER COLUMN "reg_no" SET NOT NULL, ALTER COLUMN "bus_type" SET NOT NULL, ALTER COLUMN "ac" SET NOT NULL;--> statement-breakpoint
UPDATE "trips" SET "switches" = CASE WHEN "state" IN ('scheduled', 'in_progress') THEN o."switches" ELSE '{}' END, "paused_offer_ids" = o."paused_offer_ids"
	FROM "trip_offers" o WHERE o."trip_id" = "trips"."id" AND (o."switches" <> '{}' OR o."paused_offer_ids" <> '[]');--> statement-breakpoint
DROP TABLE "trip_offers";--> statement-breakpoint
UPDATE "trips" SET "change_id" = pg_current_xact_id(), "updated_at" = greatest("updated_at", date_trunc('milliseconds', now()))
	WHERE "id" IN (SELECT unnest("trip_ids") FROM "trip_announcements");--> statement-breakpoint
DROP TABLE "trip_announcements";--> statement-breakpoint
CREATE OR REPLACE FUNCTION "bus_console_set_change_id"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.change_id := pg_current_xact_id();
	RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "trips" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "bookings" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "offers" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "reviews" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();
