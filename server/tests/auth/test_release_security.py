import logging
import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask

from verandah import health
from verandah.auth.transport import refuse_plain_http
from verandah.config import ConfigError, load_release_config
from verandah.error_handlers import register_error_handlers
from verandah.integrations.mail import Email
from verandah.integrations.smtp import SmtpMailer
from verandah.logs import RedactingFormatter

SETTINGS = {"DATABASE_URL": "postgresql://localhost/verandah", "REDIS_URL": "redis://localhost"}
EMAIL = Email("lee@example.org", "Your Verandah code", "Your code: 1234 5678")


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


class Inbox(list):
    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.append(envelope)
        return "250 OK"


@pytest.fixture
def authority(monkeypatch, tmp_path):
    """A certificate authority that the mailer trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def send_email(app, request):
    """Sends EMAIL to a local SMTP server that presents `certificate`, and returns its inbox."""

    def send(certificate):
        tls_context = None
        if certificate:
            tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            certificate.configure_cert(tls_context)
        with socket.create_server(("127.0.0.1", 0)) as listener:
            port = listener.getsockname()[1]
        inbox = Inbox()
        server = Controller(
            inbox,
            hostname="127.0.0.1",
            port=port,
            tls_context=tls_context,
            authenticator=lambda *_: AuthResult(success=True),
        )
        server.start()
        request.addfinalizer(server.stop)
        with app.app_context():
            SmtpMailer("127.0.0.1", port, "user", "password", "app@example.org").send(EMAIL)
        return inbox

    return send


def test_email_reaches_a_verified_server(send_email, authority):
    [envelope] = send_email(authority.issue_cert("127.0.0.1"))

    assert envelope.rcpt_tos == [EMAIL.recipient]


def test_untrusted_smtp_certificate_is_refused(send_email, authority):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_email(trustme.CA().issue_cert("127.0.0.1"))


def test_smtp_certificate_for_another_host_is_refused(send_email, authority):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_email(authority.issue_cert("mail.example.org"))


def test_smtp_server_without_tls_is_refused(send_email):
    with pytest.raises(OSError, match="STARTTLS"):
        send_email(None)


def test_failed_task_is_logged_without_its_exception_message(app, caplog):
    @app.extensions["celery"].task(shared=False)
    def fail_with_value(value):
        raise ValueError(value)

    caplog.handler.setFormatter(RedactingFormatter())

    with caplog.at_level(logging.INFO):
        fail_with_value.apply(["lee@example.org"])

    assert "ValueError" in caplog.text
    assert "lee@example.org" not in caplog.text
