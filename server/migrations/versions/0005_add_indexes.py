"""Index the change request list, the roster's request lookup and a conversation's attachments."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    for column in ("created_at", "original_start"):
        op.create_index(
            f"ix_change_requests_org_id_{column}", "change_requests", ["org_id", column]
        )
    op.create_index(
        "ix_media_items_org_id_conversation_id",
        "media_items",
        ["org_id", "conversation_id"],
        postgresql_where=sa.text("conversation_id IS NOT NULL"),
    )
