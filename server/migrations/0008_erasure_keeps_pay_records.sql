ALTER TABLE "attendance" ALTER COLUMN "check_in_photo_key" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ALTER COLUMN "receipt_key" DROP NOT NULL;