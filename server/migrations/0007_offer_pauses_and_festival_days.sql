DROP INDEX "offer_switches_trip_id_index";--> statement-breakpoint
ALTER TABLE "offer_switches" ALTER COLUMN "trip_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "next_best_discount" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "offer_switches" ADD COLUMN "action" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "skip_festival_days" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "offer_switches_trip_id_offer_id_index" ON "offer_switches" USING btree ("trip_id","offer_id");--> statement-breakpoint
CREATE INDEX "offer_switches_is_on_at_index" ON "offer_switches" USING btree ("is_on","at");--> statement-breakpoint
-- Results must know that a paused offer once ran. Its last edit is the nearest record of when it stopped.
INSERT INTO "offer_switches" ("id", "operator_id", "offer_id", "is_on", "cause", "action", "seats", "seats_sold", "at")
SELECT gen_random_uuid(), "operator_id", "id", false, 'by_hand', 'paused', 0, 0, "edited_at" FROM "offers"
WHERE "setting" = 'paused' AND "edited_at" > "created_at";
