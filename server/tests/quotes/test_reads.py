from datetime import timedelta

import pytest
from sqlalchemy import select, text

from ferrule.clock import get_current_time
from ferrule.database import db
from ferrule.quotes.models import Quote
from ferrule.quotes.service import expire_quotes
from tests.billing_factories import create_quote
from tests.factories import create_account, create_product
from tests.support import record_statements


def get_time_in(**duration):
    return get_current_time() + timedelta(**duration)


def test_total_is_the_sum_of_the_rounded_lines(client, account, headers):
    lines = [(create_product(), 7, "0.145"), (create_product(), 7, "0.145")]
    quote = create_quote(account=account, lines=lines)

    detail = client.get(f"/quotes/{quote.id}", headers=headers).json
    (summary,) = client.get("/quotes", headers=headers).json["items"]

    assert [line["lineTotal"] for line in detail["lines"]] == ["1.02", "1.02"]
    assert (detail["total"], summary["total"], summary["lineCount"]) == ("2.04", "2.04", 2)


def test_quote_reads_as_expired_before_the_job_has_run(client, account, headers):
    quote = create_quote(account=account, expires_at=get_time_in(seconds=-1))

    assert client.get(f"/quotes/{quote.id}", headers=headers).json["status"] == "expired"


@pytest.mark.parametrize(("status", "expected_number"), [("open", "Q-A"), ("expired", "Q-B")])
def test_filter_and_open_count_use_the_clock(client, account, headers, status, expected_number):
    create_quote(account=account, number="Q-A")
    create_quote(account=account, number="Q-B", expires_at=get_time_in(seconds=-1))
    create_quote(account=account, status="declined")

    page = client.get(f"/quotes?status={status}", headers=headers).json

    assert [quote["number"] for quote in page["items"]] == [expected_number]
    assert page["openCount"] == 1


def test_list_leaves_out_other_accounts(client, headers):
    create_quote(account=create_account())

    page = client.get("/quotes", headers=headers).json

    assert page == {"items": [], "nextCursor": None, "openCount": 0}


def test_pages_hold_each_quote_once_newest_first(client, account, headers):
    created_at = get_current_time()
    quotes = [create_quote(account=account, lines=[], created_at=created_at) for _ in range(31)]

    first = client.get("/quotes", headers=headers).json
    second = client.get(f"/quotes?cursor={first['nextCursor']}", headers=headers).json

    ids = [int(quote["id"]) for quote in first["items"] + second["items"]]
    assert ids == [quote.id for quote in reversed(quotes)]


def test_list_statement_count_is_constant(client, account, headers):
    def count_statements():
        with record_statements() as statements:
            client.get("/quotes", headers=headers)
        return len(statements)

    create_quote(account=account)
    count_for_one = count_statements()
    for _ in range(5):
        create_quote(account=account)

    assert count_statements() == count_for_one


def test_job_expires_only_open_quotes_past_their_expiry(account):
    create_quote(account=account, expires_at=get_time_in(days=-1))
    create_quote(account=account, expires_at=get_time_in(days=-1), status="accepted")
    create_quote(account=account)

    expire_quotes(get_current_time())

    statuses = db.session.scalars(select(Quote.status).order_by(Quote.id)).all()
    assert statuses == ["expired", "accepted", "open"]


def test_extending_an_expired_quote_reopens_it(account):
    create_quote(account=account, expires_at=get_time_in(days=-1), status="expired")

    db.session.execute(text("UPDATE quotes SET expires_at = now() + interval '7 days'"))

    assert db.session.scalar(select(Quote.status)) == "open"
