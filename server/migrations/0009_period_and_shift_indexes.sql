DROP INDEX "payments_by_period";--> statement-breakpoint
CREATE INDEX "expenses_by_shift" ON "expenses" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "payments_by_period" ON "payments" USING btree ("agency_id","created_at","id","period_end");