"""Checks of PostgreSQL and Redis. Each failure is one line that names the setting to change."""

from click import ClickException
from redis import Redis, RedisError
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from verandah.config import Config
from verandah_dev.database import connect_to_cluster

MIN_POSTGRESQL_VERSION = 15
MIN_REDIS_VERSION = 6

_SELECT_HAS_PRIVILEGES = text("""
    SELECT rolsuper OR (
        (rolcreatedb OR EXISTS (SELECT FROM pg_database WHERE datname = :name))
        AND (rolcreaterole OR coalesce(pg_has_role(to_regrole('verandah_app'), 'USAGE'), false))
    )
    FROM pg_roles WHERE rolname = current_user
""")


def check_postgresql(config: Config) -> None:
    url = config.database_url.set(drivername="postgresql")
    try:
        with connect_to_cluster(config) as connection:
            version = int(connection.scalar(text("SHOW server_version_num"))) // 10_000
            has_privileges = connection.scalar(_SELECT_HAS_PRIVILEGES, {"name": url.database})
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        raise ClickException(
            f"PostgreSQL refused {url} ({cause}); start it or set DATABASE_URL."
        ) from error
    if version < MIN_POSTGRESQL_VERSION:
        raise ClickException(
            f"PostgreSQL {version} is older than {MIN_POSTGRESQL_VERSION}; set DATABASE_URL."
        )
    if not has_privileges:
        raise ClickException(
            "The PostgreSQL login lacks CREATEDB or CREATEROLE; grant them or set DATABASE_URL."
        )


def check_redis(config: Config) -> None:
    try:
        version = Redis.from_url(config.redis_url, socket_connect_timeout=5).info()["redis_version"]
    except RedisError as error:
        raise ClickException(
            f"Redis is unreachable ({error}); start it or set REDIS_URL."
        ) from error
    if int(version.partition(".")[0]) < MIN_REDIS_VERSION:
        raise ClickException(f"Redis {version} is older than {MIN_REDIS_VERSION}; set REDIS_URL.")
