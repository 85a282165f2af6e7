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
ALTER TABLE "operators" ADD COLUMN "speed_limit_kmh" integer DEFAULT 90 NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "long_halt_min" integer DEFAULT 30 NOT NULL;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "episodes" json;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "has_log" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "departure_delay_min" integer;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "arrival_delay_min" integer;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "top_speed_kmh" integer;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "halts" integer;--> statement-breakpoint
ALTER TABLE "tracks" ADD COLUMN "halt_min" integer;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "started_by_office" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "learned_roads" ADD CONSTRAINT "learned_roads_plan_id_route_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."route_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_alerts" ADD CONSTRAINT "trip_alerts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "trip_alerts_open" ON "trip_alerts" USING btree ("trip_id","problem") WHERE trip_alerts.until is null;--> statement-breakpoint
CREATE INDEX "tracks_without_log" ON "tracks" USING btree ("depart_at") WHERE not tracks.has_log;--> statement-breakpoint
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
