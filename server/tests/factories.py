"""Each factory commits one row. Keyword arguments override its columns."""

from decimal import Decimal
from itertools import count

from ferrule.accounts.link_codes import hash_link_code
from ferrule.accounts.models import TradeAccount
from ferrule.auth.models import User
from ferrule.auth.sessions import create_session
from ferrule.catalogue.models import AccountPrice, Category, Product
from ferrule.clock import get_current_time
from ferrule.database import db
from ferrule.money import calculate_line_total
from ferrule.orders.models import Order, OrderLine
from ferrule.stores.models import StockLevel, Store

serial_numbers = count(1)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    db.session.refresh(row)
    return row


def create_account(*, link_code=None, **columns):
    defaults = {
        "account_number": f"AC{next(serial_numbers):05}",
        "name": "Hartley Electrical",
        "credit_limit": Decimal("5000"),
        "link_code_hash": link_code and hash_link_code(link_code),
    }
    return save_row(TradeAccount(**defaults | columns))


def create_user(*, account=None, **columns):
    defaults = {"email": f"user{next(serial_numbers)}@example.com", "display_name": "Sam"}
    if account:
        defaults |= {"account_id": account.id, "linked_at": get_current_time()}
    return save_row(User(**defaults | columns))


def create_auth_headers(user):
    token = create_session(user, get_current_time())
    db.session.commit()
    return {"Authorization": f"Bearer {token}"}


def create_category(*, parent=None, **columns):
    defaults = {"name": f"Category {next(serial_numbers)}", "parent_id": parent and parent.id}
    return save_row(Category(**defaults | columns))


def create_product(*, category=None, **columns):
    defaults = {
        "code": f"P{next(serial_numbers):05}",
        "name": "Test product",
        "unit": "each",
        "list_price": Decimal("10"),
        "category_id": (category or create_category()).id,
    }
    return save_row(Product(**defaults | columns))


def create_account_price(*, account, product, price):
    return save_row(AccountPrice(account_id=account.id, product_id=product.id, price=price))


def create_store(**columns):
    defaults = {
        "code": f"S{next(serial_numbers):04}",
        "name": "Leeds Central",
        "address_lines": ["1 Foundry Lane"],
        "town": "Leeds",
        "postcode": "LS9 0RA",
        "phone": "0113 496 0100",
        "lat": 53.8,
        "lng": -1.55,
        "hours": [{"day": 1, "open": "07:00", "close": "17:00"}],
    }
    return save_row(Store(**defaults | columns))


def create_stock_level(*, product, store, qty):
    return save_row(StockLevel(product_id=product.id, store_id=store.id, qty=qty))


def create_order(*, account, user=None, products=(), qty=1, **columns):
    """Create a collection order with `qty` of each of `products` at its list price."""
    defaults = {
        "account_id": account.id,
        "user_id": user and user.id,
        "client_request_id": f"request-{next(serial_numbers)}",
        "fulfilment": "collection",
        "subtotal": sum(calculate_line_total(qty, product.list_price) for product in products),
    }
    if "store_id" not in columns:
        defaults["store_id"] = create_store().id
    order = save_row(Order(**defaults | columns))
    db.session.add_all(
        OrderLine(
            order_id=order.id,
            line_number=line_number,
            product_id=product.id,
            code=product.code,
            name=product.name,
            unit=product.unit,
            qty=qty,
            unit_price=product.list_price,
        )
        for line_number, product in enumerate(products, start=1)
    )
    db.session.commit()
    return order
