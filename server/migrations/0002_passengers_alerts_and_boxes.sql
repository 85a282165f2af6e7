CREATE TABLE "offer_refreshes" (
	"operator_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"terms" jsonb NOT NULL,
	"cursor" text
);
--> statement-breakpoint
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
);
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "resets" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "origin" text;
--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "destination" text;
--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "nickname" text;
--> statement-breakpoint
ALTER TABLE "route_plans" ADD COLUMN "route_key" text;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "bus_name" text;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "reg_no" text;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "bus_type" text;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "ac" boolean;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "switches" jsonb DEFAULT '{}'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "paused_offer_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "trip_log" ADD CONSTRAINT "trip_log_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "trip_log" ADD CONSTRAINT "trip_log_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "trip_log_trip_id_id_index" ON "trip_log" USING btree ("trip_id","id");
--> statement-breakpoint
CREATE INDEX "trip_log_relieved_bus_id_index" ON "trip_log" USING btree ("relieved_bus_id") WHERE relieved_bus_id is not null;
--> statement-breakpoint
CREATE INDEX "route_plans_operator_id_index" ON "route_plans" USING btree ("operator_id");
--> statement-breakpoint
UPDATE "route_plans" SET "origin" = r."origin", "destination" = r."destination", "nickname" = r."nickname", "route_key" = r."route_key"
	FROM "routes" r WHERE r."id" = "route_plans"."route_id";
--> statement-breakpoint
UPDATE "trips" SET "bus_name" = b."name", "reg_no" = b."reg_no", "bus_type" = b."type", "ac" = b."ac"
	FROM "buses" b WHERE b."id" = "trips"."bus_id";
--> statement-breakpoint
ALTER TABLE "route_plans" ALTER COLUMN "origin" SET NOT NULL, ALTER COLUMN "destination" SET NOT NULL, ALTER COLUMN "nickname" SET NOT NULL, ALTER COLUMN "route_key" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "bus_name" SET NOT NULL, ALTER COLUMN "reg_no" SET NOT NULL, ALTER COLUMN "bus_type" SET NOT NULL, ALTER COLUMN "ac" SET NOT NULL;
--> statement-breakpoint
UPDATE "trips" SET "switches" = CASE WHEN "state" IN ('scheduled', 'in_progress') THEN o."switches" ELSE '{}' END, "paused_offer_ids" = o."paused_offer_ids"
	FROM "trip_offers" o WHERE o."trip_id" = "trips"."id" AND (o."switches" <> '{}' OR o."paused_offer_ids" <> '[]');
--> statement-breakpoint
DROP TABLE "trip_offers";
--> statement-breakpoint
UPDATE "trips" SET "change_id" = pg_current_xact_id(), "updated_at" = greatest("updated_at", date_trunc('milliseconds', now()))
	WHERE "id" IN (SELECT unnest("trip_ids") FROM "trip_announcements");
