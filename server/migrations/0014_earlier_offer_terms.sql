CREATE TABLE "earlier_offer_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"terms" jsonb NOT NULL,
	"until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "earlier_offer_terms" ADD CONSTRAINT "earlier_offer_terms_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "earlier_offer_terms_offer_id_index" ON "earlier_offer_terms" USING btree ("offer_id");