import os
from pathlib import Path

from verandah.config import Config, load_config

DEV_DIRECTORY = Path(__file__).parents[2]

_DEFAULT_SETTINGS = {
    "DATABASE_URL": "postgresql://localhost/verandah",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only-secret-key-never-used-by-a-release",
}


def load_dev_config(**overrides: str) -> Config:
    return load_config({**_DEFAULT_SETTINGS, **os.environ, **overrides})


def get_data_directory(config: Config) -> Path:
    """Return where the stand-ins keep the files and mail that belong to one database."""
    return DEV_DIRECTORY / ".data" / str(config.database_url.database)
