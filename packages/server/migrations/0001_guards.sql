-- What Drizzle's schema cannot express: roles, row-level security, the audit and the overlap rule.

CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- Running entries are left out, since a range with no end would block all that follows it.
ALTER TABLE entries ADD CONSTRAINT entries_never_overlap
  EXCLUDE USING gist (user_id WITH =, tstzrange(start, "end") WITH &&)
  WHERE ("end" IS NOT NULL AND held_reason IS NULL AND NOT removed);
--> statement-breakpoint
-- Every transaction takes one of these roles, as an owner or a superuser would pass any policy.
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['worktime_tenant', 'worktime_sign_in', 'worktime_upkeep'] LOOP
    -- Roles are shared by a cluster's databases, so another may have made them, or be doing so.
    BEGIN
      IF to_regrole(name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN', name);
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    BEGIN
      EXECUTE format('SET LOCAL ROLE %I', name);
      RESET ROLE;
    EXCEPTION WHEN insufficient_privilege THEN
      EXECUTE format('GRANT %I TO CURRENT_USER', name);
    END;
  END LOOP;
END $$;
--> statement-breakpoint
-- After a transaction the setting reads as '', which must match no rows.
CREATE FUNCTION current_org() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('worktime.org', true), '')::uuid;
--> statement-breakpoint
-- A migration that adds a tenant table calls this for it.
CREATE PROCEDURE guard_tenant_table(tenant_table regclass, rights text, org_column name DEFAULT 'org_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', tenant_table);
  EXECUTE format('CREATE POLICY tenant ON %s TO worktime_tenant USING (%I = current_org())', tenant_table, org_column);
  EXECUTE format('GRANT %s ON %s TO worktime_tenant', rights, tenant_table);
END $$;
--> statement-breakpoint
-- Who acts and why comes from the write pipeline. A write that has not said so fails.
CREATE FUNCTION audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  signed jsonb := current_setting('worktime.audit')::jsonb;
BEGIN
  INSERT INTO audit (table_name, row_id, actor_id, action, reason, at, before, after)
  VALUES (
    TG_TABLE_NAME, coalesce(NEW.id, OLD.id), (signed->>'actorId')::uuid, signed->>'action',
    coalesce(signed->>'reason', ''), (signed->>'at')::timestamptz, to_jsonb(OLD), to_jsonb(NEW)
  );
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE PROCEDURE audit_table(audited regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION audit_change()',
    audited
  );
END $$;
--> statement-breakpoint
DO $$
BEGIN
  CALL guard_tenant_table('organisations', 'SELECT, INSERT, UPDATE', 'id');
  CALL guard_tenant_table('users', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('sessions', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('invites', 'SELECT, INSERT, UPDATE, DELETE');
  CALL guard_tenant_table('work_types', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('customers', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('entries', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('punch_positions', 'SELECT, INSERT');
  CALL guard_tenant_table('absences', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('approval_notes', 'SELECT, INSERT');
  CALL guard_tenant_table('notifications', 'SELECT, INSERT, UPDATE');
  CALL guard_tenant_table('receipts', 'SELECT, INSERT');
  CALL guard_tenant_table('audit', 'SELECT, INSERT');

  CALL audit_table('organisations');
  CALL audit_table('users');
  CALL audit_table('invites');
  CALL audit_table('work_types');
  CALL audit_table('customers');
  CALL audit_table('entries');
  CALL audit_table('absences');

  -- Signing in happens before an organisation is known.
  GRANT SELECT, INSERT, UPDATE ON accounts TO worktime_sign_in;
  GRANT SELECT, INSERT, DELETE ON magic_links TO worktime_sign_in;
  GRANT SELECT, INSERT ON server_secrets TO worktime_sign_in;
  GRANT SELECT (org_id, id, account_id, role, language, active, deactivated_at) ON users TO worktime_sign_in;
  GRANT SELECT (id, name) ON organisations TO worktime_sign_in;
  GRANT SELECT ON invites TO worktime_sign_in;
  CREATE POLICY sign_in ON users FOR SELECT TO worktime_sign_in USING (true);
  CREATE POLICY sign_in ON organisations FOR SELECT TO worktime_sign_in USING (true);
  CREATE POLICY sign_in ON invites FOR SELECT TO worktime_sign_in USING (true);

  -- Scheduled jobs look across organisations.
  GRANT SELECT (org_id, id, user_id, start, "end", held_reason, removed) ON entries TO worktime_upkeep;
  GRANT SELECT ON notifications TO worktime_upkeep;
  GRANT SELECT (stored_at), DELETE ON punch_positions TO worktime_upkeep;
  CREATE POLICY upkeep ON entries FOR SELECT TO worktime_upkeep USING (true);
  CREATE POLICY upkeep ON notifications FOR SELECT TO worktime_upkeep USING (true);
  CREATE POLICY upkeep ON punch_positions TO worktime_upkeep USING (true);
END $$;
