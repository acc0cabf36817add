"""Settings that every process reads from the environment."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("secret", "change", "example", "password", "develop")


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


def load_release_config(environment: Mapping[str, str]) -> Config:
    """Also refuse a SECRET_KEY that was typed or copied from an example."""
    config = load_config(environment)
    is_repetitive = len(set(config.secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    if is_repetitive or any(word in config.secret_key.lower() for word in PLACEHOLDER_WORDS):
        raise ConfigError("SECRET_KEY is not random; generate one with `openssl rand -hex 32`")
    return config
