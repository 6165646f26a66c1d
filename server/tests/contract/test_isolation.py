"""Covers every route in openapi.json that needs a token, so a new route is covered too."""

import re

import pytest

from tests.contract.conftest import (
    ACCOUNT_NUMBER_WITH_HISTORY,
    OPENAPI_DOCUMENT,
    sign_in_to_account,
)

ACCOUNT_NUMBER_WITHOUT_HISTORY = "100517"
PROTECTED_ROUTES = [
    (method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if method != "parameters" and operation["security"] == [{"bearer": []}]
]
DOCUMENT_PATHS = [path for method, path in PROTECTED_ROUTES if method == "get" and "{" in path]


def insert_id(path, row_id):
    return re.sub(r"\{\w+\}", str(row_id), path)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_guest_gets_401(client, method, path):
    assert client.open(insert_id(path, 1), method=method).status_code == 401


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
def test_another_accounts_document_answers_404(demo_app, path):
    client = demo_app.test_client()
    owner_headers = sign_in_to_account(demo_app, ACCOUNT_NUMBER_WITH_HISTORY)
    other_headers = sign_in_to_account(demo_app, ACCOUNT_NUMBER_WITHOUT_HISTORY)
    urls = (insert_id(path, row_id) for row_id in range(1, 100))
    owned_url = next(
        url for url in urls if client.get(url, headers=owner_headers).status_code == 200
    )

    assert client.get(owned_url, headers=other_headers).status_code == 404
