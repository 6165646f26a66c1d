from decimal import Decimal

import pytest

from dev.app import create_app
from tests.factories import create_auth_headers, create_order, create_user
from tests.support import IsolatedClient


@pytest.fixture(scope="module")
def dev_client(app):
    return IsolatedClient(create_app(app.config["DATABASE_URL"]))


def test_production_app_has_no_dev_routes(client):
    assert client.get("/dev/outbox").status_code == 404


def test_advance_moves_a_collection_through_its_statuses(dev_client, account):
    create_order(account=account)

    statuses = [dev_client.post("/dev/orders/advance").json.get("status") for _ in range(5)]

    assert statuses == ["accepted", "picking", "ready", "completed", None]


def test_advance_adds_20_percent_vat_to_the_named_order(dev_client, account, headers):
    order = create_order(account=account, subtotal=Decimal("97"))
    create_order(account=account)

    dev_client.post("/dev/orders/advance", json={"orderId": str(order.id)})

    assert dev_client.get(f"/orders/{order.id}", headers=headers).json["vat"] == "19.40"


def test_new_account_links_with_its_code(dev_client):
    account = dev_client.post("/dev/accounts", json={"creditLimit": "50"}).json
    headers = create_auth_headers(create_user())
    body = {"accountNumber": account["accountNumber"], "linkCode": account["linkCode"]}

    dev_client.post("/account/link", json=body, headers=headers)

    assert dev_client.get("/account", headers=headers).json["availableCredit"] == "50.00"
