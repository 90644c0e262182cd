-- Rules that span tables. They need no locks of their own, because writers take
-- turns on content_version. A missing row is left for its foreign key to report.

CREATE FUNCTION refuse_if(broken boolean, rule text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF broken THEN
    RAISE check_violation USING CONSTRAINT = rule, MESSAGE = 'The change breaks the rule ' || rule;
  END IF;
END
$$;

CREATE FUNCTION check_shop() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refuse_if(NEW.floor <> ALL (floors), 'floor_is_in_building')
  FROM buildings WHERE id = NEW.building_id;
  RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER check_shop AFTER INSERT OR UPDATE OF floor, building_id ON shops
  DEFERRABLE FOR EACH ROW EXECUTE FUNCTION check_shop();

CREATE FUNCTION check_building() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  lost text;
BEGIN
  SELECT string_agg(DISTINCT floor, ', ') INTO lost
  FROM shops WHERE building_id = NEW.id AND floor <> ALL (NEW.floors);
  IF lost IS NOT NULL THEN
    RAISE check_violation USING CONSTRAINT = 'floors_with_shops_stay',
      MESSAGE = 'A floor that has shops cannot be removed', HINT = lost;
  END IF;
  RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER check_building AFTER UPDATE OF floors ON buildings
  DEFERRABLE FOR EACH ROW EXECUTE FUNCTION check_building();

CREATE FUNCTION check_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refuse_if(kind <> 'image', 'cover_is_image')
  FROM media WHERE id = NEW.cover_media_id;
  -- An upload is stored as a PNG when it has transparency.
  PERFORM refuse_if(kind <> 'image' OR url NOT LIKE '%.png', 'photo_frame_is_png')
  FROM media WHERE id = NEW.photo_frame_media_id;
  RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER check_post
  AFTER INSERT OR UPDATE OF cover_media_id, photo_frame_media_id ON posts
  DEFERRABLE FOR EACH ROW EXECUTE FUNCTION check_post();

CREATE FUNCTION check_game() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refuse_if(kind <> 'model', 'game_uses_model')
  FROM media WHERE id = NEW.model_media_id;
  RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER check_game AFTER INSERT OR UPDATE OF model_media_id ON ar_games
  DEFERRABLE FOR EACH ROW EXECUTE FUNCTION check_game();
