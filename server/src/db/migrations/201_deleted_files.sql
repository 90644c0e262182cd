-- Files whose rows are gone. Written in the deleting transaction, so that neither
-- a cascade nor a crash leaves a file behind.
CREATE TABLE deleted_files (
  url text PRIMARY KEY
);
ALTER TABLE deleted_files ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION note_deleted_files() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  EXECUTE format(
    'INSERT INTO %I.deleted_files VALUES ($1), ($2) ON CONFLICT DO NOTHING', TG_TABLE_SCHEMA)
  USING OLD.url, OLD.thumb_url;
  RETURN NULL;
END
$$;
CREATE TRIGGER note_deleted_files AFTER DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION note_deleted_files();
