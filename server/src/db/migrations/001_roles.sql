-- Requests run as these roles, which own nothing and cannot log in. Roles belong
-- to the whole cluster, so an administrator or another database may have made them.
DO $$
DECLARE
  role_name text;
BEGIN
  FOREACH role_name IN ARRAY
    ARRAY['park_visitor', 'park_viewer', 'park_editor', 'park_accounts']
  LOOP
    BEGIN
      IF to_regrole(role_name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;

    BEGIN
      -- From PostgreSQL 16, membership alone does not allow SET ROLE.
      IF NOT pg_has_role(role_name, CASE
        WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET'
        ELSE 'MEMBER'
      END) THEN
        EXECUTE format('GRANT %I TO %I', role_name, current_user);
      END IF;
    EXCEPTION WHEN unique_violation THEN NULL;
    END;

    EXECUTE format('GRANT USAGE ON SCHEMA %I TO %I', current_schema, role_name);
  END LOOP;
EXCEPTION WHEN insufficient_privilege THEN
  RAISE 'The database user "%" may not create or join the role %. Give it CREATEROLE, or have an administrator create park_visitor, park_viewer, park_editor and park_accounts and grant them to it.',
    current_user, role_name;
END
$$;
