DROP INDEX "timesheets_by_status";--> statement-breakpoint
DROP INDEX "timesheets_by_reach";--> statement-breakpoint
DROP INDEX "timesheets_by_talent";--> statement-breakpoint
CREATE INDEX "timesheets_unsettled" ON "timesheets" USING btree ("agency_id","status","created_at","id") WHERE "timesheets"."status" <> 'settled';--> statement-breakpoint
CREATE INDEX "timesheets_by_talent" ON "timesheets" USING btree ("talent_id","created_at","id","xid","reach_to");