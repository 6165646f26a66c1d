import pytest
from sqlalchemy import insert

from ferrule.catalogue.models import Product
from ferrule.database import db
from tests.factories import create_category
from tests.lists.support import build_addition, build_edit


@pytest.fixture
def send_edits(client, headers):
    def send_edits(*edits):
        response = client.put("/lists", json={"edits": edits}, headers=headers)
        assert response.status_code == 200, response.json
        return response.json

    return send_edits


@pytest.fixture
def create_product_ids():
    def create_product_ids(product_count):
        columns = {"unit": "each", "list_price": 1, "category_id": create_category().id}
        rows = [
            {"code": f"L{columns['category_id']}-{index}", "name": "Socket", **columns}
            for index in range(product_count)
        ]
        product_ids = db.session.scalars(insert(Product).returning(Product.id), rows).all()
        db.session.commit()
        return [str(product_id) for product_id in product_ids]

    return create_product_ids


@pytest.fixture
def product_ids(send_edits, create_product_ids):
    """The three products of the list LIST_ID, each with a quantity of 1."""
    product_ids = create_product_ids(3)
    send_edits(
        build_edit("createList", name="Kitchen rewire"),
        build_addition(*((product_id, 1) for product_id in product_ids)),
    )
    return product_ids
