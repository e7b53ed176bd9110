CREATE TABLE "erasure_marks" (
	"agency_id" uuid NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "erasure_marks_agency_id_hash_pk" PRIMARY KEY("agency_id","hash")
);
--> statement-breakpoint
ALTER TABLE "erasure_marks" ADD CONSTRAINT "erasure_marks_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;