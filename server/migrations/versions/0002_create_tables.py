"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ACT",
                "NSW",
                "NT",
                "QLD",
                "SA",
                "TAS",
                "VIC",
                "WA",
                name="australianstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("on_call_phone", sa.Text(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("cancellation_notice_days", sa.Integer(), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
        sa.UniqueConstraint("code", name=op.f("uq_organisations_code")),
    )
    op.create_table(
        "api_keys",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_api_keys_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("org_id", "secret_hash", name=op.f("uq_api_keys_org_id_secret_hash")),
    )
    op.execute("CALL protect_tenant_table('api_keys', append_only => false)")
    op.create_table(
        "audit_events",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("api_key_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Text(), nullable=True),
        sa.Column(
            "previous_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "new_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_audit_events_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_audit_events")),
    )
    op.execute("CALL protect_tenant_table('audit_events', append_only => true)")
    op.create_index(
        op.f("ix_audit_events_org_id_client_id_occurred_at"),
        "audit_events",
        ["org_id", "client_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_occurred_at"),
        "audit_events",
        ["org_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_transaction_id_id"),
        "audit_events",
        ["org_id", "transaction_id", "id"],
        unique=False,
        postgresql_where=sa.text("action IN ('create', 'update', 'delete') AND api_key_id IS NULL"),
    )
    op.create_table(
        "form_templates",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "checklist", "assessment", "workflow", name="formkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_templates_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_form_templates")),
        sa.UniqueConstraint(
            "org_id", "external_id", name=op.f("uq_form_templates_org_id_external_id")
        ),
    )
    op.execute("CALL protect_tenant_table('form_templates', append_only => false)")
    op.create_table(
        "queued_emails",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_queued_emails_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_queued_emails")),
    )
    op.execute("CALL protect_tenant_table('queued_emails', append_only => false)")
    op.create_index(
        op.f("ix_queued_emails_org_id_next_attempt_at"),
        "queued_emails",
        ["org_id", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "socket_connections",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sid", sa.Text(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_socket_connections_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_socket_connections")),
    )
    op.execute("CALL protect_tenant_table('socket_connections', append_only => false)")
    op.create_index(
        op.f("ix_socket_connections_org_id_user_id"),
        "socket_connections",
        ["org_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "teams",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_teams_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_teams")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_teams_org_id_external_id")),
    )
    op.execute("CALL protect_tenant_table('teams', append_only => false)")
    op.create_table(
        "users",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("database_key", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "worker",
                "coordinator",
                "client",
                "nominee",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "disabled", name="userstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("contact_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_fulfilled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_users")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_users_org_id_external_id")),
        sa.UniqueConstraint("org_id", "username", name=op.f("uq_users_org_id_username")),
    )
    op.execute("CALL protect_tenant_table('users', append_only => false)")
    op.create_index(op.f("ix_users_org_id_role"), "users", ["org_id", "role"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_auth_sessions_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_auth_sessions_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_auth_sessions")),
    )
    op.execute("CALL protect_tenant_table('auth_sessions', append_only => false)")
    op.create_index(
        op.f("ix_auth_sessions_org_id_user_id"),
        "auth_sessions",
        ["org_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "clients",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("preferred_name", sa.Text(), nullable=True),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("site_lat", sa.Double(), nullable=True),
        sa.Column("site_lng", sa.Double(), nullable=True),
        sa.Column("ndis_number", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("contact_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alerts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("alerts_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("key_needs", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("entry_instructions", sa.Text(), nullable=True),
        sa.Column("care_plan_summary", sa.Text(), nullable=True),
        sa.Column("goals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "team_id"],
            ["teams.org_id", "teams.id"],
            name=op.f("fk_clients_org_id_team_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_clients_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_clients")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_clients_org_id_external_id")),
    )
    op.execute("CALL protect_tenant_table('clients', append_only => false)")
    op.create_index(
        op.f("ix_clients_org_id_team_id"), "clients", ["org_id", "team_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "team", "direct", "client", name="conversationkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "first_user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_conversations_org_id_first_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "second_user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_conversations_org_id_second_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_conversations_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "org_id",
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_org_id_first_user_id_second_user_id"),
        ),
    )
    op.execute("CALL protect_tenant_table('conversations', append_only => false)")
    op.create_index(
        op.f("ix_conversations_org_id_last_activity_at"),
        "conversations",
        ["org_id", "last_activity_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_org_id_second_user_id"),
        "conversations",
        ["org_id", "second_user_id"],
        unique=False,
    )
    op.create_table(
        "form_template_versions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "checklist", "assessment", "workflow", name="formkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "schema", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "template_id"],
            ["form_templates.org_id", "form_templates.id"],
            name=op.f("fk_form_template_versions_org_id_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_template_versions_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_form_template_versions")),
        sa.UniqueConstraint(
            "org_id",
            "template_id",
            "version",
            name=op.f("uq_form_template_versions_org_id_template_id_version"),
        ),
    )
    op.execute("CALL protect_tenant_table('form_template_versions', append_only => true)")
    op.create_table(
        "import_jobs",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("api_key_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "teams",
                "users",
                "clients",
                "emergency-contacts",
                "client-links",
                "shifts",
                "funding",
                name="importkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "options", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="importstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "progress", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "api_key_id"],
            ["api_keys.org_id", "api_keys.id"],
            name=op.f("fk_import_jobs_org_id_api_key_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_import_jobs_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_import_jobs")),
    )
    op.execute("CALL protect_tenant_table('import_jobs', append_only => false)")
    op.create_index(
        "ix_import_jobs_pending",
        "import_jobs",
        ["org_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "notifications",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "incident_reported",
                "incident_escalated",
                "incident_acknowledged",
                "incident_deadline",
                "shift_assigned",
                "shift_moved",
                "shift_cancelled",
                "shift_unassigned",
                "shift_times_corrected",
                "change_request_approved",
                "change_request_declined",
                "change_requested",
                "feedback_received",
                "feedback_answered",
                "document_published",
                "roster_changed",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_notifications_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_notifications_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_notifications")),
    )
    op.execute("CALL protect_tenant_table('notifications', append_only => false)")
    op.create_index(
        op.f("ix_notifications_org_id_created_at"),
        "notifications",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_org_id_user_id_created_at"),
        "notifications",
        ["org_id", "user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_undelivered",
        "notifications",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_table(
        "password_codes",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_issued_by_provider", sa.Boolean(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_password_codes_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_password_codes_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_password_codes")),
    )
    op.execute("CALL protect_tenant_table('password_codes', append_only => false)")
    op.create_index(
        op.f("ix_password_codes_org_id_user_id"),
        "password_codes",
        ["org_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "team_memberships",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "team_id"],
            ["teams.org_id", "teams.id"],
            name=op.f("fk_team_memberships_org_id_team_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_team_memberships_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_team_memberships_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_team_memberships")),
        sa.UniqueConstraint(
            "org_id", "team_id", "user_id", name=op.f("uq_team_memberships_org_id_team_id_user_id")
        ),
    )
    op.execute("CALL protect_tenant_table('team_memberships', append_only => false)")
    op.create_index(
        op.f("ix_team_memberships_org_id_user_id"),
        "team_memberships",
        ["org_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "client_links",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("permissions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_client_links_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_client_links_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_client_links_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_client_links")),
        sa.UniqueConstraint(
            "org_id", "external_id", name=op.f("uq_client_links_org_id_external_id")
        ),
        sa.UniqueConstraint(
            "org_id", "user_id", "client_id", name=op.f("uq_client_links_org_id_user_id_client_id")
        ),
    )
    op.execute("CALL protect_tenant_table('client_links', append_only => false)")
    op.create_index(
        op.f("ix_client_links_org_id_client_id"),
        "client_links",
        ["org_id", "client_id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "care_plan",
                "service_agreement",
                "statement",
                "other",
                name="documentkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_documents_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_documents_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_documents")),
    )
    op.execute("CALL protect_tenant_table('documents', append_only => false)")
    op.create_index(
        op.f("ix_documents_org_id_client_id"), "documents", ["org_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("ix_documents_org_id_external_id"),
        "documents",
        ["org_id", "external_id"],
        unique=False,
    )
    op.create_table(
        "emergency_contacts",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("relationship", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("contact_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_emergency_contacts_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_emergency_contacts_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_emergency_contacts")),
        sa.UniqueConstraint(
            "org_id", "external_id", name=op.f("uq_emergency_contacts_org_id_external_id")
        ),
    )
    op.execute("CALL protect_tenant_table('emergency_contacts', append_only => false)")
    op.create_index(
        op.f("ix_emergency_contacts_org_id_client_id"),
        "emergency_contacts",
        ["org_id", "client_id"],
        unique=False,
    )
    op.create_table(
        "feedback",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "compliment",
                "suggestion",
                "complaint",
                name="feedbackkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "acknowledged_by_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_feedback_org_id_acknowledged_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_feedback_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_feedback_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_feedback_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_feedback")),
    )
    op.execute("CALL protect_tenant_table('feedback', append_only => false)")
    op.create_index(
        op.f("ix_feedback_org_id_client_id"), "feedback", ["org_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("ix_feedback_org_id_created_at"), "feedback", ["org_id", "created_at"], unique=False
    )
    op.create_table(
        "funding_categories",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("allocated_cents", sa.BigInteger(), nullable=False),
        sa.Column("spent_cents", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_funding_categories_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_funding_categories_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_funding_categories")),
        sa.UniqueConstraint(
            "org_id", "external_id", name=op.f("uq_funding_categories_org_id_external_id")
        ),
    )
    op.execute("CALL protect_tenant_table('funding_categories', append_only => false)")
    op.create_index(
        op.f("ix_funding_categories_org_id_client_id"),
        "funding_categories",
        ["org_id", "client_id"],
        unique=False,
    )
    op.create_table(
        "read_cursors",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "conversation_id"],
            ["conversations.org_id", "conversations.id"],
            name=op.f("fk_read_cursors_org_id_conversation_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_read_cursors_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_read_cursors_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_read_cursors")),
        sa.UniqueConstraint(
            "org_id",
            "user_id",
            "conversation_id",
            name=op.f("uq_read_cursors_org_id_user_id_conversation_id"),
        ),
    )
    op.execute("CALL protect_tenant_table('read_cursors', append_only => false)")
    op.create_index(
        op.f("ix_read_cursors_org_id_conversation_id_sequence"),
        "read_cursors",
        ["org_id", "conversation_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tasks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("support_item", sa.Text(), nullable=True),
        sa.Column("form_template_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("site_lat", sa.Double(), nullable=True),
        sa.Column("site_lng", sa.Double(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rescheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "in_progress",
                "completed",
                "missed",
                "cancelled",
                name="shiftstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_in_lat", sa.Double(), nullable=True),
        sa.Column("clock_in_lng", sa.Double(), nullable=True),
        sa.Column("clock_in_distance_m", sa.Integer(), nullable=True),
        sa.Column("clock_out_distance_m", sa.Integer(), nullable=True),
        sa.Column(
            "location_flag",
            sa.Enum(
                "ok", "outside", "unavailable", name="locationflag", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_shifts_end_after_start")),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_shifts_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "worker_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_shifts_org_id_worker_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shifts_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_shifts")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_shifts_org_id_external_id")),
    )
    op.execute("CALL protect_tenant_table('shifts', append_only => false)")
    op.create_index(
        "ix_shifts_in_progress",
        "shifts",
        ["org_id", "worker_id"],
        unique=False,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_index(
        op.f("ix_shifts_org_id_client_id_start_at"),
        "shifts",
        ["org_id", "client_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_org_id_start_at_end_at"),
        "shifts",
        ["org_id", "start_at", "end_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_org_id_worker_id_end_at"),
        "shifts",
        ["org_id", "worker_id", "end_at"],
        unique=False,
    )
    op.create_index(
        "ix_shifts_scheduled",
        "shifts",
        ["org_id", "start_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_table(
        "change_requests",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reschedule",
                "cancel",
                "other",
                name="changerequestkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("original_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("original_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("proposed_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("proposed_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "withdrawn",
                name="changerequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("response_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "kind <> 'reschedule' OR (proposed_end > proposed_start) IS TRUE",
            name=op.f("ck_change_requests_reschedule_has_times"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_change_requests_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "decided_by_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_change_requests_org_id_decided_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "requester_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_change_requests_org_id_requester_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_change_requests_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_change_requests_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_change_requests")),
    )
    op.execute("CALL protect_tenant_table('change_requests', append_only => false)")
    op.create_index(
        op.f("ix_change_requests_org_id_client_id"),
        "change_requests",
        ["org_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_change_requests_org_id_shift_id"),
        "change_requests",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_change_requests_org_id_status_created_at"),
        "change_requests",
        ["org_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_change_requests_pending",
        "change_requests",
        ["org_id", "shift_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "clock_events",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("clock_in", "clock_out", name="clockeventkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column(
            "location_flag",
            sa.Enum(
                "ok", "outside", "unavailable", name="locationflag", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("is_counted", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_clock_events_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_clock_events_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_clock_events_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_clock_events")),
    )
    op.execute("CALL protect_tenant_table('clock_events', append_only => true)")
    op.create_index(
        op.f("ix_clock_events_org_id_shift_id"),
        "clock_events",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_table(
        "document_reads",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "document_id"],
            ["documents.org_id", "documents.id"],
            name=op.f("fk_document_reads_org_id_document_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_document_reads_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_document_reads_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_document_reads")),
        sa.UniqueConstraint(
            "org_id",
            "user_id",
            "document_id",
            name=op.f("uq_document_reads_org_id_user_id_document_id"),
        ),
    )
    op.execute("CALL protect_tenant_table('document_reads', append_only => true)")
    op.create_table(
        "form_responses",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_form_responses_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_form_responses_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_form_responses_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "template_id", "template_version"],
            [
                "form_template_versions.org_id",
                "form_template_versions.template_id",
                "form_template_versions.version",
            ],
            name=op.f("fk_form_responses_org_id_template_id_template_version"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_responses_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_form_responses")),
    )
    op.execute("CALL protect_tenant_table('form_responses', append_only => true)")
    op.create_index(
        op.f("ix_form_responses_org_id_author_id_submitted_at"),
        "form_responses",
        ["org_id", "author_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_form_responses_org_id_client_id_submitted_at_id"),
        "form_responses",
        ["org_id", "client_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_form_responses_org_id_shift_id"),
        "form_responses",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_form_responses_org_id_submitted_at_id"),
        "form_responses",
        ["org_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "notes",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("progress", "case", "incident", name="notetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("goals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("parent_note_id", sa.Uuid(), nullable=True),
        sa.Column("thread_author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_notes_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_notes_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "parent_note_id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_notes_org_id_parent_note_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_notes_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_notes_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_notes")),
    )
    op.execute("CALL protect_tenant_table('notes', append_only => true)")
    op.create_index(
        op.f("ix_notes_org_id_author_id_submitted_at_id"),
        "notes",
        ["org_id", "author_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notes_org_id_client_id_submitted_at_id"),
        "notes",
        ["org_id", "client_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notes_org_id_parent_note_id"),
        "notes",
        ["org_id", "parent_note_id"],
        unique=False,
        postgresql_where=sa.text("parent_note_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_notes_org_id_shift_id"), "notes", ["org_id", "shift_id"], unique=False)
    op.create_index(
        op.f("ix_notes_org_id_submitted_at_id"),
        "notes",
        ["org_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notes_org_id_type_submitted_at_id"),
        "notes",
        ["org_id", "type", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "shift_assignments",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_shift_assignments_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_shift_assignments_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_shift_assignments")),
        sa.UniqueConstraint(
            "org_id",
            "shift_id",
            "worker_id",
            "client_id",
            name=op.f("uq_shift_assignments_org_id_shift_id_worker_id_client_id"),
        ),
    )
    op.execute("CALL protect_tenant_table('shift_assignments', append_only => true)")
    op.create_index(
        op.f("ix_shift_assignments_org_id_worker_id_client_id"),
        "shift_assignments",
        ["org_id", "worker_id", "client_id"],
        unique=False,
    )
    op.create_table(
        "shift_confirmations",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "delivered", "client_absent", name="shiftoutcome", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("travel_to_client_km", sa.Numeric(precision=5, scale=1), nullable=False),
        sa.Column("travel_with_client_km", sa.Numeric(precision=5, scale=1), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "signature",
                "typed_name",
                "not_confirmed",
                name="confirmationmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "confirmer_role",
            sa.Enum("client", "representative", name="confirmerrole", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("confirmer_name", sa.Text(), nullable=True),
        sa.Column("signature", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_shift_confirmations_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_shift_confirmations_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_shift_confirmations_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_shift_confirmations")),
    )
    op.execute("CALL protect_tenant_table('shift_confirmations', append_only => true)")
    op.create_index(
        op.f("ix_shift_confirmations_org_id_shift_id"),
        "shift_confirmations",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_table(
        "shift_corrections",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("coordinator_id", sa.Uuid(), nullable=False),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "coordinator_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_shift_corrections_org_id_coordinator_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_shift_corrections_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "worker_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_shift_corrections_org_id_worker_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_shift_corrections_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_shift_corrections")),
    )
    op.execute("CALL protect_tenant_table('shift_corrections', append_only => true)")
    op.create_index(
        op.f("ix_shift_corrections_org_id_shift_id"),
        "shift_corrections",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_table(
        "shift_reviews",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("reasons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("pending_reasons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("evidence_author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "corrected",
                "cleared",
                name="reviewstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "evidence_author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_shift_reviews_org_id_evidence_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "resolved_by_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_shift_reviews_org_id_resolved_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_shift_reviews_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_shift_reviews_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_shift_reviews")),
        sa.UniqueConstraint("org_id", "shift_id", name=op.f("uq_shift_reviews_org_id_shift_id")),
    )
    op.execute("CALL protect_tenant_table('shift_reviews', append_only => false)")
    op.create_index(
        "ix_shift_reviews_open",
        "shift_reviews",
        ["org_id", "opened_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "task_outcomes",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task", sa.Text(), nullable=False),
        sa.Column("occurrence", sa.Integer(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_task_outcomes_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_task_outcomes_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_task_outcomes_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_task_outcomes")),
    )
    op.execute("CALL protect_tenant_table('task_outcomes', append_only => true)")
    op.create_index(
        op.f("ix_task_outcomes_org_id_shift_id"),
        "task_outcomes",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_table(
        "time_correction_requests",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_time_correction_requests_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "shift_id"],
            ["shifts.org_id", "shifts.id"],
            name=op.f("fk_time_correction_requests_org_id_shift_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_time_correction_requests_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_time_correction_requests")),
    )
    op.execute("CALL protect_tenant_table('time_correction_requests', append_only => true)")
    op.create_index(
        op.f("ix_time_correction_requests_org_id_shift_id"),
        "time_correction_requests",
        ["org_id", "shift_id"],
        unique=False,
    )
    op.create_table(
        "form_addenda",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("response_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_form_addenda_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_form_addenda_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "response_id"],
            ["form_responses.org_id", "form_responses.id"],
            name=op.f("fk_form_addenda_org_id_response_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_addenda_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_form_addenda")),
    )
    op.execute("CALL protect_tenant_table('form_addenda', append_only => true)")
    op.create_index(
        op.f("ix_form_addenda_org_id_response_id"),
        "form_addenda",
        ["org_id", "response_id"],
        unique=False,
    )
    op.create_table(
        "incident_details",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "low",
                "medium",
                "high",
                "critical",
                name="incidentseverity",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("people_involved", sa.Text(), nullable=False),
        sa.Column("immediate_action", sa.Text(), nullable=False),
        sa.Column("reportable", sa.Boolean(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("witnesses", sa.Text(), nullable=True),
        sa.Column("harm", sa.Text(), nullable=True),
        sa.Column("handover_summary", sa.Text(), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "note_id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_incident_details_org_id_note_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_incident_details_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_incident_details")),
        sa.UniqueConstraint("org_id", "note_id", name=op.f("uq_incident_details_org_id_note_id")),
    )
    op.execute("CALL protect_tenant_table('incident_details', append_only => true)")
    op.create_table(
        "incident_reviews",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "low",
                "medium",
                "high",
                "critical",
                name="incidentseverity",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reportable", sa.Boolean(), nullable=False),
        sa.Column("handover_summary", sa.Text(), nullable=True),
        sa.Column("handover_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.Column("aware_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("classification_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "acknowledged_by_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_incident_reviews_org_id_acknowledged_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_incident_reviews_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_incident_reviews_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "closed_by_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_incident_reviews_org_id_closed_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_incident_reviews_org_id_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_incident_reviews_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_incident_reviews")),
    )
    op.execute("CALL protect_tenant_table('incident_reviews', append_only => false)")
    op.create_index(
        "ix_incident_reviews_open",
        "incident_reviews",
        ["org_id", "submitted_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_incident_reviews_org_id_author_id_submitted_at"),
        "incident_reviews",
        ["org_id", "author_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incident_reviews_org_id_client_id_handover_changed_at"),
        "incident_reviews",
        ["org_id", "client_id", "handover_changed_at"],
        unique=False,
    )
    op.create_table(
        "media_items",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("note_id", sa.Uuid(), nullable=True),
        sa.Column("form_response_id", sa.Uuid(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "document", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "client_id"],
            ["clients.org_id", "clients.id"],
            name=op.f("fk_media_items_org_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "note_id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_media_items_org_id_note_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "uploader_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_media_items_org_id_uploader_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_media_items_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_media_items")),
    )
    op.execute("CALL protect_tenant_table('media_items', append_only => true)")
    op.create_index(
        op.f("ix_media_items_org_id_client_id_created_at_id"),
        "media_items",
        ["org_id", "client_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "note_retractions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("coordinator_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "coordinator_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_note_retractions_org_id_coordinator_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "note_id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_note_retractions_org_id_note_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_note_retractions_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_note_retractions")),
        sa.UniqueConstraint("org_id", "note_id", name=op.f("uq_note_retractions_org_id_note_id")),
    )
    op.execute("CALL protect_tenant_table('note_retractions', append_only => true)")
    op.create_table(
        "incident_classifications",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("coordinator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "scheme",
            sa.Enum(
                "ndis",
                "sirs",
                "cims",
                "other",
                name="reportingscheme",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reportable_type",
            sa.Enum(
                "death",
                "serious_injury",
                "abuse_or_neglect",
                "unlawful_contact",
                "sexual_misconduct",
                "unauthorised_restrictive_practice",
                "unreasonable_force",
                "unlawful_sexual_contact",
                "psychological_abuse",
                "unexpected_death",
                "stealing_or_coercion",
                "neglect",
                "inappropriate_restrictive_practice",
                "unexplained_absence",
                name="reportabletype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("caused_harm", sa.Boolean(), nullable=True),
        sa.Column("priority", sa.Integer(), nullable=True),
        sa.Column("scheme_name", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "coordinator_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_incident_classifications_org_id_coordinator_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "review_id"],
            ["incident_reviews.org_id", "incident_reviews.id"],
            name=op.f("fk_incident_classifications_org_id_review_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_incident_classifications_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_incident_classifications")),
    )
    op.execute("CALL protect_tenant_table('incident_classifications', append_only => false)")
    op.create_index(
        op.f("ix_incident_classifications_org_id_review_id"),
        "incident_classifications",
        ["org_id", "review_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("generate_row_version()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_messages_org_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "conversation_id"],
            ["conversations.org_id", "conversations.id"],
            name=op.f("fk_messages_org_id_conversation_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "media_id"],
            ["media_items.org_id", "media_items.id"],
            name=op.f("fk_messages_org_id_media_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_messages_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "org_id",
            "conversation_id",
            "sequence",
            name=op.f("uq_messages_org_id_conversation_id_sequence"),
        ),
    )
    op.execute("CALL protect_tenant_table('messages', append_only => true)")
    op.create_table(
        "incident_deadlines",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("classification_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "first_notice", "full_report", name="deadlinekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "classification_id"],
            ["incident_classifications.org_id", "incident_classifications.id"],
            name=op.f("fk_incident_deadlines_org_id_classification_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "review_id"],
            ["incident_reviews.org_id", "incident_reviews.id"],
            name=op.f("fk_incident_deadlines_org_id_review_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_incident_deadlines_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_incident_deadlines")),
    )
    op.execute("CALL protect_tenant_table('incident_deadlines', append_only => false)")
    op.create_index(
        op.f("ix_incident_deadlines_org_id_review_id"),
        "incident_deadlines",
        ["org_id", "review_id"],
        unique=False,
    )
    op.create_index(
        "ix_incident_deadlines_unreminded",
        "incident_deadlines",
        ["org_id", "remind_at"],
        unique=False,
        postgresql_where=sa.text("notified_at IS NULL AND reminded_at IS NULL"),
    )
