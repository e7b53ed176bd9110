-- Release 1.0.0 kept no history, so a restore of its backup shows only in the rows: loading a
-- dump writes, in one transaction, rows that were stamped by several. That stops pay runs, except
-- for an agency that went on paying from the restored database before this upgrade.
WITH stamped AS (
  SELECT * FROM (
    SELECT xmin::text AS writer, xid::xid::text AS stamp, updated_at FROM applications
    UNION ALL SELECT xmin::text, xid::xid::text, updated_at FROM attendance
    UNION ALL SELECT xmin::text, xid::xid::text, updated_at FROM audit_entries
  ) every_row
  -- The migrations before this one share its transaction, and rewrite some rows.
  WHERE writer <> pg_current_xact_id()::xid::text
    AND (SELECT origin FROM database_history) IS NULL
), loads AS (
  SELECT writer, max(updated_at) AS newest FROM stamped
  GROUP BY writer HAVING min(stamp) <> max(stamp)
), resumed AS (
  SELECT min(updated_at) AS at FROM stamped
  WHERE writer = stamp AND writer NOT IN (SELECT writer FROM loads)
), noticed AS (
  INSERT INTO restores (backup_at)
  SELECT max(newest) FROM loads HAVING count(*) > 0
  RETURNING id
)
INSERT INTO restore_confirmations (agency_id, restore_id)
SELECT agency_id, noticed.id FROM noticed, (
  SELECT agency_id FROM payments, resumed WHERE created_at >= resumed.at
  UNION SELECT id FROM agencies, resumed WHERE created_at >= resumed.at
) unaffected;
