import shutil

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import Connection, NullPool, create_engine, text

from verandah.config import Config
from verandah_dev.config import get_data_directory


def connect_to_cluster(config: Config) -> Connection:
    url = config.database_url.set(database="postgres")
    return create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    ).connect()


def create_database(config: Config) -> None:
    """Create the database if it is missing."""
    with connect_to_cluster(config) as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": config.database_url.database},
        )
        if not exists:
            name = _quote_database_name(connection, config)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def prepare_database(app: Flask, config: Config) -> None:
    create_database(config)
    with app.app_context():
        upgrade()


def analyze_database(config: Config) -> None:
    """Update the planner's statistics, as autovacuum does soon after a bulk load."""
    engine = create_engine(config.database_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text("VACUUM ANALYZE"))


def drop_test_database(config: Config) -> None:
    if not str(config.database_url.database).startswith("verandah_test_"):
        raise ValueError(f"database={config.database_url.database} is not a test database")
    with connect_to_cluster(config) as connection:
        name = _quote_database_name(connection, config)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
    shutil.rmtree(get_data_directory(config), ignore_errors=True)


def _quote_database_name(connection: Connection, config: Config) -> str:
    return connection.dialect.identifier_preparer.quote(str(config.database_url.database))
