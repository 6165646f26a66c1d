from collections import Counter
from decimal import Decimal

import pytest
from sqlalchemy import func, select, text

from ferrule.database import db
from ferrule.orders.models import Order
from tests.factories import create_account, create_auth_headers, create_user
from tests.orders.payloads import build_line, build_order_request
from tests.support import run_in_parallel


@pytest.fixture
def account():
    return create_account(credit_limit=Decimal("1000"))


@pytest.fixture
def back_office_lock(account, headers, product):
    """An open transaction that has updated `account`."""
    with db.engine.connect() as connection:
        connection.execute(
            text("UPDATE trade_accounts SET balance = 1 WHERE id = :id"), {"id": account.id}
        )
        yield


def test_50_parallel_repeats_make_one_order(post_order, product):
    body = build_order_request([build_line(product)])

    responses = run_in_parallel(lambda _: post_order(body), 50)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 49}
    assert {response.json["id"] for response in responses} == {
        str(db.session.scalars(select(Order.id)).one())
    }


def test_racing_orders_never_pass_the_credit_limit(post_order, product):
    bodies = [build_order_request([build_line(product)]) for _ in range(50)]

    responses = run_in_parallel(lambda index: post_order(bodies[index]), 50)

    assert Counter(response.status_code for response in responses) == {201: 10, 403: 40}
    assert db.session.scalar(select(func.sum(Order.total))) == Decimal("1000")


@pytest.mark.usefixtures("back_office_lock")
def test_locked_account_gets_a_retryable_answer(post_order, product):
    response = post_order(build_order_request([build_line(product)]))

    assert (response.status_code, response.json["code"]) == (503, "busy")
    assert response.headers["Retry-After"] == "5"


@pytest.mark.usefixtures("back_office_lock")
def test_locked_account_can_still_be_read(client, headers):
    assert client.get("/account", headers=headers).json["balance"] == "0.00"


@pytest.mark.usefixtures("back_office_lock")
def test_locked_account_does_not_block_other_accounts(client, product):
    other_headers = create_auth_headers(create_user(account=create_account()))
    body = build_order_request([build_line(product)])

    assert client.post("/orders", json=body, headers=other_headers).status_code == 201
