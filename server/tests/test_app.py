import gzip
import json

from flask import request_finished
from sqlalchemy import make_url, text

from dev.app import create_app
from dev.processes import LOOPBACK, find_free_port
from ferrule.database import db
from tests.factories import create_store
from tests.support import record_statements


def test_health_runs_one_statement(client):
    with record_statements() as statements:
        response = client.get("/health")

    assert (response.json, statements) == ({"status": "ok"}, ["SELECT 1"])


def test_unknown_path_answers_with_the_error_body(client):
    response = client.get("/absent")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "We couldn't find that", "fields": {}}


def test_every_route_declares_its_authentication(app):
    paths = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()["paths"]

    undeclared_routes = [
        f"{method} {path}"
        for path, operations in paths.items()
        for method, operation in operations.items()
        if method != "parameters" and "security" not in operation
    ]

    assert undeclared_routes == []


def test_wrong_method_names_the_allowed_ones(client):
    response = client.put("/health")

    assert (response.status_code, "GET" in response.allow) == (405, True)


def test_large_response_is_compressed(client):
    for _ in range(5):
        create_store()

    response = client.get("/stores", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["items"]) == 5


def test_account_data_is_not_cached_by_the_phone_or_a_proxy(client, headers):
    assert client.get("/account", headers=headers).headers["Cache-Control"] == "no-store"


def close_api_connections(test_connection):
    test_connection.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
    )


def test_api_recovers_from_closed_database_connections(client):
    test_connection = db.session.connection()
    client.get("/health")

    close_api_connections(test_connection)

    assert client.get("/health").status_code == 200


def test_response_survives_a_connection_that_closes_before_teardown(app, client):
    test_connection = db.session.connection()

    with request_finished.connected_to(
        lambda *_, **__: close_api_connections(test_connection), app
    ):
        response = client.get("/health")

    assert response.status_code == 200


def test_unreachable_database_answers_503():
    app = create_app(make_url(f"postgresql://{LOOPBACK}:{find_free_port()}/absent"))

    response = app.test_client().get("/health")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
