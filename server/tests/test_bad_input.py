"""Invalid input gets a 4xx with the error body, on every route that takes such input."""

from base64 import urlsafe_b64encode

import pytest

BODY_ROUTES = [
    ("POST", "/auth/code"),
    ("POST", "/auth/session"),
    ("POST", "/account/link"),
    ("PUT", "/lists"),
    ("POST", "/orders"),
    ("POST", "/quotes/1/accept"),
    ("POST", "/stores/availability"),
]
SEARCH_PATHS = ["/catalogue", "/orders"]
PAGED_PATHS = ["/catalogue", "/orders", "/quotes", "/invoices"]
INVALID_BODIES = {
    "truncated": b'{"email": ',
    "not_utf_8": b'{"email": "\xff"}',
    "array": b"[]",
    "null": b"null",
    "nan": b'{"lines": NaN}',
    "lone_surrogate": b'{"email": "\\ud800"}',
    "deep_nesting": b"[" * 100_000,
    "huge_number": b'{"lines": ' + b"9" * 10_000 + b"}",
}
FORGED_SORT_KEYS = [
    b"",
    b"{}",
    b"[]",
    b'["1"]',
    b"[null, null]",
    b'["1; DROP TABLE orders", "1"]',
    b'["99999999999999999999", "99999999999999999999"]',
    b'["0001-01-01T00:00:00+23:00", "1"]',
]


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_oversized_body_answers_413(client, headers, method, path):
    response = client.open(path, method=method, json={"notes": "x" * 2**20}, headers=headers)

    assert (response.status_code, response.json["code"]) == (413, "request_entity_too_large")


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_invalid_body_answers_422(client, headers, method, path):
    statuses = {
        name: client.open(path, method=method, data=body, headers=headers).status_code
        for name, body in INVALID_BODIES.items()
    }

    assert statuses == dict.fromkeys(INVALID_BODIES, 422)


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize("search", ["a" * 10_000, "a\0b"], ids=["too_long", "nul"])
def test_invalid_search_is_a_field_error(client, headers, path, search):
    response = client.get(path, query_string={"search": search}, headers=headers)

    assert (response.status_code, list(response.json["fields"])) == (422, ["search"])


@pytest.mark.parametrize("path", PAGED_PATHS)
def test_forged_cursor_is_a_field_error(client, headers, path):
    cursors = ["%", "é", *(urlsafe_b64encode(key).decode() for key in FORGED_SORT_KEYS)]

    responses = [
        client.get(path, query_string={"cursor": cursor}, headers=headers) for cursor in cursors
    ]

    outcomes = {(response.status_code, *response.json["fields"]) for response in responses}
    assert outcomes == {(422, "cursor")}


@pytest.mark.parametrize("path", ["/orders", "/products", "/quotes", "/invoices"])
@pytest.mark.parametrize("row_id", ["9" * 19, "-1", "%00"])
def test_impossible_id_answers_404(client, headers, path, row_id):
    assert client.get(f"{path}/{row_id}", headers=headers).status_code == 404
