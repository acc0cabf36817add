"""Database tables. Importing the package registers all of them, for foreign keys and Alembic."""

from verandah.models import (  # noqa: F401
    audit,
    change_requests,
    clients,
    credentials,
    documents,
    feedback,
    forms,
    funding,
    imports,
    incidents,
    media,
    messages,
    notes,
    notifications,
    organisations,
    provider,
    shift_evidence,
    shifts,
    teams,
    users,
)
