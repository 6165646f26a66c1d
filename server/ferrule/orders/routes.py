import ferrule.orders.models  # noqa: F401
from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("orders", __name__)
