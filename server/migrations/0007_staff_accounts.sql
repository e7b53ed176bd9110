CREATE TABLE "closed_sessions" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"talent_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"event_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'invited' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"password_hash" text,
	CONSTRAINT "staff_one_email" UNIQUE("email","agency_id"),
	CONSTRAINT "staff_role" CHECK ("staff"."role" in ('owner', 'booker', 'payroll', 'supervisor')),
	CONSTRAINT "staff_status" CHECK ("staff"."status" in ('invited', 'active', 'deactivated'))
);
--> statement-breakpoint
CREATE TABLE "staff_authenticators" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	"last_step" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"staff_id" uuid NOT NULL,
	"authenticator_secret" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "password_codes" ALTER COLUMN "talent_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "password_codes" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "password_codes" ADD COLUMN "used" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "agencies" ADD COLUMN "require_authenticator" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "sso_grants" ADD COLUMN "mismatch" text;--> statement-breakpoint
ALTER TABLE "sso_providers" ADD COLUMN "trust_emails" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "language_chosen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "talent" ADD COLUMN "rehire_id" uuid;--> statement-breakpoint
ALTER TABLE "closed_sessions" ADD CONSTRAINT "closed_sessions_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_authenticators" ADD CONSTRAINT "staff_authenticators_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staff_by_agency" ON "staff" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "staff_by_change" ON "staff" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "staff_by_status" ON "staff" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "staff_sessions_by_staff" ON "staff_sessions" USING btree ("staff_id");--> statement-breakpoint
ALTER TABLE "password_codes" ADD CONSTRAINT "password_codes_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_codes_by_staff" ON "password_codes" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "audit_by_staff" ON "audit_entries" USING btree ("agency_id","staff_id","created_at","id") WHERE "audit_entries"."staff_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_by_actor" ON "audit_entries" USING btree ("agency_id","actor","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_by_kind" ON "audit_entries" USING btree ("agency_id",split_part("action", '.', 1),"created_at","id");--> statement-breakpoint
ALTER TABLE "password_codes" ADD CONSTRAINT "password_codes_one_owner" CHECK (num_nonnulls("password_codes"."talent_id", "password_codes"."staff_id") = 1);--> statement-breakpoint
CREATE TRIGGER stamp BEFORE UPDATE ON staff FOR EACH ROW EXECUTE FUNCTION stamp();
--> statement-breakpoint
-- Any language but the default was chosen by somebody. A profile keeps its `updated_at`.
ALTER TABLE talent DISABLE TRIGGER stamp;
--> statement-breakpoint
UPDATE talent SET language_chosen = true WHERE language <> 'en';
--> statement-breakpoint
ALTER TABLE talent ENABLE TRIGGER stamp;
