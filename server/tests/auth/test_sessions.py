from datetime import timedelta

import jwt
import pytest
from flask_jwt_extended import create_access_token

from ferrule.auth.models import UserSession
from ferrule.database import db
from tests.factories import create_auth_headers, create_order, create_user
from tests.support import record_statements, shift_expiry


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer abc", "Bearer a.b.c", "Basic eDp5"]
)
def test_malformed_token_answers_401(client, authorization):
    assert client.get("/auth/user", headers={"Authorization": authorization}).status_code == 401


def test_missing_token_answers_401(client):
    assert client.get("/auth/user").json["code"] == "unauthorized"


def test_token_signed_with_another_key_answers_401(client, headers):
    claims = jwt.decode(headers["Authorization"].split()[1], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-key-" * 4, "HS256"))

    assert client.get("/auth/user", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_expired_token_answers_401(client, user):
    token = create_access_token(str(user.auth_uid), expires_delta=timedelta(seconds=-1))

    assert client.get("/auth/user", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize(("days", "expected_status"), [(179, 200), (180, 401)])
def test_session_lasts_180_days(client, headers, days, expected_status):
    shift_expiry(UserSession, days=-days)

    assert client.get("/auth/user", headers=headers).status_code == expected_status


def test_sign_out_revokes_only_that_token(client, user, headers):
    other_headers = create_auth_headers(user)

    assert client.delete("/auth/session", headers=headers).status_code == 204

    assert client.get("/auth/user", headers=headers).status_code == 401
    assert client.get("/auth/user", headers=other_headers).status_code == 200


def test_unlinked_user_gets_409_from_an_account_route(client):
    response = client.get("/account", headers=create_auth_headers(create_user()))

    assert (response.status_code, response.json["code"]) == (409, "account_not_linked")


def test_authentication_costs_one_statement(client, headers):
    with record_statements() as statements:
        client.get("/account", headers=headers)

    assert len(statements) == 2


def test_deleting_the_user_revokes_every_token(client, user, headers):
    other_headers = create_auth_headers(user)

    assert client.delete("/auth/user", headers=headers).status_code == 204

    assert client.get("/auth/user", headers=other_headers).status_code == 401


def test_deleting_the_user_keeps_the_accounts_orders(client, account, user, headers):
    order = create_order(account=account, user=user)

    client.delete("/auth/user", headers=headers)

    db.session.refresh(order)
    assert (order.account_id, order.user_id) == (account.id, None)
