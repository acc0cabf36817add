"""Settings that every process reads from the environment."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32


class ConfigError(Exception):
    """An environment variable is missing or has an unsafe value."""


@dataclass(frozen=True)
class Config:
    database_url: URL
    redis_url: str = field(repr=False)
    secret_key: str = field(repr=False)
    database_pool_size: int = 10
    trusted_proxy_count: int = 0

    @property
    def redis_key_prefix(self) -> str:
        """Separates deployments that share one Redis server."""
        return f"verandah:{self.database_url.database}:"


def get_required_setting(environment: Mapping[str, str], name: str) -> str:
    value = environment.get(name, "").strip()
    if not value:
        raise ConfigError(f"{name} is not set")
    return value


def get_integer_setting(environment: Mapping[str, str], name: str, default: int) -> int:
    value = environment.get(name, str(default))
    if not value.isdecimal():
        raise ConfigError(f"{name}={value!r} is not a non-negative integer")
    return int(value)


def parse_database_url(value: str) -> URL:
    return make_url(value).set(drivername="postgresql+psycopg")


def load_config(environment: Mapping[str, str]) -> Config:
    secret_key = get_required_setting(environment, "SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY is shorter than {MIN_SECRET_KEY_LENGTH} characters")
    return Config(
        database_url=parse_database_url(get_required_setting(environment, "DATABASE_URL")),
        redis_url=get_required_setting(environment, "REDIS_URL"),
        secret_key=secret_key,
        database_pool_size=get_integer_setting(environment, "DATABASE_POOL_SIZE", 10),
        trusted_proxy_count=get_integer_setting(environment, "TRUSTED_PROXY_COUNT", 0),
    )
