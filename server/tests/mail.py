"""Runs the jobs that send email, and reads what the fake mailer received."""

import re

from verandah.auth.tasks import send_code_emails
from verandah.notifications.tasks import deliver_notifications


def get_mailer(app):
    return app.extensions["verandah_integrations"].mailer


def receive_emails(factory, recipient):
    factory.run_job(send_code_emails)
    factory.run_job(deliver_notifications)
    return get_mailer(factory.app).list_emails(recipient)


def find_code(text):
    return re.search(r"[Cc]ode: (\d{4} \d{4})", text)[1]
