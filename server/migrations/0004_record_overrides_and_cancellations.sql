ALTER TABLE "applications" ADD COLUMN "overridden_checks" text[];--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "cancelled_at" timestamp (3) with time zone;