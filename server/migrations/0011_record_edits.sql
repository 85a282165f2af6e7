CREATE TABLE "record_edits" (
	"record_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "record_edits_record_id_member_id_pk" PRIMARY KEY("record_id","member_id")
);
