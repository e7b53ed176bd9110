ALTER FUNCTION entomb() RENAME TO record_deletion;
--> statement-breakpoint
DO $$
DECLARE
  name regclass;
BEGIN
  FOR name IN SELECT tgrelid FROM pg_trigger WHERE tgname = 'entomb' LOOP
    EXECUTE format('ALTER TRIGGER entomb ON %s RENAME TO record_deletion', name);
  END LOOP;
END $$;
