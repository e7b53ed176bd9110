-- A trusted extension, so the database's owner may add it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE FUNCTION lowercased(text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array(SELECT lower(item) FROM unnest($1) item);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "search_text" text GENERATED ALWAYS AS (searchable(name || ' ' || coalesce(client, '') || ' ' || coalesce(reference, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "search_text" text GENERATED ALWAYS AS (searchable(title || ' ' || role || ' ' || venue_name || ' ' || coalesce(nullif(event_name, title), '') || ' ' || coalesce(reference, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "search_text" text GENERATED ALWAYS AS (searchable(name || ' ' || address)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "documents_by_expiry" ON "documents" USING btree ("agency_id","expires_on","id") WHERE "documents"."status" = 'approved' and "documents"."qualification_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_by_qualification" ON "documents" USING btree ("qualification_id","expires_on","id") WHERE "documents"."status" = 'approved' and "documents"."qualification_id" is not null;--> statement-breakpoint
CREATE INDEX "events_by_search" ON "events" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "qualification_checks_by_expiry" ON "qualification_checks" USING btree ("agency_id","expires_on","id");--> statement-breakpoint
CREATE INDEX "qualification_checks_by_qualification" ON "qualification_checks" USING btree ("qualification_id","expires_on","id");--> statement-breakpoint
CREATE INDEX "shifts_by_search" ON "shifts" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "talent_by_search" ON "talent" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "talent_by_role" ON "talent" USING gin (lowercased("roles"));--> statement-breakpoint
CREATE INDEX "venues_by_search" ON "venues" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);