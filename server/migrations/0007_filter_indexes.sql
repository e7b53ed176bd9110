DROP INDEX "notifications_by_agency";--> statement-breakpoint
DROP INDEX "applications_by_talent";--> statement-breakpoint
DROP INDEX "attendance_by_talent";--> statement-breakpoint
DROP INDEX "refused_attendance_by_talent";--> statement-breakpoint
DROP INDEX "availability_by_talent";--> statement-breakpoint
DROP INDEX "documents_by_talent";--> statement-breakpoint
DROP INDEX "expenses_by_talent";--> statement-breakpoint
DROP INDEX "form_responses_by_talent";--> statement-breakpoint
DROP INDEX "hours_queries_by_talent";--> statement-breakpoint
DROP INDEX "notifications_by_talent";--> statement-breakpoint
DROP INDEX "payments_by_talent";--> statement-breakpoint
DROP INDEX "time_off_by_talent";--> statement-breakpoint
CREATE INDEX "applications_by_status" ON "applications" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "attendance_by_flag" ON "attendance" USING btree ("agency_id","flagged","created_at","id");--> statement-breakpoint
CREATE INDEX "refused_attendance_by_change" ON "refused_attendance" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "audit_by_change" ON "audit_entries" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "availability_by_change" ON "availability" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "documents_by_change" ON "documents" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "documents_by_status" ON "documents" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_change" ON "expenses" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "expenses_by_status" ON "expenses" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "form_responses_by_change" ON "form_responses" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "hours_queries_by_change" ON "hours_queries" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "hours_queries_by_status" ON "hours_queries" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "tombstones_by_talent" ON "tombstones" USING btree ("talent_id","xid");--> statement-breakpoint
CREATE INDEX "payments_by_change" ON "payments" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "payments_by_status" ON "payments" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_period" ON "payments" USING btree ("agency_id","period_end");--> statement-breakpoint
CREATE INDEX "talent_by_change" ON "talent" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "talent_by_status" ON "talent" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "talent_by_deletion_request" ON "talent" USING btree ("agency_id",("deletion_requested_at" is not null),"created_at","id");--> statement-breakpoint
CREATE INDEX "time_off_by_change" ON "time_off" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "time_off_by_status" ON "time_off" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_talent" ON "applications" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "attendance_by_talent" ON "attendance" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "refused_attendance_by_talent" ON "refused_attendance" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "availability_by_talent" ON "availability" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "documents_by_talent" ON "documents" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "expenses_by_talent" ON "expenses" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "form_responses_by_talent" ON "form_responses" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "hours_queries_by_talent" ON "hours_queries" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "notifications_by_talent" ON "notifications" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "payments_by_talent" ON "payments" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "time_off_by_talent" ON "time_off" USING btree ("talent_id","created_at","id","xid");