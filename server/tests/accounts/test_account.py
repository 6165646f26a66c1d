from decimal import Decimal

import pytest

from ferrule.clock import get_current_time
from tests.factories import create_account, create_order


@pytest.fixture
def account():
    return create_account(credit_limit=Decimal("5000"), balance=Decimal("1842.60"))


def get_credit(client, headers):
    body = client.get("/account", headers=headers).json
    return body["heldByOrders"], body["availableCredit"]


def test_available_credit_is_the_limit_less_the_balance(client, headers):
    assert get_credit(client, headers) == ("0.00", "3157.40")


def test_open_order_holds_its_total_with_vat(client, headers, account):
    create_order(account=account, status="accepted", subtotal=Decimal("97"), vat=Decimal("19.40"))

    assert get_credit(client, headers) == ("116.40", "3041.00")


def test_completed_order_holds_credit_until_it_is_invoiced(client, headers, account):
    create_order(account=account, status="completed", subtotal=Decimal("100"))

    assert get_credit(client, headers) == ("100.00", "3057.40")


@pytest.mark.parametrize("columns", [{"status": "cancelled"}, {"invoiced_at": get_current_time()}])
def test_cancelled_or_invoiced_order_holds_no_credit(client, headers, account, columns):
    create_order(account=account, subtotal=Decimal("100"), **columns)

    assert get_credit(client, headers) == ("0.00", "3157.40")


def test_another_accounts_order_holds_no_credit(client, headers):
    create_order(account=create_account(), subtotal=Decimal("100"))

    assert get_credit(client, headers) == ("0.00", "3157.40")


def test_ready_order_count_covers_only_the_accounts_ready_orders(client, headers, account):
    create_order(account=account, status="ready")
    create_order(account=account, status="picking")
    create_order(account=create_account(), status="ready")

    assert client.get("/account", headers=headers).json["readyOrderCount"] == 1
