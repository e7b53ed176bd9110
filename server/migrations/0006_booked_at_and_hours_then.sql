ALTER TABLE "applications" ADD COLUMN "booked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payment_lines" ADD COLUMN "hours_then" numeric(15, 2);