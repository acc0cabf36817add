from flask import Flask
from flask_cors import CORS

from verandah.app import create_app
from verandah.config import Config
from verandah.integrations import Integrations
from verandah_dev.config import get_data_directory
from verandah_dev.mailer import FakeMailer
from verandah_dev.object_store import FakeObjectStore

# The browser preview runs on another port than the API.
PREVIEW_ORIGINS = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app(config: Config) -> Flask:
    data_directory = get_data_directory(config)
    object_store = FakeObjectStore(data_directory / "objects", config.secret_key)
    app = create_app(config, Integrations(object_store, FakeMailer(data_directory / "mail")))
    object_store.register_download_route(app)
    CORS(app, origins=PREVIEW_ORIGINS, expose_headers=["Retry-After"], max_age=600)
    return app
