import pytest

from ferrule.adapters import StorageError
from ferrule.storage import S3FileStorage
from tests.production.conftest import BUCKET


def test_written_file_is_read_back(s3_endpoint_url):
    storage = S3FileStorage(BUCKET, s3_endpoint_url)

    storage.write_file("statements/a.pdf", b"%PDF-1.4", "application/pdf")

    assert storage.read_file("statements/a.pdf") == b"%PDF-1.4"


def test_absent_file_reads_as_none(s3_endpoint_url):
    assert S3FileStorage(BUCKET, s3_endpoint_url).read_file("absent.pdf") is None


def test_absent_bucket_is_a_storage_error(s3_endpoint_url):
    with pytest.raises(StorageError):
        S3FileStorage("absent-bucket", s3_endpoint_url).read_file("a.pdf")
