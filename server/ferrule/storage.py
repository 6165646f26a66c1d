"""Stores files in an S3 bucket through boto3."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from ferrule.adapters import StorageError

logger = logging.getLogger(__name__)

# The app gives up on a request after 15 seconds.
CLIENT_CONFIG = Config(connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2})


class S3FileStorage:
    """boto3 finds the credentials and the region itself, as the AWS command line does."""

    def __init__(self, bucket: str, endpoint_url: str | None = None) -> None:
        self.bucket = bucket
        self.client = boto3.client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        with translate_errors(key):
            self.client.put_object(
                Bucket=self.bucket, Key=key, Body=content, ContentType=content_type
            )

    def read_file(self, key: str) -> bytes | None:
        with translate_errors(key):
            try:
                return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey:
                return None


@contextmanager
def translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.warning("S3 request for key %s failed: %s", key, error)
        raise StorageError from error
