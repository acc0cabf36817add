"""Release entry for gunicorn and the `flask` command."""

import os

from verandah.app import create_app
from verandah.auth.transport import refuse_plain_http
from verandah.config import load_release_config
from verandah.integrations import Integrations
from verandah.integrations.s3 import load_s3_object_store
from verandah.integrations.smtp import load_smtp_mailer
from verandah.logs import configure_logging

configure_logging()
app = create_app(
    load_release_config(os.environ),
    Integrations(load_s3_object_store(os.environ), load_smtp_mailer(os.environ)),
)
refuse_plain_http(app)
