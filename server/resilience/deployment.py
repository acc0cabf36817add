"""The release entry, set up and started with the commands in docs/deployment.md."""

import os
import shlex
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psycopg
import requests

from resilience.documentation import read_code_block
from resilience.processes import LOOPBACK, ManagedProcess, find_free_port, is_listening, wait_until
from resilience.services import (
    PostgresServer,
    RedisServer,
    SmtpServer,
    find_postgres_directory,
)
from tests.release_entry import (
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    create_release_settings,
    send_proxied_request,
)
from tests.s3_server import S3Server


class Deployment:
    def __init__(self, log_directory, s3):
        self.postgres = PostgresServer(log_directory)
        self.redis = RedisServer(log_directory)
        self.s3 = s3
        self.smtp = SmtpServer(log_directory)
        self.api_port = find_free_port()
        self.url = f"http://{LOOPBACK}:{self.api_port}"
        self._environment = self._build_environment()
        self.api = self._define_process("API", log_directory / "api.log")
        self.celery_worker = self._define_process("Celery worker", log_directory / "worker.log")
        self.celery_beat = self._define_process("Celery beat", log_directory / "beat.log")

    def create_database(self):
        self.postgres.start()
        sql = read_code_block("deployment.md", "Create the database")
        self.postgres.execute_as_administrator(sql)

    def start_processes(self):
        for process in (self.api, self.celery_worker, self.celery_beat):
            process.start()
        wait_until(lambda: is_listening(self.api_port), "gunicorn is listening")
        self.wait_until_healthy()

    def kill_processes(self):
        for process in (self.api, self.celery_worker, self.celery_beat):
            process.kill()

    def wait_until_healthy(self):
        wait_until(lambda: self.get_readiness().json().get("status") == "ok", "status is ok")

    def get_readiness(self):
        return requests.get(f"{self.url}/health/ready", timeout=TIMEOUT_SECONDS)

    def send_request(self, method, path, token=None, **options):
        return send_proxied_request(method, self.url + path, token, **options)

    def fetch_json(self, method, path, token=None, **options):
        response = self.send_request(method, path, token, **options)
        assert response.ok, response.text
        return response.json()

    def run_script(self, script, **variables):
        result = subprocess.run(
            ["bash", "-euc", script],
            cwd=SERVER_DIRECTORY,
            env=self._environment | variables,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )
        assert result.returncode == 0, result.stderr
        return result.stdout

    def query_rows(self, sql, *parameters):
        with psycopg.connect(self._environment["DATABASE_URL"]) as connection:
            return connection.execute(sql, parameters).fetchall()

    def _define_process(self, heading, log_path):
        arguments = shlex.split(read_code_block("deployment.md", heading))
        return ManagedProcess(arguments, log_path, cwd=SERVER_DIRECTORY, env=self._environment)

    def _build_environment(self):
        """Inherit only PATH, so that no setting can name a service of the developer's."""
        path = [Path(sys.executable).parent, find_postgres_directory(), os.environ["PATH"]]
        settings = create_release_settings(
            f"postgresql://verandah@{LOOPBACK}:{self.postgres.port}/verandah",
            f"redis://{LOOPBACK}:{self.redis.port}/0",
            self.s3.url,
            self.smtp.port,
        )
        return settings | {
            "PATH": os.pathsep.join(map(str, path)),
            "SSL_CERT_FILE": str(self.smtp.authority_path),
            "BIND_ADDRESS": f"{LOOPBACK}:{self.api_port}",
            "WEB_CONCURRENCY": "2",
        }


@contextmanager
def run_deployment(log_directory):
    with ExitStack() as stack:
        s3 = S3Server()
        s3.start()
        stack.callback(s3.kill)
        deployment = Deployment(log_directory, s3)
        for service in (deployment.redis, deployment.smtp):
            service.start()
            stack.callback(service.kill)
        deployment.postgres.create_cluster()
        stack.callback(deployment.postgres.delete_cluster)
        deployment.create_database()
        deployment.run_script(read_code_block("deployment.md", "Migrate"))
        stack.callback(deployment.kill_processes)
        deployment.start_processes()
        yield deployment
