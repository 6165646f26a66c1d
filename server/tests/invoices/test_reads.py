from datetime import date
from decimal import Decimal

import pytest

from tests.billing_factories import create_invoice
from tests.factories import create_account, create_order
from tests.support import record_statements


@pytest.fixture
def list_numbers(client, headers):
    def list_numbers(**query):
        page = client.get("/invoices", query_string=query, headers=headers).json
        return [invoice["number"] for invoice in page["items"]]

    return list_numbers


@pytest.fixture
def get_detail(client, headers):
    return lambda invoice: client.get(f"/invoices/{invoice.id}", headers=headers).json


def test_detail_has_its_lines(get_detail, account):
    invoice = create_invoice(account=account, lines=[("Cable", 2, "55"), ("Deposit", -1, "10")])

    assert [line["lineTotal"] for line in get_detail(invoice)["lines"]] == ["110.00", "-10.00"]


def test_detail_has_its_po_and_due_date(get_detail, account):
    detail = get_detail(
        create_invoice(account=account, po_ref="J-104", due_date=date(2026, 12, 31))
    )

    assert (detail["poRef"], detail["dueDate"]) == ("J-104", "2026-12-31")


def test_detail_links_to_its_order(get_detail, account):
    order = create_order(account=account)

    detail = get_detail(create_invoice(account=account, order_id=order.id))

    assert (detail["orderId"], detail["orderNumber"]) == (str(order.id), order.number)


def test_credit_note_is_negative(client, account, headers):
    create_invoice(account=account, type="credit_note", net=Decimal("-10"), vat=Decimal("-2"))

    (credit_note,) = client.get("/invoices", headers=headers).json["items"]

    assert (credit_note["type"], credit_note["gross"]) == ("credit_note", "-12.00")


def test_range_includes_both_ends(list_numbers, account):
    for day in range(1, 6):
        create_invoice(account=account, number=f"N{day}", date=date(2026, 11, day))

    assert list_numbers(**{"from": "2026-11-02", "to": "2026-11-04"}) == ["N4", "N3", "N2"]


@pytest.mark.parametrize("search", ["inv-77", "kitchen"])
def test_search_matches_the_number_or_po_in_any_case(list_numbers, account, search):
    create_invoice(account=account, number="INV-770", po_ref="J-1 Kitchen")
    create_invoice(account=account, number="INV-880", po_ref="J-2 Garage")

    assert list_numbers(search=search) == ["INV-770"]


def test_list_leaves_out_other_accounts(list_numbers):
    create_invoice(account=create_account())

    assert list_numbers() == []


def test_second_page_continues_within_one_date(client, list_numbers, account, headers):
    invoices = [create_invoice(account=account) for _ in range(31)]

    cursor = client.get("/invoices", headers=headers).json["nextCursor"]

    assert list_numbers(cursor=cursor) == [invoices[0].number]


def test_list_statement_count_is_constant(list_numbers, account):
    def count_statements():
        with record_statements() as statements:
            list_numbers()
        return len(statements)

    create_invoice(account=account)
    count_for_one = count_statements()
    for _ in range(5):
        create_invoice(account=account, order_id=create_order(account=account).id)

    assert count_statements() == count_for_one
