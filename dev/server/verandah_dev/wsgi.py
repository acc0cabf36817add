"""Development entry for gunicorn, Celery and the `flask` command."""

import logging
import os

from verandah.logs import configure_logging
from verandah_dev.app import create_dev_app
from verandah_dev.config import load_dev_config

configure_logging(logging.getLevelNamesMapping()[os.environ.get("LOG_LEVEL", "WARNING")])
app = create_dev_app(load_dev_config())
celery = app.extensions["celery"]
