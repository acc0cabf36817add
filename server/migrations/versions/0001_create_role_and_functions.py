"""Create the application's role, and the routines that protect a table."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Roles are cluster-wide, so another database's migration may have created it or be doing so.
    op.execute("""
        DO $$
        BEGIN
            IF to_regrole('verandah_app') IS NULL THEN
                CREATE ROLE verandah_app NOLOGIN;
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END $$
    """)
    # From PostgreSQL 16, a role's creator is a member but needs the SET option to assume it.
    op.execute("""
        DO $$
        BEGIN
            IF NOT pg_has_role('verandah_app', 'USAGE') THEN
                GRANT verandah_app TO CURRENT_USER;
            END IF;
        END $$
    """)
    op.execute("GRANT USAGE ON SCHEMA public TO verandah_app")
    # 52 bits, so that a version is exact as a JSON number.
    op.execute("""
        CREATE FUNCTION generate_row_version() RETURNS bigint LANGUAGE sql
        RETURN floor(random() * 2 ^ 52)::bigint
    """)
    op.execute("""
        CREATE FUNCTION set_row_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.row_version := generate_row_version();
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE PROCEDURE add_version_trigger(table_name regclass) LANGUAGE plpgsql AS $$
        BEGIN
            EXECUTE format(
                'CREATE TRIGGER set_row_version BEFORE UPDATE ON %s FOR EACH ROW
                 WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION set_row_version()',
                table_name
            );
        END $$
    """)
    op.execute("""
        CREATE PROCEDURE protect_tenant_table(table_name regclass, append_only boolean)
        LANGUAGE plpgsql AS $$
        BEGIN
            EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
            EXECUTE format(
                'CREATE POLICY organisation_isolation ON %s USING (
                    org_id = nullif(current_setting(''verandah.org_id'', true), '''')::uuid
                )',
                table_name
            );
            EXECUTE format('GRANT SELECT, INSERT ON %s TO verandah_app', table_name);
            IF NOT append_only THEN
                EXECUTE format('GRANT UPDATE, DELETE ON %s TO verandah_app', table_name);
            END IF;
            IF EXISTS (
                SELECT FROM pg_attribute WHERE attrelid = table_name AND attname = 'row_version'
            ) THEN
                CALL add_version_trigger(table_name);
            END IF;
        END $$
    """)
