ALTER TABLE "shifts" ADD COLUMN "stored_status" text GENERATED ALWAYS AS (case when cancelled then 'cancelled' when filled >= spots then 'full' else 'open' end) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "applications_booked" ON "applications" USING btree ("talent_id","shift_id") WHERE "applications"."status" in ('booked');--> statement-breakpoint
CREATE INDEX "applications_awaiting_release" ON "applications" USING btree ("agency_id","created_at","id") WHERE "applications"."status" = 'booked' and "applications"."release_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "applications_by_change" ON "applications" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "attendance_by_change" ON "attendance" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "shifts_by_status" ON "shifts" USING btree ("agency_id","stored_status","call_time","id","end_time");--> statement-breakpoint
CREATE INDEX "shifts_by_role" ON "shifts" USING btree ("agency_id",lower("role"),"call_time","id","end_time");--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_length" CHECK ("shifts"."end_time" - "shifts"."call_time" <= interval '336 hours');