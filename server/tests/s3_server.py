"""moto as S3, on loopback."""

import secrets
from contextlib import contextmanager

import boto3
from moto.server import ThreadedMotoServer

REGION = "ap-southeast-2"


class S3Server:
    """A restart keeps the port and the objects, which moto holds in this process."""

    def __init__(self):
        self._port = 0

    @property
    def url(self):
        return f"http://127.0.0.1:{self._port}"

    def start(self):
        self._server = ThreadedMotoServer("127.0.0.1", self._port, verbose=False)
        self._server.start()
        _, self._port = self._server.get_host_and_port()

    def kill(self):
        self._server.stop()


@contextmanager
def run_s3_server():
    """Yield the endpoint URL."""
    server = S3Server()
    server.start()
    try:
        yield server.url
    finally:
        server.kill()


def create_bucket(endpoint_url):
    """Return the name, which is random because moto's servers in one process share buckets."""
    bucket = f"verandah-test-{secrets.token_hex(6)}"
    session = boto3.Session("testing", "testing", region_name=REGION)
    session.client("s3", endpoint_url=endpoint_url).create_bucket(
        Bucket=bucket, CreateBucketConfiguration={"LocationConstraint": REGION}
    )
    return bucket
