CREATE TABLE "timesheet_queue" (
	"agency_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payment_lines" DROP CONSTRAINT "payment_lines_claim_once";--> statement-breakpoint
DROP INDEX "timesheets_by_talent_day";--> statement-breakpoint
DROP INDEX "payment_lines_by_shift";--> statement-breakpoint
ALTER TABLE "payment_lines" ADD COLUMN "covers" jsonb;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "decisions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "accepted" jsonb DEFAULT '{"flags":0,"minimum":true,"byHand":null}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "cancellation" jsonb;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "carried_over" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "check_in_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "check_out_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "attempts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "owed_lines" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "on_payment" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "reach_from" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheets" ADD COLUMN "reach_to" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
CREATE INDEX "timesheet_queue_by_time" ON "timesheet_queue" USING btree ("due_at","talent_id");--> statement-breakpoint
CREATE INDEX "timesheet_queue_by_talent" ON "timesheet_queue" USING btree ("talent_id","shift_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_lines_expense_once" ON "payment_lines" USING btree ("expense_id") WHERE "payment_lines"."expense_id" is not null;--> statement-breakpoint
CREATE INDEX "timesheets_by_reach" ON "timesheets" USING btree ("talent_id","reach_to");--> statement-breakpoint
CREATE INDEX "timesheets_outstanding" ON "timesheets" USING btree ("agency_id","work_date") WHERE ("timesheets"."status" <> 'settled' or "timesheets"."owed_lines" <> '[]');--> statement-breakpoint
CREATE INDEX "payment_lines_by_shift" ON "payment_lines" USING btree ("shift_id","payment_id");--> statement-breakpoint
-- A trigger, so that a clocking and the note that its timesheet is out of date commit together.
CREATE FUNCTION queue_timesheet() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO timesheet_queue (agency_id, talent_id, shift_id) VALUES (NEW.agency_id, NEW.talent_id, NEW.shift_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER queue_timesheet AFTER INSERT OR UPDATE OF check_out_at ON attendance
FOR EACH ROW EXECUTE FUNCTION queue_timesheet();
--> statement-breakpoint
CREATE TRIGGER queue_timesheet AFTER INSERT ON refused_attendance
FOR EACH ROW EXECUTE FUNCTION queue_timesheet();
--> statement-breakpoint
-- Each shift's hand-written lines gain the wages that they stood for.
WITH by_hand AS (
  SELECT payment_id, shift_id, talent_id, min(position) AS position, sum(amount) AS amount, min(hours_then) AS hours_then
  FROM payment_lines JOIN payments ON payments.id = payment_id
  WHERE shift_id IS NOT NULL AND hours IS NULL AND element IS NULL
  GROUP BY 1, 2, 3
), timed AS (
  SELECT by_hand.*, pay_rate, pay_unit,
    coalesce(
      hours_then,
      CASE WHEN reviewed_hours IS NULL AND NOT EXISTS (
        SELECT FROM hours_queries query
        WHERE (query.shift_id, query.talent_id, query.status) = (by_hand.shift_id, by_hand.talent_id, 'approved')
      ) THEN attendance.hours END,
      round(extract(epoch FROM end_time - call_time)::numeric / 3600, 2)
    ) AS hours,
    hours_then IS NULL AND EXISTS (
      SELECT FROM payment_lines later JOIN payments ON payments.id = later.payment_id
      WHERE later.shift_id = by_hand.shift_id AND payments.talent_id = by_hand.talent_id AND later.correction
    ) AS corrected_as_wages
  FROM by_hand
  JOIN shifts ON shifts.id = by_hand.shift_id
  LEFT JOIN attendance ON (attendance.shift_id, attendance.talent_id) = (by_hand.shift_id, by_hand.talent_id)
), priced AS (
  SELECT *, CASE
    WHEN corrected_as_wages THEN amount
    WHEN pay_unit = 'shift' AND hours > 0 THEN pay_rate
    ELSE round(hours * pay_rate, 2)
  END AS wages FROM timed
)
UPDATE payment_lines SET covers = jsonb_build_array(jsonb_build_object(
  'kind', 'basic', 'name', 'Basic pay', 'rate', NULL,
  'hours', CASE WHEN priced.amount >= wages THEN priced.hours::text END,
  'amount', least(priced.amount, wages)::text
))
FROM priced WHERE (priced.payment_id, priced.position) = (payment_lines.payment_id, payment_lines.position);
--> statement-breakpoint
-- All work on record gains a timesheet with its decisions. The server prices these from the queue before it serves.
WITH worked AS (
  SELECT agency_id, talent_id, shift_id, min(created_at) AS created_at
  FROM (
    SELECT agency_id, talent_id, shift_id, created_at FROM attendance
    UNION ALL SELECT agency_id, talent_id, shift_id, created_at FROM hours_queries
  ) records GROUP BY 1, 2, 3
), each_decision AS (
  SELECT talent_id, shift_id, reviewed_at AS made_at, jsonb_build_object('by', 'review') AS source,
    extract(epoch FROM check_in_at) * 1000 AS start_ms, (extract(epoch FROM check_in_at) + reviewed_hours * 3600) * 1000 AS end_ms,
    0 AS break_ms
  FROM attendance WHERE reviewed_hours IS NOT NULL
  UNION ALL
  SELECT talent_id, shift_id, reviewed_at, jsonb_build_object('by', 'query', 'queryId', id),
    extract(epoch FROM start_at) * 1000, extract(epoch FROM end_at) * 1000, break_min * 60000::bigint
  FROM hours_queries WHERE status = 'approved'
), decided AS (
  SELECT talent_id, shift_id, jsonb_agg(source || jsonb_build_object(
    'span', jsonb_build_object('start', start_ms::bigint, 'end', end_ms::bigint, 'break', jsonb_build_object(
      'start', floor((start_ms + end_ms - break_ms) / 2), 'end', floor((start_ms + end_ms + break_ms) / 2)
    )),
    'checkIn', (extract(epoch FROM check_in_at) * 1000)::bigint,
    'checkedOut', coalesce(check_out_received_at <= made_at, false)
  ) ORDER BY made_at) AS decisions
  FROM each_decision LEFT JOIN attendance USING (talent_id, shift_id) GROUP BY 1, 2
), paid AS (
  SELECT DISTINCT talent_id, shift_id, true AS carried_over FROM payment_lines JOIN payments ON payments.id = payment_id
)
INSERT INTO timesheets (agency_id, talent_id, shift_id, created_at, work_date, status, reach_from, reach_to, decisions, carried_over)
SELECT worked.agency_id, talent_id, shift_id, worked.created_at, call_time::date, 'held', call_time, end_time,
  coalesce(decisions, '[]'), coalesce(carried_over, false)
FROM worked LEFT JOIN decided USING (talent_id, shift_id) LEFT JOIN paid USING (talent_id, shift_id)
JOIN shifts ON shifts.id = shift_id;
--> statement-breakpoint
INSERT INTO timesheet_queue (agency_id, talent_id, shift_id, due_at)
SELECT agency_id, talent_id, shift_id, 'epoch' FROM timesheets
UNION ALL
SELECT shifts.agency_id, talent_id, shift_id, end_time
FROM applications JOIN shifts ON shifts.id = shift_id WHERE status = 'booked' AND end_time >= now();
