"""The release entry's processes on an empty database, with moto as S3."""

import os
import secrets
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, replace

from tests.release_entry import (
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    create_release_settings,
    send_proxied_request,
)
from tests.s3_server import run_s3_server
from verandah_dev.database import create_database, drop_test_database


@dataclass(frozen=True)
class ReleaseServer:
    url: str
    environment: dict[str, str]

    def run_command(self, *arguments):
        result = subprocess.run(
            [sys.executable, "-m", "flask", *map(str, arguments)],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )
        assert result.returncode == 0, result.stderr
        return result.stdout

    def send_request(self, method, path, token=None, **options):
        response = send_proxied_request(method, self.url + path, token, **options)
        assert response.ok, response.text
        return response


@contextmanager
def run_release_server(config):
    with ExitStack() as stack:
        config = _create_empty_database(stack, config)
        api_socket = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        # It is bound and never listens, so the server's email stays queued.
        smtp_socket = stack.enter_context(socket.socket())
        smtp_socket.bind(("127.0.0.1", 0))
        settings = create_release_settings(
            config.database_url.render_as_string(hide_password=False),
            config.redis_url,
            stack.enter_context(run_s3_server()),
            smtp_port=smtp_socket.getsockname()[1],
        )
        entry = {"PYTHONPATH": str(SERVER_DIRECTORY), "FLASK_APP": "verandah.wsgi"}
        environment = os.environ | entry | settings
        api_command = "gunicorn verandah.wsgi:app --worker-class=gevent --no-control-socket"
        api_command += f" --graceful-timeout=2 --bind=fd://{api_socket.fileno()}"
        _start_process(stack, api_command, environment, pass_fds=[api_socket.fileno()])
        worker_command = "celery --app=verandah.celery_app worker --pool=solo --without-mingle"
        _start_process(stack, worker_command, environment)
        yield ReleaseServer(f"http://127.0.0.1:{api_socket.getsockname()[1]}", environment)


def _create_empty_database(stack, config):
    name = f"verandah_test_{secrets.token_hex(6)}"
    config = replace(config, database_url=config.database_url.set(database=name))
    create_database(config)
    stack.callback(drop_test_database, config)
    return config


def _start_process(stack, command, environment, **options):
    arguments = [sys.executable, "-m", *command.split()]
    process = subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=environment, **options)
    stack.enter_context(process)
    stack.callback(process.terminate)
