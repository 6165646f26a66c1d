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
