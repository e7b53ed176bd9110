-- Triggers, so that no write can forget to make itself visible to sync.
CREATE FUNCTION stamp() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.xid := pg_current_xact_id();
  -- Always later than before, so that a phone can tell which of two copies is newer.
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE FUNCTION entomb() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tombstones (table_name, record_id, agency_id, talent_id)
  VALUES (TG_TABLE_NAME, OLD.id, OLD.agency_id, OLD.talent_id);
  RETURN OLD;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  owned text[] := ARRAY[
    'applications', 'attendance', 'refused_attendance', 'hours_queries', 'form_responses',
    'expenses', 'payments', 'availability', 'time_off', 'documents', 'notifications'
  ];
  name text;
BEGIN
  FOREACH name IN ARRAY owned || ARRAY['agencies', 'talent', 'shifts', 'forms', 'audit_entries'] LOOP
    EXECUTE format('CREATE TRIGGER stamp BEFORE UPDATE ON %I FOR EACH ROW EXECUTE FUNCTION stamp()', name);
  END LOOP;
  FOREACH name IN ARRAY owned LOOP
    EXECUTE format('CREATE TRIGGER entomb AFTER DELETE ON %I FOR EACH ROW EXECUTE FUNCTION entomb()', name);
  END LOOP;
END $$;
