"""Release entry for the Celery worker and its schedule."""

from verandah.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
