"""Flask extensions, and access to the objects that `create_app` receives."""

from typing import cast

from flask import current_app
from flask_jwt_extended import JWTManager
from flask_sqlalchemy import SQLAlchemy
from redis import Redis
from sqlalchemy import MetaData

from verandah.config import Config

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
    }
)
db = SQLAlchemy(metadata=metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()


def get_config() -> Config:
    return cast(Config, current_app.extensions["verandah_config"])


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