--> statement-breakpoint
DROP TABLE "trip_announcements";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "asker" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "asked_at" timestamp with time zone;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "wrong_by_asker" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "wrong_by_others" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
UPDATE "sign_in_codes" SET "asked_at" = "expires_at" - interval '10 minutes', "wrong_by_others" = 5 - "tries_left";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ALTER COLUMN "id" DROP DEFAULT, ALTER COLUMN "asker" DROP DEFAULT, ALTER COLUMN "asked_at" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "tries_left", DROP COLUMN "requests", DROP COLUMN "counted_from";
--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");
--> statement-breakpoint
CREATE TABLE "city_fares" (
	"set_id" uuid NOT NULL,
	"ride_key" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"from_city" text NOT NULL,
	"to_city" text NOT NULL,
	"stated_against" bigint NOT NULL,
	"fare" bigint NOT NULL,
	CONSTRAINT "city_fares_set_id_ride_key_pk" PRIMARY KEY("set_id","ride_key")
);
--> statement-breakpoint
ALTER TABLE "fare_events" ADD COLUMN "moves" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "route_fares" ADD COLUMN "demand_steps" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "demand_steps" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "is_festival" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "city_fares" ADD CONSTRAINT "city_fares_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "city_fares_route_id_index" ON "city_fares" USING btree ("route_id");
--> statement-breakpoint
UPDATE "kept_fares" SET "tariff" = "tariff" || '{"demandSteps": []}' WHERE "tariff" IS NOT NULL;
--> statement-breakpoint
-- A festival day is one that its dated rule makes dearer than the standard fare or its weekday's rule, and cheaper than neither.
WITH "priced" AS (
	SELECT "fare_rules".*, "routes"."fare" AS "standard", round(CASE "adjustment"
		WHEN 'add_percent' THEN "routes"."fare" * (1 + "hundredths" / 10000.0)
		WHEN 'less_percent' THEN "routes"."fare" * (1 - "hundredths" / 10000.0)
		WHEN 'add_rupees' THEN "routes"."fare" + "hundredths"
		WHEN 'less_rupees' THEN "routes"."fare" - "hundredths"
		ELSE "hundredths" END) AS "fare"
	FROM "fare_rules" JOIN "routes" ON "routes"."id" = "fare_rules"."route_id"
), "dated" AS (
	SELECT DISTINCT ON ("route_id", "day") "route_id", "first_day" + "nth" AS "day", "standard", "fare"
	FROM "priced", generate_series(0, "last_day" - "first_day") AS "nth"
	ORDER BY "route_id", "day", "last_day" - "first_day", "id" DESC
), "festivals" AS (
	SELECT "dated"."route_id", "day" FROM "dated"
	LEFT JOIN "priced" AS "weekly" ON "weekly"."route_id" = "dated"."route_id" AND "weekly"."first_day" IS NULL
		AND extract(dow FROM "day")::int = ANY("weekly"."weekdays")
	WHERE "dated"."fare" >= greatest("dated"."standard", "weekly"."fare") AND "dated"."fare" > least("dated"."standard", "weekly"."fare")
)
UPDATE "trips" SET "is_festival" = true FROM "festivals"
WHERE "trips"."route_id" = "festivals"."route_id" AND "trips"."travel_date" = "festivals"."day";
--> statement-breakpoint
-- code step: stop_cities
--> statement-breakpoint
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
DROP INDEX "bookings_operator_id_external_ref_index";
--> statement-breakpoint
DROP INDEX "reviews_operator_id_external_ref_index";
--> statement-breakpoint
ALTER TABLE "banner_events" DROP CONSTRAINT "banner_events_operator_id_event_id_pk";
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "marketplace" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "marketplace_name" text;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "sold_by_member_id" uuid;
--> statement-breakpoint
ALTER TABLE "banner_events" ADD COLUMN "marketplace" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD COLUMN "headline" text;
--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD COLUMN "origin" text;
--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD COLUMN "destination" text;
--> statement-breakpoint
ALTER TABLE "channel_keys" ADD COLUMN "made_by_member_id" uuid;
--> statement-breakpoint
ALTER TABLE "channel_keys" ADD COLUMN "last_used_at" timestamp with time zone;
--> statement-breakpoint
ALTER TABLE "channel_keys" ADD COLUMN "reaches_unowned_rows" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "closed_at" timestamp with time zone;
--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "marketplace" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "end_received_at" timestamp with time zone;
--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_operator_id_external_ref_marketplace_index" ON "bookings" USING btree ("operator_id","external_ref","marketplace") WHERE external_ref is not null;
--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_operator_id_external_ref_marketplace_index" ON "reviews" USING btree ("operator_id","external_ref","marketplace");
--> statement-breakpoint
ALTER TABLE "banner_events" ADD CONSTRAINT "banner_events_once" PRIMARY KEY("operator_id","event_id","marketplace");
--> statement-breakpoint
UPDATE "campaign_txns" SET "headline" = c."headline", "origin" = c."origin", "destination" = c."destination"
FROM "campaigns" c WHERE c."id" = "campaign_id";
--> statement-breakpoint
ALTER TABLE "campaign_txns" ALTER COLUMN "headline" SET NOT NULL, ALTER COLUMN "origin" SET NOT NULL, ALTER COLUMN "destination" SET NOT NULL;
--> statement-breakpoint
UPDATE "channel_keys" SET "reaches_unowned_rows" = true;
--> statement-breakpoint
-- The clock's readings so far: up to a person's last edit of a trip, and then the latest that a job acted on.
INSERT INTO "clock_runs"
SELECT min("created_at"), greatest(max("created_at"), (SELECT max("edited_at") FROM "trips")) FROM "operators" HAVING count(*) > 0;
--> statement-breakpoint
INSERT INTO "clock_runs"
SELECT "at", "at" FROM (
	SELECT greatest((SELECT min("next_run_at") FROM "job_runs"), (SELECT max("created_at") FROM "invoices"), (SELECT max("ended_at") FROM "trips")) AS "at"
) latest WHERE "at" > (SELECT max("last_reading") FROM "clock_runs");
--> statement-breakpoint
DROP INDEX "offer_switches_trip_id_index";
--> statement-breakpoint
ALTER TABLE "offer_switches" ALTER COLUMN "trip_id" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "next_best_discount" bigint DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "offer_switches" ADD COLUMN "action" text;
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "skip_festival_days" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE INDEX "offer_switches_trip_id_offer_id_index" ON "offer_switches" USING btree ("trip_id","offer_id");
--> statement-breakpoint
CREATE INDEX "offer_switches_is_on_at_index" ON "offer_switches" USING btree ("is_on","at");
--> statement-breakpoint
-- Results must know that a paused offer once ran. Its last edit is the nearest record of when it stopped.
INSERT INTO "offer_switches" ("id", "operator_id", "offer_id", "is_on", "cause", "action", "seats", "seats_sold", "at")
SELECT gen_random_uuid(), "operator_id", "id", false, 'by_hand', 'paused', 0, 0, "edited_at" FROM "offers"
WHERE "setting" = 'paused' AND "edited_at" > "created_at";
--> statement-breakpoint
CREATE TABLE "notice_emails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"try_at" timestamp with time zone NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notice_readers" ADD COLUMN "wants_emails" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "awaits_emails" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "notice_emails" ADD CONSTRAINT "notice_emails_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "notices_awaiting_emails" ON "notices" USING btree ("id") WHERE awaits_emails;
--> statement-breakpoint
CREATE TABLE "learned_roads" (
	"plan_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"learned" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_alerts" (
	"trip_id" uuid NOT NULL,
	"problem" text NOT NULL,
	"key" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"since" timestamp with time zone NOT NULL,
	"until" timestamp with time zone,
	"lat" double precision,
	"lng" double precision,
	"text" text NOT NULL,
	"is_raised" boolean NOT NULL,
	CONSTRAINT "trip_alerts_trip_id_problem_key_pk" PRIMARY KEY("trip_id","problem","key")
);
--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "speed_limit_kmh" integer DEFAULT 90 NOT NULL;
--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "long_halt_min" integer DEFAULT 30 NOT NULL;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "episodes" json;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "has_log" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "departure_delay_min" integer;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "arrival_delay_min" integer;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "top_speed_kmh" integer;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "halts" integer;
--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "halt_min" integer;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "started_by_office" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "learned_roads" ADD CONSTRAINT "learned_roads_plan_id_route_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."route_plans"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "trip_alerts" ADD CONSTRAINT "trip_alerts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "trip_alerts_open" ON "trip_alerts" USING btree ("trip_id","problem") WHERE trip_alerts.until is null;
--> statement-breakpoint
CREATE INDEX "tracks_without_log" ON "tracks" USING btree ("depart_at") WHERE not tracks.has_log;
--> statement-breakpoint
INSERT INTO "trip_alerts" ("trip_id", "problem", "key", "operator_id", "since", "until", "text", "is_raised")
SELECT alert."trip_id", alert."problem", 'open', alert."operator_id", began."at",
	CASE WHEN alert."problem" = 'off_route' THEN began."at" END,
	CASE alert."problem"
		WHEN 'not_started' THEN 'had not started 15 min after its time.'
		WHEN 'signal_lost' THEN 'lost its signal.'
		WHEN 'off_route' THEN 'left its route.'
		WHEN 'late' THEN 'was over 15 min late.'
		ELSE 'was too late for its next trip.' END,
	true
FROM "open_alerts" alert
JOIN "trips" ON "trips"."id" = alert."trip_id"
LEFT JOIN "tracks" ON "tracks"."trip_id" = alert."trip_id"
CROSS JOIN LATERAL (
	SELECT coalesce(to_timestamp(("tracks"."state" -> 'progress' -> 'seen' ->> 'at')::float8 / 1000), "trips"."depart_at") AS "at"
) began;
--> statement-breakpoint
DROP TABLE "open_alerts" CASCADE;
--> statement-breakpoint
CREATE TABLE "record_edits" (
	"record_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "record_edits_record_id_member_id_pk" PRIMARY KEY("record_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "boardings" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"boarded" boolean NOT NULL,
	"ticked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passengers" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"booked_at" timestamp with time zone NOT NULL,
	"name" text,
	"phone" text,
	"search_keys" text[] NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "ticket_no" text;
--> statement-breakpoint
-- The multiplier shares no factor with the count of numbers, so none comes up twice.
UPDATE "bookings" SET "ticket_no" = (10000000 + numbered.place * 48271733 % 90000000)::text
	FROM (SELECT "id", row_number() OVER (PARTITION BY "operator_id" ORDER BY "booked_at", "id") AS place FROM "bookings") numbered
	WHERE numbered."id" = "bookings"."id";
--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "ticket_no" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "seat_numbers" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "payment" text;
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "can_sell" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "boardings" ADD CONSTRAINT "boardings_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "passengers" ADD CONSTRAINT "passengers_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "passengers_operator_id_booked_at_booking_id_index" ON "passengers" USING btree ("operator_id","booked_at","booking_id");
--> statement-breakpoint
CREATE INDEX "passengers_search_keys_index" ON "passengers" USING gin ("search_keys") WITH (fastupdate=off);
--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_operator_id_ticket_no_index" ON "bookings" USING btree ("operator_id","ticket_no");
--> statement-breakpoint
CREATE INDEX "bookings_sold_by_member_id_booked_at_id_index" ON "bookings" USING btree ("sold_by_member_id","booked_at","id") WHERE sold_by_member_id is not null;
--> statement-breakpoint
CREATE TABLE "tracking_links" (
	"token" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stop_id" uuid
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "tracking_token" uuid DEFAULT gen_random_uuid() NOT NULL;
--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "phone" text;
--> statement-breakpoint
ALTER TABLE "tracking_links" ADD CONSTRAINT "tracking_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "tracking_links_trip_id_index" ON "tracking_links" USING btree ("trip_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_tracking_token_index" ON "bookings" USING btree ("tracking_token");
--> statement-breakpoint
CREATE TABLE "earlier_offer_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"terms" jsonb NOT NULL,
	"until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "earlier_offer_terms" ADD CONSTRAINT "earlier_offer_terms_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "earlier_offer_terms_offer_id_index" ON "earlier_offer_terms" USING btree ("offer_id");
--> statement-breakpoint
CREATE TABLE "tracker_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"ends_with" text DEFAULT '' NOT NULL,
	"revoked_at" timestamp with time zone,
	"made_by_member_id" uuid,
	"last_used_at" timestamp with time zone,
	CONSTRAINT "tracker_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "heard_trackers" (
	"operator_id" uuid NOT NULL,
	"tracker_id" text NOT NULL,
	"heard_at" timestamp with time zone NOT NULL,
	CONSTRAINT "heard_trackers_operator_id_tracker_id_pk" PRIMARY KEY("operator_id","tracker_id")
);
--> statement-breakpoint
ALTER TABLE "members" ALTER COLUMN "email" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "buses" ADD COLUMN "tracker_id" text;
--> statement-breakpoint
ALTER TABLE "buses" ADD COLUMN "in_workshop" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "phone" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "join_code_hash" text;
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "join_code_expires_at" timestamp with time zone;
--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "from_box" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "ends_only_by_hand" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE INDEX "tracker_keys_operator_id_created_at_id_index" ON "tracker_keys" USING btree ("operator_id","created_at","id");
--> statement-breakpoint
CREATE UNIQUE INDEX "heard_trackers_by_id" ON "heard_trackers" USING btree ("operator_id",lower("tracker_id"));
--> statement-breakpoint
CREATE UNIQUE INDEX "buses_by_tracker" ON "buses" USING btree ("operator_id",lower("tracker_id"));
--> statement-breakpoint
CREATE UNIQUE INDEX "members_join_code_hash_index" ON "members" USING btree ("join_code_hash");
--> statement-breakpoint
CREATE OR REPLACE FUNCTION "bus_console_set_change_id"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.change_id := pg_current_xact_id();
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "trips" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();
--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "bookings" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();
--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "offers" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();
--> statement-breakpoint
CREATE TRIGGER "set_change_id" BEFORE UPDATE ON "reviews" FOR EACH ROW EXECUTE FUNCTION "bus_console_set_change_id"();
--> statement-breakpoint
CREATE INDEX "bookings_by_marketplace" ON "bookings" USING btree ("operator_id","marketplace","booked_at","id") WHERE marketplace <> '';
