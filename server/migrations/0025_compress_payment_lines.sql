-- lz4 costs less time than writing what it saves. PostgreSQL's own method does not, so a build without lz4 stays as it is.
DO $$
BEGIN
  ALTER TABLE "payments" ALTER COLUMN "lines" SET STORAGE EXTENDED, ALTER COLUMN "lines" SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  NULL;
END $$;
