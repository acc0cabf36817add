"""moto as S3, on loopback."""

import secrets
from contextlib import contextmanager

import boto3
from moto.server import ThreadedMotoServer

REGION = "ap-southeast-2"


@contextmanager
def run_s3_server():
    """Yield the endpoint URL."""
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    try:
        yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    finally:
        server.stop()


def create_bucket(endpoint_url):
    """Return the name, which is random because moto's servers in one process share buckets."""
    bucket = f"verandah-test-{secrets.token_hex(6)}"
    session = boto3.Session("testing", "testing", region_name=REGION)
    session.client("s3", endpoint_url=endpoint_url).create_bucket(
        Bucket=bucket, CreateBucketConfiguration={"LocationConstraint": REGION}
    )
    return bucket
