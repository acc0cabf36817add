import smtplib
import ssl
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import cast

from flask import current_app
from flask_mail import Connection, Mail, Message

from verandah.config import get_integer_setting, get_required_setting
from verandah.integrations.mail import Email

SMTP_TIMEOUT_SECONDS = 20
IMPLICIT_TLS_PORT = 465


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    username: str
    password: str = field(repr=False)
    sender: str

    def send(self, email: Email) -> None:
        message = Message(email.subject, [email.recipient], email.body, sender=self.sender)
        with _VerifiedConnection(self) as connection:
            connection.send(message)


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection verifies no certificate and has no timeout."""

    def __init__(self, mailer: SmtpMailer) -> None:
        # A `Message` reads its encoding settings from the app's extension.
        super().__init__(cast(Mail, Mail().init_app(current_app)))
        self._mailer = mailer

    def configure_host(self) -> smtplib.SMTP:
        mailer, context = self._mailer, ssl.create_default_context()
        host: smtplib.SMTP
        if mailer.port == IMPLICIT_TLS_PORT:
            host = smtplib.SMTP_SSL(
                mailer.host, mailer.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(mailer.host, mailer.port, timeout=SMTP_TIMEOUT_SECONDS)
            host.starttls(context=context)
        host.login(mailer.username, mailer.password)
        return host


def load_smtp_mailer(environment: Mapping[str, str]) -> SmtpMailer:
    return SmtpMailer(
        host=get_required_setting(environment, "SMTP_HOST"),
        port=get_integer_setting(environment, "SMTP_PORT", 587),
        username=get_required_setting(environment, "SMTP_USERNAME"),
        password=get_required_setting(environment, "SMTP_PASSWORD"),
        sender=get_required_setting(environment, "MAIL_SENDER"),
    )
