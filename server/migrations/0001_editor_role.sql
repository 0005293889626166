-- Gives the role leeward_editor access to the content schema only. It is safe to run again.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'leeward_editor') THEN
    BEGIN
      CREATE ROLE leeward_editor NOLOGIN;
    EXCEPTION
      -- Roles belong to the cluster, so the migration of another database can create it concurrently.
      WHEN duplicate_object OR unique_violation THEN NULL;
      WHEN insufficient_privilege THEN
        RAISE WARNING 'Role leeward_editor was not created: run this file as an administrator.';
        RETURN;
    END;
  END IF;

  GRANT USAGE ON SCHEMA content TO leeward_editor;
  GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA content TO leeward_editor;
  EXECUTE format(
    'ALTER DEFAULT PRIVILEGES FOR ROLE %s IN SCHEMA content GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO leeward_editor',
    (SELECT nspowner::regrole FROM pg_namespace WHERE nspname = 'content')
  );
END
$$;
