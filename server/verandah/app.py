import json
from functools import partial
from pathlib import Path
from typing import Any

from flask import Flask, Response
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue
from flask_compress import Compress
from flask_migrate import Migrate
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from werkzeug.middleware.proxy_fix import ProxyFix

from verandah.auth.throttling import init_throttling
from verandah.cli import COMMANDS
from verandah.config import Config
from verandah.database import APPLICATION_ROLE
from verandah.error_handlers import register_error_handlers
from verandah.extensions import db, jwt
from verandah.features import BLUEPRINTS, PERIODIC_JOBS
from verandah.integrations import Integrations
from verandah.jobs import create_celery
from verandah.logs import register_request_logging
from verandah.notifications.sockets import init_sockets
from verandah.openapi import OPENAPI_SETTINGS, Api
from verandah.provider.exports.schemas import ProviderRecordsSchema
from verandah.sync.schemas import PushPayloadsSchema

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Upload routes raise it for their own request.
MAX_REQUEST_BYTES = 5 * 1024 * 1024
REDIS_TIMEOUT_SECONDS = 1
DATABASE_SETTINGS = [
    f"role={APPLICATION_ROLE}",
    "timezone=UTC",
    "jit=off",
    # The default, 4, suits spinning disks and makes PostgreSQL scan whole tables for a few rows.
    "random_page_cost=1.1",
]


class JsonProvider(DefaultJSONProvider):
    sort_keys = False


class TransactionalFlask(Flask):
    """Makes a request one transaction, which commits before the response is sent."""

    json_provider_class = JsonProvider

    def dispatch_request(self) -> ResponseReturnValue:
        response = super().dispatch_request()
        db.session.commit()
        return response


def create_app(config: Config, integrations: Integrations) -> Flask:
    app = TransactionalFlask("verandah", static_folder=None)
    app.config.update(_build_flask_settings(config))
    app.extensions["verandah_config"] = config
    app.extensions["verandah_integrations"] = integrations
    app.extensions["redis"] = _create_redis(config)
    app.extensions["celery"] = create_celery(app, config, PERIODIC_JOBS)

    register_request_logging(app)
    app.after_request(_add_security_headers)
    db.init_app(app)
    jwt.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    init_throttling(app, config)
    init_sockets(app, config)

    api = Api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    api.spec.components.schema("PushPayloads", schema=PushPayloadsSchema)
    api.spec.components.schema("ProviderRecords", schema=ProviderRecordsSchema)
    register_error_handlers(app)
    for command in COMMANDS:
        app.cli.add_command(command)

    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _build_flask_settings(config: Config) -> dict[str, Any]:
    return {
        **OPENAPI_SETTINGS,
        "SECRET_KEY": config.secret_key,
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 3,
        "COMPRESS_STREAMS": False,
        "SQLALCHEMY_DATABASE_URI": config.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {
                "options": " ".join(f"-c {setting}" for setting in DATABASE_SETTINGS),
                "connect_timeout": 5,
            },
            "pool_size": config.database_pool_size,
            # Shorter than the app's own timeout, so that an overloaded server does not spend its
            # time on requests that the phone has given up on.
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            # Audit events hold UUIDs, dates and timestamps.
            "json_serializer": partial(json.dumps, default=str),
        },
    }


def _create_redis(config: Config) -> Redis:
    # Requests work without Redis, so they must not wait for it to come back.
    return Redis.from_url(
        config.redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), 1),
    )


def _add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
