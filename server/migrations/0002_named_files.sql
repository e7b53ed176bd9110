CREATE TABLE "form_photos" (
	"response_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "form_photos_response_id_key_pk" PRIMARY KEY("response_id","key")
);
--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "released_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "form_photos" ADD CONSTRAINT "form_photos_response_id_form_responses_id_fk" FOREIGN KEY ("response_id") REFERENCES "public"."form_responses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_photos" ADD CONSTRAINT "form_photos_media" FOREIGN KEY ("talent_id","key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "form_photos_by_file" ON "form_photos" USING btree ("talent_id","key");--> statement-breakpoint
CREATE INDEX "tombstones_by_record" ON "tombstones" USING btree ("record_id");