DROP INDEX "talent_by_name";--> statement-breakpoint
CREATE INDEX "talent_by_name" ON "talent" USING btree ("agency_id","search_text","id","status");