"""Row-level security alone, with rows in every tenant table and no filter in the query."""

from uuid import uuid4

import pytest
from sqlalchemy import func, insert, select
from sqlalchemy.exc import ProgrammingError

from tests.factories import Factory
from verandah.extensions import db
from verandah.models.base import Base
from verandah.models.users import Role

TENANT_TABLES = sorted(Base.metadata.tables.keys() - {"organisations"})


@pytest.fixture(scope="module")
def populated_factory(records):
    worker = records.users[Role.WORKER]
    account = {"orgCode": records.factory.organisation.code, "username": worker.username}
    assert records.apis[Role.WORKER].post("/auth/password-codes", json=account).status_code == 204
    assert records.apis[Role.CLIENT].post("/profile/deletion-request").status_code == 200
    records.factory.create_socket_connection(worker)
    return records.factory


@pytest.fixture(scope="module")
def empty_factory(app):
    return Factory(app)


def count_rows_by_organisation(table_name):
    org_id = Base.metadata.tables[table_name].c.org_id
    return dict(db.session.execute(select(org_id, func.count()).group_by(org_id)).all())


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_organisation_reads_its_own_rows_only(populated_factory, table_name):
    with populated_factory.transaction():
        assert list(count_rows_by_organisation(table_name)) == [populated_factory.org_id]


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_other_organisation_reads_none_of_the_rows(populated_factory, empty_factory, table_name):
    with empty_factory.transaction():
        assert count_rows_by_organisation(table_name).keys() <= {empty_factory.org_id}


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_session_without_an_organisation_reads_no_rows(app, populated_factory, table_name):
    with app.app_context():
        assert count_rows_by_organisation(table_name) == {}


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_other_organisation_cannot_insert_a_row(populated_factory, empty_factory, table_name):
    table = Base.metadata.tables[table_name]
    with populated_factory.transaction():
        row = db.session.execute(select(table).limit(1)).one()._asdict()

    with pytest.raises(ProgrammingError, match="row-level security"), empty_factory.transaction():
        db.session.execute(insert(table).values(row | {"id": uuid4()}))
