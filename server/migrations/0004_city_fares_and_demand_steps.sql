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
ALTER TABLE "fare_events" ADD COLUMN "moves" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "route_fares" ADD COLUMN "demand_steps" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "demand_steps" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "is_festival" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "city_fares" ADD CONSTRAINT "city_fares_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "city_fares_route_id_index" ON "city_fares" USING btree ("route_id");--> statement-breakpoint
UPDATE "kept_fares" SET "tariff" = "tariff" || '{"demandSteps": []}' WHERE "tariff" IS NOT NULL;--> statement-breakpoint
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
