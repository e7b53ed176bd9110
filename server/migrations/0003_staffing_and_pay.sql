CREATE TABLE "adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"date" date NOT NULL,
	"description" text NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"shift_id" uuid,
	"payment_id" uuid
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"client" text,
	"reference" text
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	CONSTRAINT "offers_once" UNIQUE("shift_id","talent_id"),
	CONSTRAINT "offers_status" CHECK ("offers"."status" in ('open', 'accepted', 'declined', 'withdrawn'))
);
--> statement-breakpoint
CREATE TABLE "pay_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"paid_from" text NOT NULL,
	"minimum_hours" numeric(15, 2),
	"premiums" jsonb NOT NULL,
	"overtime" jsonb,
	"cancellation" jsonb,
	"holiday_pay_percent" numeric(15, 2),
	"mileage" jsonb,
	CONSTRAINT "pay_rules_one_a_day" UNIQUE("agency_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "qualification_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"qualification_id" uuid NOT NULL,
	"expires_on" date
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"required_of_everyone" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timesheets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"work_date" date NOT NULL,
	"status" text NOT NULL,
	"hold_reason" text,
	"start_at" timestamp (3) with time zone,
	"end_at" timestamp (3) with time zone,
	"break_min" integer DEFAULT 0 NOT NULL,
	"hours" numeric(15, 2),
	"decided_by" text,
	"note" text,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"total" numeric(15, 2) DEFAULT '0' NOT NULL,
	"owed" numeric(15, 2) DEFAULT '0' NOT NULL,
	CONSTRAINT "timesheets_once" UNIQUE("shift_id","talent_id"),
	CONSTRAINT "timesheets_status" CHECK ("timesheets"."status" in ('working', 'held', 'ready', 'settled'))
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"check_in_radius_m" integer
);
--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "email" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "country" text;--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "rest_hours" integer DEFAULT 11 NOT NULL;--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "max_day_hours" integer DEFAULT 16 NOT NULL;--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "pay_record_years" integer DEFAULT 6 NOT NULL;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "agreed_terms" jsonb;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "cancelled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "cancelled_by" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "qualification_id" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "file_name" text;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "distance" numeric(15, 2);--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "similar_to_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "sha256" text;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD COLUMN "element" text;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD COLUMN "rate" text;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "terms_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "break_min" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "event_id" uuid;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "event_name" text;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "venue_id" uuid;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "check_in_radius_m" integer;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "qualification_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "minimum_age" integer;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "auto_book" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "reference" text;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "cancel_reason" text;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "planned_end_time" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "payroll_ref" text;--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "weekly_hours_limit" numeric(15, 2);--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "roles" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "new_shift_alerts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "time_off" ADD COLUMN "take_back_requested_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_rules" ADD CONSTRAINT "pay_rules_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualification_checks" ADD CONSTRAINT "qualification_checks_qualification_id_qualifications_id_fk" FOREIGN KEY ("qualification_id") REFERENCES "public"."qualifications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualification_checks" ADD CONSTRAINT "qualification_checks_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "adjustments_by_talent" ON "adjustments" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "adjustments_by_agency" ON "adjustments" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "adjustments_by_change" ON "adjustments" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "adjustments_by_shift" ON "adjustments" USING btree ("shift_id","talent_id");--> statement-breakpoint
CREATE INDEX "adjustments_by_payment" ON "adjustments" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "events_by_agency" ON "events" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "events_by_change" ON "events" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "offers_by_talent" ON "offers" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "offers_by_agency" ON "offers" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_by_change" ON "offers" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "offers_by_status" ON "offers" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "pay_rules_by_agency" ON "pay_rules" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pay_rules_by_change" ON "pay_rules" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "qualification_checks_by_talent" ON "qualification_checks" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "qualification_checks_by_agency" ON "qualification_checks" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "qualification_checks_by_change" ON "qualification_checks" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "qualifications_by_agency" ON "qualifications" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "qualifications_by_change" ON "qualifications" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE UNIQUE INDEX "qualifications_one_name" ON "qualifications" USING btree ("agency_id",lower("name"));--> statement-breakpoint
CREATE INDEX "timesheets_by_talent" ON "timesheets" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "timesheets_by_agency" ON "timesheets" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "timesheets_by_change" ON "timesheets" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "timesheets_by_status" ON "timesheets" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "timesheets_by_day" ON "timesheets" USING btree ("agency_id","work_date");--> statement-breakpoint
CREATE INDEX "timesheets_by_talent_day" ON "timesheets" USING btree ("talent_id","work_date");--> statement-breakpoint
CREATE INDEX "venues_by_agency" ON "venues" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "venues_by_change" ON "venues" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE UNIQUE INDEX "venues_one_name" ON "venues" USING btree ("agency_id",lower("name"));--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_qualification_id_qualifications_id_fk" FOREIGN KEY ("qualification_id") REFERENCES "public"."qualifications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shifts_by_event" ON "shifts" USING btree ("event_id","call_time");--> statement-breakpoint
DO $$
DECLARE
  owned text[] := ARRAY['offers', 'qualification_checks', 'timesheets', 'adjustments'];
  name text;
BEGIN
  FOREACH name IN ARRAY owned || ARRAY['venues', 'events', 'qualifications', 'pay_rules'] LOOP
    EXECUTE format('CREATE TRIGGER stamp BEFORE UPDATE ON %I FOR EACH ROW EXECUTE FUNCTION stamp()', name);
  END LOOP;
  FOREACH name IN ARRAY owned LOOP
    EXECUTE format('CREATE TRIGGER record_deletion AFTER DELETE ON %I FOR EACH ROW EXECUTE FUNCTION record_deletion()', name);
  END LOOP;
END $$;
--> statement-breakpoint
-- A notification's copy of a shift's terms gains the role and the break. It keeps its `updated_at`.
ALTER TABLE notifications DISABLE TRIGGER stamp;
--> statement-breakpoint
UPDATE notifications SET details = details || (
  SELECT jsonb_object_agg(key, value || jsonb_build_object('role', shifts.role, 'breakMin', 0))
  FROM jsonb_each(details) WHERE key IN ('shift', 'before')
)
FROM shifts WHERE shifts.id = notifications.shift_id AND details ? 'shift';
--> statement-breakpoint
ALTER TABLE notifications ENABLE TRIGGER stamp;
