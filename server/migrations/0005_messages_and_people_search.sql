-- A trusted extension, so the database's owner may add it.
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
CREATE FUNCTION searchable(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(lower(unaccent('unaccent', $1)), '''', '');
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"shift_id" uuid,
	"event_id" uuid,
	"body" text NOT NULL,
	CONSTRAINT "messages_shift_or_event" CHECK (num_nonnulls("messages"."shift_id", "messages"."event_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "mailed_notifications" (
	"notification_id" uuid PRIMARY KEY NOT NULL,
	"mailed_with" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "search_text" text GENERATED ALWAYS AS (searchable(first_name || ' ' || last_name || ' ' || email || ' ' || coalesce(payroll_ref, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_notifications" ADD CONSTRAINT "mailed_notifications_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_by_agency" ON "messages" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_change" ON "messages" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "messages_by_shift" ON "messages" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "messages_by_event" ON "messages" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "notifications_by_reading" ON "notifications" USING btree ("agency_id","xid") WHERE "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_by_message" ON "notifications" USING btree ("record_id") WHERE "notifications"."kind" in ('message');--> statement-breakpoint
CREATE UNIQUE INDEX "talent_one_payroll_ref" ON "talent" USING btree ("agency_id",lower("payroll_ref")) WHERE "talent"."status" <> 'erased';
--> statement-breakpoint
CREATE TRIGGER stamp BEFORE UPDATE ON messages FOR EACH ROW EXECUTE FUNCTION stamp();
