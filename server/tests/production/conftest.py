import os

import boto3
import pytest
from moto.server import ThreadedMotoServer

from dev.processes import LOOPBACK

BUCKET = "ferrule-test"
AWS_ENVIRONMENT = {
    "AWS_ACCESS_KEY_ID": "test",
    "AWS_SECRET_ACCESS_KEY": "test",
    "AWS_DEFAULT_REGION": "us-east-1",
    "AWS_EC2_METADATA_DISABLED": "true",
    "AWS_CONFIG_FILE": os.devnull,
}


@pytest.fixture(scope="package")
def s3_endpoint_url():
    """A local S3 server that holds BUCKET. Child processes inherit its credentials."""
    server = ThreadedMotoServer(LOOPBACK, port=0, verbose=False)
    server.start()
    endpoint_url = f"http://{LOOPBACK}:{server.get_host_and_port()[1]}"
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.delenv("AWS_PROFILE", raising=False)
        for name, value in AWS_ENVIRONMENT.items():
            monkeypatch.setenv(name, value)
        boto3.client("s3", endpoint_url=endpoint_url).create_bucket(Bucket=BUCKET)
        yield endpoint_url
    server.stop()
