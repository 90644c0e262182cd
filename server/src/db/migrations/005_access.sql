CREATE TABLE content_version (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  version bigint NOT NULL
);
INSERT INTO content_version (version) VALUES (0);

-- Runs before each writing statement, so writers queue on this one row and cannot
-- deadlock. Following the clock keeps a rewound database from repeating a version.
CREATE FUNCTION raise_content_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  EXECUTE format(
    'UPDATE %I.content_version
     SET version = greatest(version + 1, extract(epoch FROM clock_timestamp()) * 1e6)',
    TG_TABLE_SCHEMA);
  RETURN NULL;
END
$$;

-- Always moves forward, so that two edits in one millisecond can be told apart.
CREATE FUNCTION stamp_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at = greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END
$$;

-- A subquery in a policy obeys its own table's policy, so a child shows only
-- when its parent does.
DO $$
DECLARE
  name text;
  visible text;
BEGIN
  FOR name, visible IN VALUES
    ('posts', 'published'),
    ('exhibitions', 'published'),
    ('facilities', 'published'),
    ('buildings', 'published'),
    ('performances', 'published'),
    ('smart_items', 'published'),
    ('shops', 'published AND EXISTS (SELECT FROM buildings WHERE id = shops.building_id)'),
    ('media', 'published AND (EXISTS (SELECT FROM posts WHERE id = media.post_id)
      OR EXISTS (SELECT FROM exhibitions WHERE id = media.exhibition_id))'),
    ('ar_games', 'published AND EXISTS (SELECT FROM posts WHERE id = ar_games.post_id)
      AND EXISTS (SELECT FROM media WHERE id = ar_games.model_media_id)'),
    ('park_settings', 'true')
  LOOP
    EXECUTE format($sql$
      ALTER TABLE %1$I ENABLE ROW LEVEL SECURITY;
      GRANT SELECT ON %1$I TO park_visitor, park_viewer;
      CREATE POLICY reading ON %1$I FOR SELECT TO park_visitor, park_viewer USING (%2$s);
      GRANT SELECT, INSERT, UPDATE, DELETE ON %1$I TO park_editor;
      CREATE POLICY editing ON %1$I TO park_editor USING (true);
      CREATE TRIGGER raise_content_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON %1$I
        FOR EACH STATEMENT EXECUTE FUNCTION raise_content_version();
    $sql$, name, visible);

    IF name <> 'park_settings' THEN
      EXECUTE format(
        'CREATE TRIGGER stamp_update BEFORE UPDATE ON %I
         FOR EACH ROW EXECUTE FUNCTION stamp_update()', name);
    END IF;
  END LOOP;
END
$$;

ALTER TABLE content_version ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON content_version TO park_visitor;
CREATE POLICY reading ON content_version FOR SELECT TO park_visitor USING (true);

ALTER TABLE marker_codes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON marker_codes TO park_editor;
CREATE POLICY editing ON marker_codes TO park_editor USING (true);

ALTER TABLE schema_migrations ENABLE ROW LEVEL SECURITY;
