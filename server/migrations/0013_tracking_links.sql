CREATE TABLE "tracking_links" (
	"token" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stop_id" uuid
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "tracking_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "tracking_links" ADD CONSTRAINT "tracking_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tracking_links_trip_id_index" ON "tracking_links" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_tracking_token_index" ON "bookings" USING btree ("tracking_token");