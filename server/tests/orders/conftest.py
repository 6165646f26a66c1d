from decimal import Decimal

import pytest

from tests.factories import create_product


@pytest.fixture
def product():
    return create_product(list_price=Decimal("100"))


@pytest.fixture
def post_order(app, headers):
    return lambda body: app.test_client().post("/orders", json=body, headers=headers)
