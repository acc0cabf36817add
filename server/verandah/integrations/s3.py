from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import IO, cast

import boto3
from botocore.config import Config as BotocoreConfig
from botocore.exceptions import BotoCoreError, ClientError

from verandah.config import ConfigError, get_required_setting
from verandah.errors import ServiceUnavailableError
from verandah.integrations.object_store import SIGNED_URL_LIFETIME

AUSTRALIAN_REGIONS = ("ap-southeast-2", "ap-southeast-4")


class S3ObjectStore:
    """Credentials come from boto3's usual sources."""

    def __init__(self, bucket: str, region: str, endpoint_url: str | None = None) -> None:
        self._bucket = bucket
        self._s3_client = boto3.client(
            "s3",
            region_name=region,
            endpoint_url=endpoint_url,
            config=BotocoreConfig(
                signature_version="s3v4",
                connect_timeout=5,
                read_timeout=30,
                retries={"mode": "standard", "total_max_attempts": 2},
            ),
        )

    def put_object(self, key: str, content: IO[bytes], mime: str) -> None:
        with _translate_errors(key):
            self._s3_client.put_object(Bucket=self._bucket, Key=key, Body=content, ContentType=mime)

    def open_object(self, key: str) -> IO[bytes]:
        with _translate_errors(key):
            return cast(IO[bytes], self._s3_client.get_object(Bucket=self._bucket, Key=key)["Body"])

    def create_signed_url(self, key: str, mime: str) -> str:
        with _translate_errors(key):
            return self._s3_client.generate_presigned_url(
                "get_object",
                Params={
                    "Bucket": self._bucket,
                    "Key": key,
                    "ResponseContentType": mime,
                    "ResponseCacheControl": "no-store",
                },
                ExpiresIn=int(SIGNED_URL_LIFETIME.total_seconds()),
            )


def load_s3_object_store(environment: Mapping[str, str]) -> S3ObjectStore:
    region = get_required_setting(environment, "AWS_REGION")
    if region not in AUSTRALIAN_REGIONS:
        raise ConfigError(f"AWS_REGION={region} is not one of {', '.join(AUSTRALIAN_REGIONS)}")
    bucket = get_required_setting(environment, "S3_BUCKET")
    return S3ObjectStore(bucket, region, environment.get("S3_ENDPOINT_URL"))


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise ServiceUnavailableError(f"object store request failed: key={key}") from error
