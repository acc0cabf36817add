"""Count a change of client as a reschedule, so that offline evidence for the shift is reviewed."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("DROP TRIGGER set_rescheduled_at ON shifts")
    op.execute("""
        CREATE TRIGGER set_rescheduled_at BEFORE UPDATE ON shifts FOR EACH ROW
        WHEN (
            (OLD.start_at, OLD.end_at, OLD.client_id) <> (NEW.start_at, NEW.end_at, NEW.client_id)
        )
        EXECUTE FUNCTION set_rescheduled_at()
    """)
