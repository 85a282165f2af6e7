ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "asker" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "asked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "wrong_by_asker" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "wrong_by_others" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "sign_in_codes" SET "asked_at" = "expires_at" - interval '10 minutes', "wrong_by_others" = 5 - "tries_left";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ALTER COLUMN "id" DROP DEFAULT, ALTER COLUMN "asker" DROP DEFAULT, ALTER COLUMN "asked_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "tries_left", DROP COLUMN "requests", DROP COLUMN "counted_from";--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");
