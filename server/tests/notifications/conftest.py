"""Real gunicorn and Celery processes on the test database.

The tests make their requests in the pytest process, so every event crosses Redis.
"""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import pytest
import requests

from tests.notifications.sockets import TIMEOUT_SECONDS, RecordingSocket


@contextmanager
def run_server_process(config, arguments, **options):
    environment = os.environ | {
        "DATABASE_URL": config.database_url.render_as_string(hide_password=False),
        "PYTHONPATH": os.pathsep.join(sys.path),
    }
    with subprocess.Popen(
        [sys.executable, "-m", *arguments], env=environment, **options
    ) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def server_url(app, config):
    # gunicorn inherits a listening socket, so connections wait in its backlog during start-up.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["gunicorn", "verandah_dev.wsgi:app", "--worker-class=gevent"]
        arguments += [f"--bind=fd://{listener.fileno()}", "--graceful-timeout=1"]
        with run_server_process(config, arguments, pass_fds=[listener.fileno()]):
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            # A socket token would expire during a slow start-up.
            requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS)
            yield url


@pytest.fixture
def start_celery_worker(app, config):
    """Return a context manager that runs a worker."""
    # The worker would otherwise start with the tasks of every earlier test.
    app.extensions["celery"].control.purge()
    arguments = ["celery", "--app=verandah_dev.wsgi:celery", "--quiet", "worker", "--pool=solo"]
    arguments += ["--without-mingle", "--without-gossip"]
    return lambda: run_server_process(config, arguments)


@pytest.fixture
def open_socket(server_url):
    sockets = []

    def open_with_token(token):
        sockets.append(RecordingSocket(server_url, token))
        return sockets[-1]

    yield open_with_token
    for recording_socket in sockets:
        recording_socket.close()


@pytest.fixture
def connect_socket(open_socket):
    return lambda api: open_socket(api.post("/socket-tokens").json["token"])
