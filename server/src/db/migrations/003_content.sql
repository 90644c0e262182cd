CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN heading AS text CHECK (char_length(VALUE) BETWEEN 1 AND 200);
CREATE DOMAIN prose AS text CHECK (char_length(VALUE) <= 4000);
CREATE DOMAIN web_link AS text CHECK (VALUE ~* '^https?://' AND char_length(VALUE) <= 2000);

-- Every code ever issued, so that an old sign never opens another post.
CREATE TABLE marker_codes (
  code text PRIMARY KEY CHECK (code ~ '^[A-Z0-9]{8}$')
);

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
  body prose NOT NULL DEFAULT '',
  section text NOT NULL CHECK (section IN ('ecology', 'play', 'fun', 'performance', 'hub')),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  marker_code text NOT NULL UNIQUE REFERENCES marker_codes DEFERRABLE,
  marker_design text NOT NULL DEFAULT 'classic' CHECK (marker_design IN ('classic', 'wave', 'leaf')),
  cover_media_id uuid,
  photo_frame_media_id uuid,
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE exhibitions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name heading NOT NULL,
  description prose NOT NULL DEFAULT '',
  hours text NOT NULL DEFAULT '' CHECK (char_length(hours) <= 1000),
  closed_days text NOT NULL DEFAULT '' CHECK (char_length(closed_days) <= 1000),
  admission text NOT NULL DEFAULT '' CHECK (char_length(admission) <= 300),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  exceptions jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(exceptions) = 'array'),
  last_entry_min integer CHECK (last_entry_min BETWEEN 0 AND 600),
  kind text CHECK (kind IN ('museum', 'gallery', 'experience_hall', 'government', 'archive')),
  wheelchair text CHECK (wheelchair IN ('yes', 'limited', 'no')),
  website web_link,
  phone text CHECK (char_length(phone) <= 40),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid REFERENCES posts ON DELETE CASCADE DEFERRABLE,
  exhibition_id uuid REFERENCES exhibitions ON DELETE CASCADE DEFERRABLE,
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'model')),
  url text NOT NULL,
  thumb_url text NOT NULL,
  width integer NOT NULL CHECK (width >= 0),
  height integer NOT NULL CHECK (height >= 0),
  duration_sec integer CHECK (duration_sec BETWEEN 0 AND 600),
  sort_order integer NOT NULL DEFAULT 0 CHECK (sort_order BETWEEN 0 AND 1000000),
  alt_text text CHECK (char_length(alt_text) <= 300),
  published boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT media_has_one_parent CHECK (num_nonnulls(post_id, exhibition_id) = 1)
);
CREATE INDEX ON media (post_id);
CREATE INDEX ON media (exhibition_id);
CREATE INDEX ON media (url);
CREATE INDEX ON media (thumb_url);

ALTER TABLE posts
  ADD FOREIGN KEY (cover_media_id) REFERENCES media ON DELETE SET NULL DEFERRABLE,
  ADD FOREIGN KEY (photo_frame_media_id) REFERENCES media ON DELETE SET NULL DEFERRABLE;
CREATE INDEX ON posts (cover_media_id);
CREATE INDEX ON posts (photo_frame_media_id);

CREATE TABLE ar_games (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE DEFERRABLE,
  model_media_id uuid NOT NULL REFERENCES media DEFERRABLE,
  target_count integer NOT NULL CHECK (target_count BETWEEN 1 AND 20),
  time_limit_sec integer NOT NULL DEFAULT 60 CHECK (time_limit_sec BETWEEN 1 AND 3600),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON ar_games (post_id);
CREATE INDEX ON ar_games (model_media_id);

CREATE TABLE facilities (
  id text PRIMARY KEY DEFAULT gen_random_uuid()::text,
  kind text NOT NULL CHECK (kind IN ('parking', 'ev_charging', 'toilet')),
  name heading NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('osm', 'manual')),
  capacity integer CHECK (capacity BETWEEN 0 AND 1000000),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE buildings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name heading NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  floors text[] NOT NULL CHECK (cardinality(floors) BETWEEN 1 AND 200),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE DEFERRABLE,
  floor text NOT NULL,
  unit text NOT NULL DEFAULT '' CHECK (char_length(unit) <= 40),
  name heading NOT NULL,
  category text NOT NULL DEFAULT '' CHECK (char_length(category) <= 80),
  hours text NOT NULL DEFAULT '' CHECK (char_length(hours) <= 1000),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON shops (building_id);

CREATE TABLE performances (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue text NOT NULL CHECK (venue IN ('floating_stage', 'outdoor_theatre')),
  title heading NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  description prose NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT ends_after_start CHECK (ends_at > starts_at)
);

CREATE TABLE smart_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category text NOT NULL
    CHECK (category IN ('transport', 'safety', 'energy', 'everyday', 'environment', 'city')),
  title heading NOT NULL,
  body prose NOT NULL DEFAULT '',
  link_label text CHECK (char_length(link_label) <= 80),
  link_url web_link,
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);

-- Gets its one row at the first start.
CREATE TABLE park_settings (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  -- Null until an editor sets them; till then the park folder's apply.
  holidays date[]
);
