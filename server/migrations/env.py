"""Runs migrations as the owner in DATABASE_URL, not as the application's restricted role."""

from typing import Any

from alembic import context
from alembic.autogenerate.rewriter import Rewriter
from alembic.operations import ops
from sqlalchemy import NullPool, create_engine

from verandah.extensions import get_config
from verandah.models.base import Base, TenantModel

rewriter = Rewriter()


@rewriter.rewrites(ops.CreateTableOp)
def add_table_protection(
    _context: Any, _revision: Any, operation: ops.CreateTableOp
) -> list[ops.MigrateOperation]:
    """Follow each new tenant table with its grants, security policy and version trigger."""
    models = {mapper.class_.__tablename__: mapper.class_ for mapper in Base.registry.mappers}
    model = models[operation.table_name]
    if not issubclass(model, TenantModel):
        return [operation]
    is_append_only = str(model.is_append_only).lower()
    call = f"CALL protect_tenant_table('{operation.table_name}', append_only => {is_append_only})"
    return [operation, ops.ExecuteSQLOp(call)]


with create_engine(get_config().database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        process_revision_directives=rewriter,
    )
    with context.begin_transaction():
        context.run_migrations()
