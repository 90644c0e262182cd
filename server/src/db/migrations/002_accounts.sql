CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  -- Tokens carry it, so that a new password ends them at once.
  password_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE editor_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE DEFERRABLE,
  role text NOT NULL CHECK (role IN ('editor', 'viewer')),
  display_name text NOT NULL CHECK (display_name <> '')
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  -- Shared by all the tokens that descend from one sign-in.
  family uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  password_version integer NOT NULL,
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX ON refresh_tokens (family);
CREATE INDEX ON refresh_tokens (user_id);

CREATE TABLE sign_in_attempts (
  -- A keyed hash: people type passwords into the email field.
  subject text PRIMARY KEY,
  attempts integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  key text,
  fingerprint text NOT NULL,
  answer json,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '1 day',
  PRIMARY KEY (user_id, key)
);

DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY
    ARRAY['users', 'editor_profiles', 'refresh_tokens', 'sign_in_attempts']
  LOOP
    EXECUTE format($sql$
      ALTER TABLE %1$I ENABLE ROW LEVEL SECURITY;
      CREATE POLICY signing_in ON %1$I TO park_accounts USING (true);
    $sql$, name);
  END LOOP;
END
$$;

-- Accounts are changed only from the command line, as the owner.
GRANT SELECT ON users, editor_profiles TO park_accounts;
GRANT SELECT, INSERT, UPDATE, DELETE ON refresh_tokens, sign_in_attempts TO park_accounts;

ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON idempotency_keys TO park_editor;
CREATE POLICY own_keys ON idempotency_keys TO park_editor
  USING (user_id::text = current_setting('park.user_id', true));
