import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from verandah.integrations.mail import Email
from verandah.integrations.smtp import SmtpMailer

EMAIL = Email("lee@example.org", "Your Verandah code", "Your code: 1234 5678")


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
