CREATE TABLE "trip_announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"trip_ids" uuid[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "trips_operator_id_depart_at_id_index";--> statement-breakpoint
DROP INDEX "trips_route_id_depart_at_index";--> statement-breakpoint
DROP INDEX "trips_bus_id_depart_at_index";--> statement-breakpoint
DROP INDEX "trips_driver_member_id_depart_at_index";--> statement-breakpoint
CREATE INDEX "bookings_operator_id_updated_at_index" ON "bookings" USING btree ("operator_id","updated_at");--> statement-breakpoint
CREATE INDEX "reviews_operator_id_updated_at_index" ON "reviews" USING btree ("operator_id","updated_at");--> statement-breakpoint
CREATE INDEX "trips_by_operator" ON "trips" USING btree ("operator_id","depart_at","id","route_id","state","travel_date","plan_id","seats","seats_sold","revenue");--> statement-breakpoint
CREATE INDEX "trips_by_route" ON "trips" USING btree ("route_id","depart_at","state","travel_date","plan_id","seats","seats_sold","revenue");--> statement-breakpoint
CREATE INDEX "trips_by_bus" ON "trips" USING btree ("bus_id","depart_at","state","travel_date","plan_id","seats","seats_sold","revenue");--> statement-breakpoint
CREATE INDEX "trips_by_driver" ON "trips" USING btree ("driver_member_id","depart_at","state","travel_date","plan_id","seats","seats_sold","revenue");--> statement-breakpoint
CREATE INDEX "trips_operator_id_updated_at_index" ON "trips" USING btree ("operator_id","updated_at");--> statement-breakpoint
CREATE INDEX "trips_running" ON "trips" USING btree ("operator_id") WHERE trips.state = 'in_progress';