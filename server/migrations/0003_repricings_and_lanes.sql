CREATE TABLE "repricings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"route_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE INDEX "repricings_operator_id_index" ON "repricings" USING btree ("operator_id");--> statement-breakpoint
ALTER TABLE "daily_sales" ADD COLUMN "lane" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "daily_sales" DROP CONSTRAINT "daily_sales_operator_id_day_pk";--> statement-breakpoint
ALTER TABLE "daily_sales" ADD CONSTRAINT "daily_sales_operator_id_day_lane_pk" PRIMARY KEY("operator_id","day","lane");--> statement-breakpoint
ALTER TABLE "offer_results" ADD COLUMN "lane" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "offer_results" DROP CONSTRAINT "offer_results_pkey";--> statement-breakpoint
ALTER TABLE "offer_results" ADD CONSTRAINT "offer_results_offer_id_lane_pk" PRIMARY KEY("offer_id","lane");
