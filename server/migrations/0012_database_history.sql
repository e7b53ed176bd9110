CREATE TABLE "restore_confirmations" (
	"agency_id" uuid NOT NULL,
	"restore_id" uuid NOT NULL,
	CONSTRAINT "restore_confirmations_agency_id_restore_id_pk" PRIMARY KEY("agency_id","restore_id")
);
--> statement-breakpoint
CREATE TABLE "clean_run" (
	"started_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "database_history" (
	"secret" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"origin" text,
	"written_by" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"run" text DEFAULT left(gen_random_uuid()::text, 8) NOT NULL,
	"beat" bigint DEFAULT (extract(epoch from now()) * 1000)::bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ended_runs" (
	"run" text PRIMARY KEY NOT NULL,
	"beat" bigint NOT NULL,
	"wal" bigint,
	"next_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"noticed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"backup_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tombstones" ADD COLUMN "deleted_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "restore_confirmations" ADD CONSTRAINT "restore_confirmations_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restore_confirmations" ADD CONSTRAINT "restore_confirmations_restore_id_restores_id_fk" FOREIGN KEY ("restore_id") REFERENCES "public"."restores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "tombstones_by_age" ON "tombstones" USING btree ("deleted_at");--> statement-breakpoint
ALTER TABLE "clean_run" SET UNLOGGED;--> statement-breakpoint
INSERT INTO "database_history" DEFAULT VALUES;
