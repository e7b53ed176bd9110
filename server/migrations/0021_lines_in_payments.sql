ALTER TABLE "expenses" ADD COLUMN "payment_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "lines" json, ADD COLUMN "shift_ids" uuid[], ADD COLUMN "covers" jsonb;--> statement-breakpoint
-- Compressing a run's lines would take longer than writing them.
ALTER TABLE "payments" ALTER COLUMN "lines" SET STORAGE EXTERNAL;--> statement-breakpoint
-- No record changes, so no phone need fetch one again.
ALTER TABLE payments DISABLE TRIGGER stamp;--> statement-breakpoint
ALTER TABLE expenses DISABLE TRIGGER stamp;--> statement-breakpoint
UPDATE payments SET (lines, shift_ids, covers) = (
  SELECT
    coalesce(to_json(array_agg(line ORDER BY position)), '[]'),
    coalesce(array_agg(DISTINCT shift_id) FILTER (WHERE shift_id IS NOT NULL), '{}'),
    CASE WHEN count(stored.covers) > 0 THEN jsonb_agg(stored.covers ORDER BY position) END
  FROM payment_lines stored, LATERAL (
    SELECT shift_id AS "shiftId", expense_id AS "expenseId", description, amount::text, hours::text,
      hours_then::text AS "hoursThen", correction, element, name, rate
  ) line
  WHERE payment_id = payments.id
);--> statement-breakpoint
UPDATE expenses SET payment_id = payment_lines.payment_id FROM payment_lines WHERE expense_id = expenses.id;--> statement-breakpoint
ALTER TABLE payments ENABLE TRIGGER stamp;--> statement-breakpoint
ALTER TABLE expenses ENABLE TRIGGER stamp;--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "lines" SET NOT NULL, ALTER COLUMN "shift_ids" SET NOT NULL;--> statement-breakpoint
DROP TABLE "payment_lines";--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "expenses_by_payment" ON "expenses" USING btree ("payment_id") WHERE "expenses"."payment_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_shift" ON "payments" USING gin ("shift_ids") WITH (fastupdate=false);
