from collections import Counter
from decimal import Decimal

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import IntegrityError

from ferrule.database import db
from ferrule.orders.models import Order
from ferrule.quotes.models import Quote
from tests.billing_factories import create_quote
from tests.factories import create_account, create_product
from tests.orders.payloads import DELIVERY_ADDRESS
from tests.support import run_in_parallel, shift_expiry

CHECKOUT = {"fulfilment": "delivery", "deliveryAddress": DELIVERY_ADDRESS, "poRef": "J-104"}


@pytest.fixture
def quote(account):
    product = create_product(list_price=Decimal("85.50"))
    return create_quote(account=account, lines=[(product, 3, "61.2550")])


@pytest.fixture
def post_answer(app, headers):
    def post_answer(quote, answer, **overrides):
        url = f"/quotes/{quote.id}/{answer}"
        return app.test_client().post(url, json=CHECKOUT | overrides, headers=headers)

    return post_answer


def get_state():
    """Return the only quote's stored status, and the number of orders."""
    return db.session.scalar(select(Quote.status)), db.session.scalar(select(func.count(Order.id)))


def test_accept_submits_an_order_at_the_quoted_prices(post_answer, quote):
    response = post_answer(quote, "accept", total="183.77")

    order = response.json
    assert (response.status_code, order["status"], order["poRef"]) == (201, "submitted", "J-104")
    assert (order["lines"][0]["unitPrice"], order["subtotal"]) == ("61.2550", "183.77")


def test_accepted_quote_and_its_order_link_to_each_other(client, headers, post_answer, quote):
    order = post_answer(quote, "accept").json

    detail = client.get(f"/quotes/{quote.id}", headers=headers).json

    assert order["sourceQuoteId"] == str(quote.id)
    assert (detail["status"], detail["orderId"]) == ("accepted", order["id"])


def test_parallel_accepts_make_one_order(post_answer, quote):
    responses = run_in_parallel(lambda _: post_answer(quote, "accept"), 20)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 19}
    assert get_state() == ("accepted", 1)


def test_accepts_racing_declines_end_in_one_answer(post_answer, quote):
    run_in_parallel(lambda index: post_answer(quote, "accept" if index % 2 else "decline"), 20)

    assert get_state() in [("accepted", 1), ("declined", 0)]


def test_repeat_after_expiry_returns_the_original_order(post_answer, quote):
    order = post_answer(quote, "accept").json
    shift_expiry(Quote, days=-2)

    response = post_answer(quote, "accept")

    assert (response.status_code, response.json["id"]) == (200, order["id"])


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_expired_quote_cannot_be_answered(post_answer, quote, answer):
    shift_expiry(Quote, days=-1)

    response = post_answer(quote, answer)

    assert (response.status_code, response.json["code"]) == (409, "quote_not_open")
    assert get_state() == ("open", 0)


@pytest.mark.parametrize(("first", "second"), [("accept", "decline"), ("decline", "accept")])
def test_answer_cannot_be_reversed(post_answer, quote, first, second):
    post_answer(quote, first)

    assert post_answer(quote, second).status_code == 409


def test_decline_can_be_repeated(post_answer, quote):
    responses = [post_answer(quote, "decline") for _ in range(2)]

    assert [response.json["status"] for response in responses] == ["declined", "declined"]


def test_credit_refusal_leaves_the_quote_open(post_answer, account):
    quote = create_quote(account=account, lines=[(create_product(), 1, "5000.01")])

    assert post_answer(quote, "accept").status_code == 403
    assert get_state() == ("open", 0)


def test_total_other_than_the_one_shown_is_refused(post_answer, quote):
    response = post_answer(quote, "accept", total="183.76")

    assert (response.status_code, response.json["code"]) == (409, "prices_changed")
    assert get_state() == ("open", 0)


def test_quote_without_lines_cannot_be_accepted(post_answer, account):
    response = post_answer(create_quote(account=account, lines=[]), "accept")

    assert (response.status_code, response.json["code"]) == (409, "quote_empty")


def test_quoted_product_is_ordered_although_it_has_left_the_catalogue(post_answer, account):
    quote = create_quote(account=account, lines=[(create_product(active=False), 1, "9")])

    assert post_answer(quote, "accept").status_code == 201


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_another_accounts_quote_answers_404(post_answer, answer):
    response = post_answer(create_quote(account=create_account()), answer)

    assert response.status_code == 404
    assert get_state() == ("open", 0)


@pytest.mark.parametrize("statement", ["UPDATE quote_lines SET qty = 4", "DELETE FROM quote_lines"])
def test_sql_cannot_change_the_lines_of_an_ordered_quote(post_answer, quote, statement):
    post_answer(quote, "accept")

    db.session.execute(text(statement))

    with pytest.raises(IntegrityError, match="has become an order"):
        db.session.commit()
