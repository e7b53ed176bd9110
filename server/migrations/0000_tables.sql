CREATE TABLE "password_codes" (
	"hash" text PRIMARY KEY NOT NULL,
	"talent_id" uuid NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"talent_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_hash" text PRIMARY KEY NOT NULL,
	"refresh_hash" text NOT NULL,
	"parent_hash" text,
	"session_id" uuid NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "token_pairs_refresh" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "agencies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"currency" text NOT NULL,
	"timezone" text NOT NULL,
	"check_in_radius_m" integer DEFAULT 300 NOT NULL,
	"check_in_window_min" integer DEFAULT 60 NOT NULL,
	"release_notice_hours" integer DEFAULT 24 NOT NULL,
	CONSTRAINT "agencies_slug" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"hash" text PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"status" text DEFAULT 'applied' NOT NULL,
	"booked_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"release_requested_at" timestamp (3) with time zone,
	"release_reason" text,
	CONSTRAINT "applications_status" CHECK ("applications"."status" in ('applied', 'booked', 'declined', 'withdrawn', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"reviewer_note" text,
	"reviewed_at" timestamp (3) with time zone,
	"shift_id" uuid NOT NULL,
	"check_in_at" timestamp (3) with time zone NOT NULL,
	"check_in_lat" double precision,
	"check_in_lng" double precision,
	"check_in_accuracy_m" double precision,
	"check_in_distance_m" integer,
	"check_in_photo_key" text NOT NULL,
	"check_in_note" text DEFAULT '' NOT NULL,
	"check_in_received_at" timestamp (3) with time zone NOT NULL,
	"check_out_at" timestamp (3) with time zone,
	"check_out_lat" double precision,
	"check_out_lng" double precision,
	"check_out_accuracy_m" double precision,
	"check_out_distance_m" integer,
	"check_out_photo_key" text,
	"check_out_note" text DEFAULT '' NOT NULL,
	"check_out_received_at" timestamp (3) with time zone,
	"flag_reasons" text[] DEFAULT '{}' NOT NULL,
	"flagged" boolean GENERATED ALWAYS AS (cardinality(flag_reasons) > 0) STORED NOT NULL,
	"hours" numeric(15, 2),
	"reviewed_hours" numeric(15, 2),
	CONSTRAINT "attendance_once" UNIQUE("shift_id","talent_id"),
	CONSTRAINT "attendance_span" CHECK ("attendance"."check_out_at" > "attendance"."check_in_at"),
	CONSTRAINT "attendance_hours" CHECK (("attendance"."hours" is null) = ("attendance"."check_out_at" is null))
);
--> statement-breakpoint
CREATE TABLE "refused_attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"distance_m" integer,
	"photo_key" text,
	"note" text NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "refused_attendance_once" UNIQUE("shift_id","talent_id","kind","at")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor" text NOT NULL,
	"record_id" uuid NOT NULL,
	"shift_id" uuid,
	"talent_id" uuid,
	"changes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availability" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	CONSTRAINT "availability_weekday" CHECK ("availability"."weekday" between 0 and 6),
	CONSTRAINT "availability_span" CHECK ("availability"."end" > "availability"."start")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"talent_id" uuid PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	CONSTRAINT "calendar_feeds_secret" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"reviewer_note" text,
	"reviewed_at" timestamp (3) with time zone,
	"type" text NOT NULL,
	"label" text NOT NULL,
	"file_key" text NOT NULL,
	"mime_type" text NOT NULL,
	"expires_on" date,
	"status" text DEFAULT 'pending' NOT NULL,
	"replaces_id" uuid,
	CONSTRAINT "documents_status" CHECK ("documents"."status" in ('pending', 'approved', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"reviewer_note" text,
	"reviewed_at" timestamp (3) with time zone,
	"shift_id" uuid,
	"category" text NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"receipt_key" text NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	CONSTRAINT "expenses_amount" CHECK ("expenses"."amount" between 0.01 and 10000),
	CONSTRAINT "expenses_status" CHECK ("expenses"."status" in ('submitted', 'approved', 'rejected', 'paid'))
);
--> statement-breakpoint
CREATE TABLE "form_photos" (
	"response_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "form_photos_response_id_key_pk" PRIMARY KEY("response_id","key")
);
--> statement-breakpoint
CREATE TABLE "form_responses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"form_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"form_name" text NOT NULL,
	"fields" jsonb NOT NULL,
	"answers" jsonb NOT NULL,
	"submitted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "form_responses_once" UNIQUE("shift_id","talent_id","form_id")
);
--> statement-breakpoint
CREATE TABLE "form_versions" (
	"form_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"fields" jsonb NOT NULL,
	CONSTRAINT "form_versions_form_id_updated_at_pk" PRIMARY KEY("form_id","updated_at")
);
--> statement-breakpoint
CREATE TABLE "forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hours_queries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"reviewer_note" text,
	"reviewed_at" timestamp (3) with time zone,
	"shift_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"break_min" integer NOT NULL,
	"hours" numeric(15, 2) NOT NULL,
	"note" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	CONSTRAINT "hours_queries_span" CHECK ("hours_queries"."end_at" > "hours_queries"."start_at"),
	CONSTRAINT "hours_queries_status" CHECK ("hours_queries"."status" in ('open', 'approved', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"table_name" text NOT NULL,
	"record_id" uuid NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"size" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"released_at" timestamp (3) with time zone,
	CONSTRAINT "media_of_talent" UNIQUE("talent_id","key")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"shift_id" uuid,
	"record_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"details" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_lines" (
	"payment_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"shift_id" uuid,
	"expense_id" uuid,
	"description" text NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"hours" numeric(15, 2),
	"hours_then" numeric(15, 2),
	"correction" boolean DEFAULT false NOT NULL,
	CONSTRAINT "payment_lines_payment_id_position_pk" PRIMARY KEY("payment_id","position"),
	CONSTRAINT "payment_lines_claim_once" UNIQUE("expense_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"gross" numeric(15, 2) NOT NULL,
	"currency" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"pay_date" date,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "payments_period" CHECK ("payments"."period_end" >= "payments"."period_start"),
	CONSTRAINT "payments_status" CHECK ("payments"."status" in ('pending', 'paid'))
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"call_time" timestamp (3) with time zone NOT NULL,
	"end_time" timestamp (3) with time zone NOT NULL,
	"spots" integer NOT NULL,
	"filled" integer DEFAULT 0 NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"stored_status" text GENERATED ALWAYS AS (case when cancelled then 'cancelled' when filled >= spots then 'full' else 'open' end) STORED NOT NULL,
	"title" text NOT NULL,
	"role" text NOT NULL,
	"venue_name" text NOT NULL,
	"venue_address" text NOT NULL,
	"venue_lat" double precision NOT NULL,
	"venue_lng" double precision NOT NULL,
	"pay_rate" numeric(15, 2) NOT NULL,
	"pay_unit" text NOT NULL,
	"brief" text DEFAULT '' NOT NULL,
	"form_ids" uuid[] DEFAULT '{}' NOT NULL,
	"whatsapp_link" text,
	"contact_name" text,
	"contact_phone" text,
	CONSTRAINT "shifts_in_agency" UNIQUE("id","agency_id"),
	CONSTRAINT "shifts_span" CHECK ("shifts"."end_time" > "shifts"."call_time"),
	CONSTRAINT "shifts_length" CHECK ("shifts"."end_time" - "shifts"."call_time" <= interval '336 hours'),
	CONSTRAINT "shifts_filled" CHECK ("shifts"."filled" between 0 and "shifts"."spots"),
	CONSTRAINT "shifts_rate" CHECK ("shifts"."pay_rate" >= 0),
	CONSTRAINT "shifts_unit" CHECK ("shifts"."pay_unit" in ('hour', 'shift'))
);
--> statement-breakpoint
CREATE TABLE "sso_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"verifier" text NOT NULL,
	"nonce" text NOT NULL,
	"app_redirect_uri" text NOT NULL,
	"app_state" text NOT NULL,
	"app_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_grants" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"app_challenge" text NOT NULL,
	"talent_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_identities" (
	"talent_id" uuid PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	CONSTRAINT "sso_identities_once" UNIQUE("agency_id","issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sso_providers" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"issuer" text NOT NULL,
	"client_id" text NOT NULL,
	"client_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "talent" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"date_of_birth" date,
	"address_line" text DEFAULT '' NOT NULL,
	"postcode" text DEFAULT '' NOT NULL,
	"bank_last4" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"status" text DEFAULT 'invited' NOT NULL,
	"password_hash" text,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "talent_in_agency" UNIQUE("id","agency_id"),
	CONSTRAINT "talent_status" CHECK ("talent"."status" in ('invited', 'active', 'deactivated', 'erased'))
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"reviewer_note" text,
	"reviewed_at" timestamp (3) with time zone,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	CONSTRAINT "time_off_span" CHECK ("time_off"."end_date" >= "time_off"."start_date"),
	CONSTRAINT "time_off_status" CHECK ("time_off"."status" in ('requested', 'approved', 'rejected'))
);
--> statement-breakpoint
ALTER TABLE "password_codes" ADD CONSTRAINT "password_codes_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "check_in_media" FOREIGN KEY ("talent_id","check_in_photo_key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "check_out_media" FOREIGN KEY ("talent_id","check_out_photo_key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_attendance" ADD CONSTRAINT "refused_attendance_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_attendance" ADD CONSTRAINT "refused_attendance_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_attendance" ADD CONSTRAINT "refused_attendance_media" FOREIGN KEY ("talent_id","photo_key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_replaces_id_documents_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_media" FOREIGN KEY ("talent_id","file_key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_media" FOREIGN KEY ("talent_id","receipt_key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_photos" ADD CONSTRAINT "form_photos_response_id_form_responses_id_fk" FOREIGN KEY ("response_id") REFERENCES "public"."form_responses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_photos" ADD CONSTRAINT "form_photos_media" FOREIGN KEY ("talent_id","key") REFERENCES "public"."media"("talent_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_responses" ADD CONSTRAINT "form_responses_form_id_forms_id_fk" FOREIGN KEY ("form_id") REFERENCES "public"."forms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_responses" ADD CONSTRAINT "form_responses_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_responses" ADD CONSTRAINT "form_responses_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_versions" ADD CONSTRAINT "form_versions_form_id_forms_id_fk" FOREIGN KEY ("form_id") REFERENCES "public"."forms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forms" ADD CONSTRAINT "forms_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_queries" ADD CONSTRAINT "hours_queries_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_queries" ADD CONSTRAINT "hours_queries_shift" FOREIGN KEY ("shift_id","agency_id") REFERENCES "public"."shifts"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD CONSTRAINT "payment_lines_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD CONSTRAINT "payment_lines_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD CONSTRAINT "payment_lines_expense_id_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."expenses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_attempts" ADD CONSTRAINT "sso_attempts_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_grants" ADD CONSTRAINT "sso_grants_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_identities" ADD CONSTRAINT "sso_identities_talent_id_talent_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."talent"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_identities" ADD CONSTRAINT "sso_identities_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_providers" ADD CONSTRAINT "sso_providers_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "talent" ADD CONSTRAINT "talent_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_owner" FOREIGN KEY ("talent_id","agency_id") REFERENCES "public"."talent"("id","agency_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_codes_by_talent" ON "password_codes" USING btree ("talent_id");--> statement-breakpoint
CREATE INDEX "sessions_by_talent" ON "sessions" USING btree ("talent_id");--> statement-breakpoint
CREATE INDEX "token_pairs_by_session" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "applications_by_talent" ON "applications" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "applications_by_agency" ON "applications" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_change" ON "applications" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "applications_by_status" ON "applications" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_active" ON "applications" USING btree ("talent_id","shift_id") WHERE "applications"."status" in ('applied', 'booked');--> statement-breakpoint
CREATE INDEX "applications_by_shift" ON "applications" USING btree ("shift_id","talent_id");--> statement-breakpoint
CREATE INDEX "applications_shifts_of_talent" ON "applications" USING btree ("talent_id","shift_id");--> statement-breakpoint
CREATE INDEX "applications_booked" ON "applications" USING btree ("talent_id","shift_id") WHERE "applications"."status" in ('booked');--> statement-breakpoint
CREATE INDEX "applications_awaiting_release" ON "applications" USING btree ("agency_id","created_at","id") WHERE "applications"."status" = 'booked' and "applications"."release_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "attendance_by_talent" ON "attendance" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "attendance_by_agency" ON "attendance" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "attendance_by_change" ON "attendance" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "attendance_by_flag" ON "attendance" USING btree ("agency_id","flagged","created_at","id");--> statement-breakpoint
CREATE INDEX "refused_attendance_by_talent" ON "refused_attendance" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "refused_attendance_by_agency" ON "refused_attendance" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "refused_attendance_by_change" ON "refused_attendance" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "audit_by_agency" ON "audit_entries" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_by_change" ON "audit_entries" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "audit_by_record" ON "audit_entries" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "audit_by_shift" ON "audit_entries" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "audit_by_talent" ON "audit_entries" USING btree ("talent_id");--> statement-breakpoint
CREATE INDEX "availability_by_talent" ON "availability" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "availability_by_agency" ON "availability" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "availability_by_change" ON "availability" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "documents_by_talent" ON "documents" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "documents_by_agency" ON "documents" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_by_change" ON "documents" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "documents_by_status" ON "documents" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_talent" ON "expenses" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "expenses_by_agency" ON "expenses" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_change" ON "expenses" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "expenses_by_status" ON "expenses" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_shift" ON "expenses" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "form_photos_by_file" ON "form_photos" USING btree ("talent_id","key");--> statement-breakpoint
CREATE INDEX "form_responses_by_talent" ON "form_responses" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "form_responses_by_agency" ON "form_responses" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "form_responses_by_change" ON "form_responses" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "forms_by_agency" ON "forms" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hours_queries_by_talent" ON "hours_queries" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "hours_queries_by_agency" ON "hours_queries" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hours_queries_by_change" ON "hours_queries" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "hours_queries_by_status" ON "hours_queries" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "hours_queries_by_shift" ON "hours_queries" USING btree ("shift_id","talent_id");--> statement-breakpoint
CREATE UNIQUE INDEX "hours_queries_one_open" ON "hours_queries" USING btree ("talent_id","shift_id") WHERE "hours_queries"."status" in ('open');--> statement-breakpoint
CREATE INDEX "tombstones_by_record" ON "tombstones" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "tombstones_by_talent" ON "tombstones" USING btree ("talent_id","xid");--> statement-breakpoint
CREATE INDEX "tombstones_by_change" ON "tombstones" USING btree ("agency_id","table_name","xid");--> statement-breakpoint
CREATE INDEX "device_tokens_by_token" ON "device_tokens" USING hash ("token");--> statement-breakpoint
CREATE INDEX "notifications_by_talent" ON "notifications" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "payment_lines_by_shift" ON "payment_lines" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "payments_by_talent" ON "payments" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "payments_by_agency" ON "payments" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_change" ON "payments" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "payments_by_status" ON "payments" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_period" ON "payments" USING btree ("agency_id","created_at","id","period_end");--> statement-breakpoint
CREATE INDEX "shifts_by_call_time" ON "shifts" USING btree ("agency_id","call_time","id","end_time");--> statement-breakpoint
CREATE INDEX "shifts_by_status" ON "shifts" USING btree ("agency_id","stored_status","call_time","id","end_time");--> statement-breakpoint
CREATE INDEX "shifts_by_role" ON "shifts" USING btree ("agency_id",lower("role"),"call_time","id","end_time");--> statement-breakpoint
CREATE INDEX "shifts_by_change" ON "shifts" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE UNIQUE INDEX "talent_one_email" ON "talent" USING btree ("agency_id","email") WHERE "talent"."status" in ('invited', 'active');--> statement-breakpoint
CREATE INDEX "talent_by_email" ON "talent" USING btree ("email");--> statement-breakpoint
CREATE INDEX "talent_by_agency" ON "talent" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "talent_by_change" ON "talent" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "talent_by_status" ON "talent" USING btree ("agency_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "talent_by_deletion_request" ON "talent" USING btree ("agency_id",("deletion_requested_at" is not null),"created_at","id");--> statement-breakpoint
CREATE INDEX "time_off_by_talent" ON "time_off" USING btree ("talent_id","created_at","id","xid");--> statement-breakpoint
CREATE INDEX "time_off_by_agency" ON "time_off" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "time_off_by_change" ON "time_off" USING btree ("agency_id","xid");--> statement-breakpoint
CREATE INDEX "time_off_by_status" ON "time_off" USING btree ("agency_id","status","created_at","id");