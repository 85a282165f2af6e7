CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries_left" integer NOT NULL,
	"requests" integer NOT NULL,
	"counted_from" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"external_ref" text,
	"seats" integer NOT NULL,
	"segment" text NOT NULL,
	"channel" text NOT NULL,
	"status" text DEFAULT 'confirmed' NOT NULL,
	"from_stop_id" uuid NOT NULL,
	"from_stop_name" text NOT NULL,
	"to_stop_id" uuid NOT NULL,
	"to_stop_name" text NOT NULL,
	"fare_paid" bigint NOT NULL,
	"quoted_total" bigint NOT NULL,
	"offer_id" uuid,
	"discount" bigint DEFAULT 0 NOT NULL,
	"steps" jsonb NOT NULL,
	"booked_at" timestamp with time zone NOT NULL,
	"cancelled_at" timestamp with time zone,
	"change_id" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_sales" (
	"operator_id" uuid NOT NULL,
	"day" date NOT NULL,
	"seats" integer NOT NULL,
	"revenue" bigint NOT NULL,
	CONSTRAINT "daily_sales_operator_id_day_pk" PRIMARY KEY("operator_id","day")
);
--> statement-breakpoint
CREATE TABLE "buses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"reg_no" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"ac" boolean NOT NULL,
	"seats" integer NOT NULL,
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "banner_events" (
	"operator_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "banner_events_operator_id_event_id_pk" PRIMARY KEY("operator_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "campaign_txns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	"date" date NOT NULL,
	"impressions" integer NOT NULL,
	"clicks" integer NOT NULL,
	"amount" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"image_id" uuid NOT NULL,
	"headline" text NOT NULL,
	"origin" text NOT NULL,
	"origin_state" text,
	"destination" text NOT NULL,
	"destination_state" text,
	"route_key" text NOT NULL,
	"from_day" date NOT NULL,
	"to_day" date NOT NULL,
	"daily_budget" bigint NOT NULL,
	"status" text NOT NULL,
	"impressions" bigint DEFAULT 0 NOT NULL,
	"clicks" integer DEFAULT 0 NOT NULL,
	"spend" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "channel_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"ends_with" text DEFAULT '' NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "channel_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "bulk_fare_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"weekdays" integer[] NOT NULL,
	"adjustment" text NOT NULL,
	"hundredths" integer NOT NULL,
	"route_ids" uuid[] NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fare_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"trip_id" uuid,
	"member_id" uuid,
	"kind" text NOT NULL,
	"summary" text NOT NULL,
	"trip_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fare_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"weekdays" integer[] NOT NULL,
	"adjustment" text NOT NULL,
	"hundredths" integer NOT NULL,
	"route_id" uuid NOT NULL,
	"first_day" date,
	"last_day" date
);
--> statement-breakpoint
CREATE TABLE "kept_fares" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"pair_set_id" uuid,
	"tariff" jsonb
);
--> statement-breakpoint
CREATE TABLE "pair_fares" (
	"set_id" uuid NOT NULL,
	"from_stop_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"stated_against" bigint NOT NULL,
	"drops" jsonb NOT NULL,
	CONSTRAINT "pair_fares_set_id_from_stop_id_pk" PRIMARY KEY("set_id","from_stop_id")
);
--> statement-breakpoint
CREATE TABLE "route_fares" (
	"route_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"class_fares" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"pair_set_id" uuid,
	"pair_count" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "market_days" (
	"operator_id" uuid NOT NULL,
	"route_key" text NOT NULL,
	"day" date NOT NULL,
	"seats" integer NOT NULL,
	"seats_sold" integer NOT NULL,
	"revenue" bigint NOT NULL,
	"computed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "market_days_route_key_day_operator_id_pk" PRIMARY KEY("route_key","day","operator_id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"period" text NOT NULL,
	"serial" integer NOT NULL,
	"number" text NOT NULL,
	"billing_name" text NOT NULL,
	"tax_id" text,
	"campaign_spend" bigint NOT NULL,
	"marketplace_sales" bigint NOT NULL,
	"carried_sales" bigint NOT NULL,
	"commission_pct" double precision NOT NULL,
	"commission" bigint NOT NULL,
	"gst_pct" double precision NOT NULL,
	"gst" bigint NOT NULL,
	"total" bigint NOT NULL,
	"status" text NOT NULL,
	"paid_at" timestamp with time zone,
	"is_final" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invitation_expires_at" timestamp with time zone,
	"just_joined" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_readers" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"choices" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"read_up_to_id" uuid
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"message" text NOT NULL,
	"trip_id" uuid,
	"offer_id" uuid,
	"review_id" uuid,
	"campaign_id" uuid,
	"read_by_member_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offer_results" (
	"offer_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"seats" integer NOT NULL,
	"revenue" bigint NOT NULL,
	"discount" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offer_switches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"is_on" boolean NOT NULL,
	"cause" text NOT NULL,
	"seats" integer NOT NULL,
	"seats_sold" integer NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offer_versions" (
	"operator_id" uuid PRIMARY KEY NOT NULL,
	"version" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"discount" jsonb NOT NULL,
	"route_ids" uuid[] NOT NULL,
	"segment" text NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"weekdays" integer[] NOT NULL,
	"blackout_dates" text[] NOT NULL,
	"window_hours" integer,
	"start_occ_pct" integer,
	"stop_occ_pct" integer,
	"setting" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"announced_status" text,
	"change_id" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_offers" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"switches" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"paused_offer_ids" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"base_city" text NOT NULL,
	"tax_id" text,
	"deletion_requested_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"change_id" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"external_ref" text NOT NULL,
	"trip_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"comment" text NOT NULL,
	"reply" text,
	"flagged" boolean DEFAULT false NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "route_ratings" (
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"reviews" integer NOT NULL,
	"stars" integer NOT NULL,
	CONSTRAINT "route_ratings_operator_id_route_id_pk" PRIMARY KEY("operator_id","route_id")
);
--> statement-breakpoint
CREATE TABLE "route_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"distance_km" double precision NOT NULL,
	"duration_min" integer NOT NULL,
	"stops" jsonb NOT NULL,
	"road_line" jsonb
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"origin_state" text,
	"destination" text NOT NULL,
	"destination_state" text,
	"nickname" text DEFAULT '' NOT NULL,
	"usual_departure" text,
	"route_key" text NOT NULL,
	"plan_id" uuid NOT NULL,
	"fare" bigint NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_alerts" (
	"trip_id" uuid NOT NULL,
	"problem" text NOT NULL,
	"operator_id" uuid NOT NULL,
	CONSTRAINT "open_alerts_trip_id_problem_pk" PRIMARY KEY("trip_id","problem")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"trip_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed_kmh" double precision,
	"is_jump" boolean NOT NULL,
	"checkpoint" json,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "positions_trip_id_at_pk" PRIMARY KEY("trip_id","at")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"depart_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"started_by_hand" boolean NOT NULL,
	"discarded_up_to" timestamp with time zone,
	"version" integer NOT NULL,
	"state" json NOT NULL,
	"visits" json,
	"trail" text DEFAULT 'loose' NOT NULL,
	"packed" "bytea",
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"bus_id" uuid NOT NULL,
	"driver_member_id" uuid,
	"earlier_driver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"series_id" uuid,
	"depart_at" timestamp with time zone NOT NULL,
	"arrive_at" timestamp with time zone NOT NULL,
	"travel_date" date NOT NULL,
	"base_fare" bigint NOT NULL,
	"fare_set_by_hand" boolean DEFAULT false NOT NULL,
	"seats" integer NOT NULL,
	"seats_sold" integer DEFAULT 0 NOT NULL,
	"revenue" bigint DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"started_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"started_automatically" boolean DEFAULT false NOT NULL,
	"ended_automatically" boolean DEFAULT false NOT NULL,
	"untracked" boolean DEFAULT false NOT NULL,
	"change_id" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"operator_id" uuid,
	"request_hash" text NOT NULL,
	"reply" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"next_run_at" timestamp with time zone NOT NULL,
	"runs" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_txns" ADD CONSTRAINT "campaign_txns_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fare_events" ADD CONSTRAINT "fare_events_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fare_events" ADD CONSTRAINT "fare_events_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fare_rules" ADD CONSTRAINT "fare_rules_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_fares" ADD CONSTRAINT "kept_fares_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pair_fares" ADD CONSTRAINT "pair_fares_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_fares" ADD CONSTRAINT "route_fares_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_readers" ADD CONSTRAINT "notice_readers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_results" ADD CONSTRAINT "offer_results_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_switches" ADD CONSTRAINT "offer_switches_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_switches" ADD CONSTRAINT "offer_switches_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_offers" ADD CONSTRAINT "trip_offers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_plan_id_route_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."route_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_alerts" ADD CONSTRAINT "open_alerts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_plan_id_route_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."route_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_bus_id_buses_id_fk" FOREIGN KEY ("bus_id") REFERENCES "public"."buses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_member_id_members_id_fk" FOREIGN KEY ("driver_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_operator_id_booked_at_id_index" ON "bookings" USING btree ("operator_id","booked_at","id");--> statement-breakpoint
CREATE INDEX "bookings_trip_id_index" ON "bookings" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "bookings_operator_id_change_id_id_index" ON "bookings" USING btree ("operator_id","change_id","id");--> statement-breakpoint
CREATE INDEX "bookings_offer_id_booked_at_id_index" ON "bookings" USING btree ("offer_id","booked_at","id") WHERE offer_id is not null;--> statement-breakpoint
CREATE INDEX "bookings_cancelled" ON "bookings" USING btree ("operator_id","booked_at","id") WHERE status = 'cancelled';--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_operator_id_external_ref_index" ON "bookings" USING btree ("operator_id","external_ref") WHERE external_ref is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "buses_operator_id_reg_no_index" ON "buses" USING btree ("operator_id","reg_no");--> statement-breakpoint
CREATE INDEX "buses_operator_id_name_id_index" ON "buses" USING btree ("operator_id","name","id");--> statement-breakpoint
CREATE INDEX "banner_events_created_at_index" ON "banner_events" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "campaign_txns_campaign_id_date_index" ON "campaign_txns" USING btree ("campaign_id","date");--> statement-breakpoint
CREATE INDEX "campaign_txns_operator_id_date_id_index" ON "campaign_txns" USING btree ("operator_id","date","id");--> statement-breakpoint
CREATE INDEX "campaigns_operator_id_created_at_id_index" ON "campaigns" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "campaigns_operator_id_route_key_to_day_index" ON "campaigns" USING btree ("operator_id","route_key","to_day");--> statement-breakpoint
CREATE INDEX "channel_keys_operator_id_created_at_id_index" ON "channel_keys" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bulk_fare_changes_operator_id_last_day_index" ON "bulk_fare_changes" USING btree ("operator_id","last_day");--> statement-breakpoint
CREATE INDEX "bulk_fare_changes_operator_id_id_index" ON "bulk_fare_changes" USING btree ("operator_id","id");--> statement-breakpoint
CREATE INDEX "fare_events_operator_id_id_index" ON "fare_events" USING btree ("operator_id","id");--> statement-breakpoint
CREATE INDEX "fare_events_route_id_id_index" ON "fare_events" USING btree ("route_id","id");--> statement-breakpoint
CREATE INDEX "fare_rules_route_id_last_day_index" ON "fare_rules" USING btree ("route_id","last_day");--> statement-breakpoint
CREATE INDEX "kept_fares_pair_set_id_index" ON "kept_fares" USING btree ("pair_set_id");--> statement-breakpoint
CREATE INDEX "pair_fares_route_id_index" ON "pair_fares" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "market_days_operator_id_day_index" ON "market_days" USING btree ("operator_id","day");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_operator_id_period_index" ON "invoices" USING btree ("operator_id","period");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_period_serial_index" ON "invoices" USING btree ("period","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number_index" ON "invoices" USING btree ("number");--> statement-breakpoint
CREATE UNIQUE INDEX "members_operator_id_email_index" ON "members" USING btree ("operator_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_company" ON "members" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "members_email_index" ON "members" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_operator_id_key_index" ON "notices" USING btree ("operator_id","key");--> statement-breakpoint
CREATE INDEX "notices_operator_id_id_index" ON "notices" USING btree ("operator_id","id");--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "offer_switches_offer_id_at_id_index" ON "offer_switches" USING btree ("offer_id","at","id");--> statement-breakpoint
CREATE INDEX "offer_switches_trip_id_index" ON "offer_switches" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "offers_operator_id_created_at_id_index" ON "offers" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_operator_id_valid_to_index" ON "offers" USING btree ("operator_id","valid_to");--> statement-breakpoint
CREATE INDEX "offers_operator_id_change_id_id_index" ON "offers" USING btree ("operator_id","change_id","id");--> statement-breakpoint
CREATE INDEX "offers_unsettled" ON "offers" USING btree ("operator_id") WHERE offers.announced_status is distinct from 'expired';--> statement-breakpoint
CREATE INDEX "trip_offers_live" ON "trip_offers" USING btree ("operator_id") WHERE trip_offers.switches <> '{}'::jsonb;--> statement-breakpoint
CREATE INDEX "photos_operator_id_created_at_index" ON "photos" USING btree ("operator_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_operator_id_external_ref_index" ON "reviews" USING btree ("operator_id","external_ref");--> statement-breakpoint
CREATE INDEX "reviews_operator_id_change_id_id_index" ON "reviews" USING btree ("operator_id","change_id","id");--> statement-breakpoint
CREATE INDEX "reviews_operator_id_created_at_id_index" ON "reviews" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_operator_id_rating_created_at_id_index" ON "reviews" USING btree ("operator_id","rating","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_route_id_created_at_id_index" ON "reviews" USING btree ("route_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_trip_id_index" ON "reviews" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "reviews_unreplied" ON "reviews" USING btree ("operator_id","created_at","id") WHERE reviews.reply is null;--> statement-breakpoint
CREATE INDEX "reviews_unread" ON "reviews" USING btree ("operator_id") WHERE not reviews.read;--> statement-breakpoint
CREATE INDEX "route_plans_route_id_index" ON "route_plans" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "routes_operator_id_origin_destination_id_index" ON "routes" USING btree ("operator_id","origin","destination","id");--> statement-breakpoint
CREATE INDEX "tracks_operator_id_index" ON "tracks" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "tracks_route_id_depart_at_index" ON "tracks" USING btree ("route_id","depart_at");--> statement-breakpoint
CREATE INDEX "tracks_loose" ON "tracks" USING btree ("trip_id") WHERE tracks.trail = 'loose';--> statement-breakpoint
CREATE INDEX "tracks_packed" ON "tracks" USING btree ("depart_at") WHERE tracks.trail = 'packed';--> statement-breakpoint
CREATE INDEX "trips_operator_id_depart_at_id_index" ON "trips" USING btree ("operator_id","depart_at","id");--> statement-breakpoint
CREATE INDEX "trips_operator_id_change_id_id_index" ON "trips" USING btree ("operator_id","change_id","id");--> statement-breakpoint
CREATE INDEX "trips_operator_id_state_depart_at_id_index" ON "trips" USING btree ("operator_id","state","depart_at","id");--> statement-breakpoint
CREATE INDEX "trips_open_in_series" ON "trips" USING btree ("series_id") WHERE trips.state in ('scheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_by_driver" ON "trips" USING btree ("driver_member_id","depart_at") WHERE trips.state in ('scheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_route_id_depart_at_index" ON "trips" USING btree ("route_id","depart_at");--> statement-breakpoint
CREATE INDEX "trips_bus_id_depart_at_index" ON "trips" USING btree ("bus_id","depart_at");--> statement-breakpoint
CREATE INDEX "trips_driver_member_id_depart_at_index" ON "trips" USING btree ("driver_member_id","depart_at");--> statement-breakpoint
CREATE INDEX "trips_open" ON "trips" USING btree ("depart_at") WHERE trips.state in ('scheduled', 'in_progress');