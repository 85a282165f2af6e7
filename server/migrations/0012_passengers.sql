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
ALTER TABLE "bookings" ADD COLUMN "ticket_no" text;--> statement-breakpoint
-- The multiplier shares no factor with the count of numbers, so none comes up twice.
UPDATE "bookings" SET "ticket_no" = (10000000 + numbered.place * 48271733 % 90000000)::text
	FROM (SELECT "id", row_number() OVER (PARTITION BY "operator_id" ORDER BY "booked_at", "id") AS place FROM "bookings") numbered
	WHERE numbered."id" = "bookings"."id";--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "ticket_no" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "seat_numbers" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "payment" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "can_sell" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "boardings" ADD CONSTRAINT "boardings_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passengers" ADD CONSTRAINT "passengers_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passengers_operator_id_booked_at_booking_id_index" ON "passengers" USING btree ("operator_id","booked_at","booking_id");--> statement-breakpoint
CREATE INDEX "passengers_search_keys_index" ON "passengers" USING gin ("search_keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_operator_id_ticket_no_index" ON "bookings" USING btree ("operator_id","ticket_no");--> statement-breakpoint
CREATE INDEX "bookings_sold_by_member_id_booked_at_id_index" ON "bookings" USING btree ("sold_by_member_id","booked_at","id") WHERE sold_by_member_id is not null;