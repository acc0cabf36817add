import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, func, select, text
from sqlalchemy.exc import IntegrityError, ProgrammingError

from verandah.extensions import db
from verandah.models.base import Base, TenantModel

TENANT_MODELS = sorted(
    (mapper.class_ for mapper in Base.registry.mappers if issubclass(mapper.class_, TenantModel)),
    key=lambda model: model.__tablename__,
)
APPEND_ONLY_TABLES = sorted(
    {"audit_events", "clock_events", "form_responses", "notes"}
    | {model.__tablename__ for model in TENANT_MODELS if model.is_append_only}
)


def test_migrations_match_the_models(app, config):
    with create_engine(config.database_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_row_level_security_is_active_on_every_tenant_table(factory):
    with factory.transaction():
        unprotected_tables = [
            model.__tablename__
            for model in TENANT_MODELS
            if not db.session.scalar(select(func.row_security_active(model.__tablename__)))
        ]

    assert unprotected_tables == []


def test_row_cannot_be_written_for_another_organisation(other_factory, factory, client):
    with pytest.raises(ProgrammingError, match="row-level security"), factory.transaction():
        db.session.execute(text("UPDATE clients SET org_id = :id"), {"id": other_factory.org_id})


def test_foreign_key_refuses_another_organisations_id(factory, other_factory, worker):
    with pytest.raises(IntegrityError):
        factory.create_shift(worker, other_factory.create_client())


@pytest.mark.parametrize("table", APPEND_ONLY_TABLES)
@pytest.mark.parametrize("statement", ["UPDATE {} SET id = id", "DELETE FROM {}"])
def test_append_only_table_cannot_be_changed(factory, table, statement):
    with pytest.raises(ProgrammingError, match="permission denied"), factory.transaction():
        db.session.execute(text(statement.format(table)))
