"""The settings and requests that every test of the release entry needs."""

import secrets
from pathlib import Path

import requests

from tests.s3_server import REGION, create_bucket

SERVER_DIRECTORY = Path(__file__).parents[1]
# Covers two runs of the 30-second delivery job, on a busy machine.
TIMEOUT_SECONDS = 120


def create_release_settings(database_url, redis_url, s3_url, smtp_port):
    """Create a bucket, and return the environment variables that name it and the services."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": secrets.token_hex(32),
        "TRUSTED_PROXY_COUNT": "1",
        "AWS_REGION": REGION,
        "AWS_ACCESS_KEY_ID": "testing",
        "AWS_SECRET_ACCESS_KEY": "testing",
        "AWS_EC2_METADATA_DISABLED": "true",
        "S3_BUCKET": create_bucket(s3_url),
        "S3_ENDPOINT_URL": s3_url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_USERNAME": "verandah",
        "SMTP_PASSWORD": secrets.token_hex(8),
        "MAIL_SENDER": "verandah@example.org",
    }


def send_proxied_request(method, url, token=None, **options):
    """Send the request as the TLS proxy would forward it."""
    headers = {"X-Forwarded-Proto": "https", "Authorization": token and f"Bearer {token}"}
    return requests.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS, **options)
