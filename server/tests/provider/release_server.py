"""The release entry's processes on an empty database, with moto as S3."""

import os
import secrets
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, replace
from pathlib import Path

import requests
from sqlalchemy import text

from tests.s3_server import REGION, create_bucket, run_s3_server
from verandah_dev.database import connect_to_cluster, drop_test_database

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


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
        """Send the request as the TLS proxy would forward it."""
        headers = {"X-Forwarded-Proto": "https", "Authorization": token and f"Bearer {token}"}
        response = requests.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )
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
        s3_url = stack.enter_context(run_s3_server())
        environment = {
            **os.environ,
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "FLASK_APP": "verandah.wsgi",
            "DATABASE_URL": config.database_url.render_as_string(hide_password=False),
            "REDIS_URL": config.redis_url,
            "SECRET_KEY": secrets.token_hex(32),
            "TRUSTED_PROXY_COUNT": "1",
            "AWS_REGION": REGION,
            "AWS_ACCESS_KEY_ID": "testing",
            "AWS_SECRET_ACCESS_KEY": "testing",
            "AWS_EC2_METADATA_DISABLED": "true",
            "S3_BUCKET": create_bucket(s3_url),
            "S3_ENDPOINT_URL": s3_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_socket.getsockname()[1]),
            "SMTP_USERNAME": "verandah",
            "SMTP_PASSWORD": secrets.token_hex(8),
            "MAIL_SENDER": "verandah@example.org",
        }
        api_command = "gunicorn verandah.wsgi:app --worker-class=gevent --no-control-socket"
        api_command += f" --graceful-timeout=2 --bind=fd://{api_socket.fileno()}"
        _start_process(stack, api_command, environment, pass_fds=[api_socket.fileno()])
        worker_command = "celery --app=verandah.celery_app worker --pool=solo --without-mingle"
        _start_process(stack, worker_command, environment)
        yield ReleaseServer(f"http://127.0.0.1:{api_socket.getsockname()[1]}", environment)


def _create_empty_database(stack, config):
    name = f"verandah_test_{secrets.token_hex(6)}"
    with connect_to_cluster(config) as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    config = replace(config, database_url=config.database_url.set(database=name))
    stack.callback(drop_test_database, config)
    return config


def _start_process(stack, command, environment, **options):
    arguments = [sys.executable, "-m", *command.split()]
    process = subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=environment, **options)
    stack.enter_context(process)
    stack.callback(process.terminate)
