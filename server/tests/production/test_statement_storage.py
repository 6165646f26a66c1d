"""Statement PDFs through boto3, against a local S3-compatible server."""

from ferrule.storage import S3FileStorage
from tests.billing_factories import create_statement
from tests.production.conftest import BUCKET


def test_first_request_stores_the_pdf_in_the_bucket(app, client, account, headers, s3_endpoint_url):
    storage = app.extensions["file_storage"] = S3FileStorage(BUCKET, s3_endpoint_url)
    statement = create_statement(account=account)

    responses = [client.get(f"/statements/{statement.id}/pdf", headers=headers) for _ in range(2)]

    listing = storage.client.list_objects_v2(Bucket=BUCKET, Prefix=f"statements/{statement.id}/")
    (stored_object,) = listing["Contents"]
    assert responses[0].data.startswith(b"%PDF-")
    assert responses[0].data == responses[1].data == storage.read_file(stored_object["Key"])


def test_storage_failure_answers_503(app, client, account, headers, s3_endpoint_url):
    app.extensions["file_storage"] = S3FileStorage("absent-bucket", s3_endpoint_url)
    statement = create_statement(account=account)

    response = client.get(f"/statements/{statement.id}/pdf", headers=headers)

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
