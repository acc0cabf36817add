import pytest
from flask import Flask

from verandah import health
from verandah.auth.transport import refuse_plain_http
from verandah.config import ConfigError, load_release_config
from verandah.error_handlers import register_error_handlers

SETTINGS = {"DATABASE_URL": "postgresql://localhost/verandah", "REDIS_URL": "redis://localhost"}


@pytest.mark.parametrize(
    "secret_key", ["", "9f86d081", "ab" * 32, "change-me-to-a-long-random-string-please"]
)
def test_release_refuses_a_missing_or_weak_secret(secret_key):
    with pytest.raises(ConfigError, match="SECRET_KEY"):
        load_release_config(SETTINGS | {"SECRET_KEY": secret_key})


def test_release_refuses_the_development_secret(config):
    with pytest.raises(ConfigError, match="SECRET_KEY"):
        load_release_config(SETTINGS | {"SECRET_KEY": config.secret_key})


@pytest.mark.parametrize(
    ("url", "expected_status"),
    [
        ("http://localhost/records", 403),
        ("https://localhost/records", 200),
        ("http://localhost/health", 200),
    ],
)
def test_release_refuses_plain_http_except_for_health_checks(url, expected_status):
    app = Flask(__name__)
    app.register_blueprint(health.blueprint)
    app.add_url_rule("/records", "records", lambda: {})
    register_error_handlers(app)
    refuse_plain_http(app)

    assert app.test_client().get(url).status_code == expected_status
