"""Add the triggers that must hold for every writer, bulk imports included."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("GRANT SELECT, INSERT, UPDATE ON organisations TO verandah_app")
    op.execute("CALL add_version_trigger('organisations')")

    op.execute("""
        CREATE FUNCTION record_shift_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO shift_assignments (org_id, id, shift_id, worker_id, client_id)
            SELECT org_id, gen_random_uuid(), id, worker_id, client_id
            FROM new_shifts WHERE worker_id IS NOT NULL
            ON CONFLICT DO NOTHING;
            RETURN NULL;
        END $$
    """)
    for operation in ("INSERT", "UPDATE"):
        op.execute(f"""
            CREATE TRIGGER record_assignments_on_{operation.lower()} AFTER {operation} ON shifts
            REFERENCING NEW TABLE AS new_shifts
            FOR EACH STATEMENT EXECUTE FUNCTION record_shift_assignments()
        """)

    op.execute("""
        CREATE FUNCTION set_rescheduled_at() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.rescheduled_at := now();
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER set_rescheduled_at BEFORE UPDATE ON shifts FOR EACH ROW
        WHEN ((OLD.start_at, OLD.end_at) <> (NEW.start_at, NEW.end_at))
        EXECUTE FUNCTION set_rescheduled_at()
    """)

    op.execute("""
        CREATE FUNCTION set_alerts_changed_at() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.alerts_changed_at := now();
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER set_alerts_changed_at BEFORE UPDATE ON clients FOR EACH ROW
        WHEN (OLD.alerts <> NEW.alerts) EXECUTE FUNCTION set_alerts_changed_at()
    """)

    for table, kind, name_column in (("teams", "team", "name"), ("clients", "client", "full_name")):
        op.execute(f"""
            CREATE FUNCTION upsert_{kind}_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO conversations (org_id, id, kind, title)
                VALUES (NEW.org_id, NEW.id, '{kind}', NEW.{name_column})
                ON CONFLICT (org_id, id) DO UPDATE SET title = EXCLUDED.title;
                RETURN NULL;
            END $$
        """)
        op.execute(f"""
            CREATE TRIGGER upsert_conversation AFTER INSERT OR UPDATE OF {name_column} ON {table}
            FOR EACH ROW EXECUTE FUNCTION upsert_{kind}_conversation()
        """)
