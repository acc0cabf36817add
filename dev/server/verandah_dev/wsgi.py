"""Development entry for gunicorn, Celery and the `flask` command."""

import logging

from verandah.logs import configure_logging
from verandah_dev.app import create_dev_app
from verandah_dev.config import load_dev_config

configure_logging(logging.WARNING)
app = create_dev_app(load_dev_config())
celery = app.extensions["celery"]
