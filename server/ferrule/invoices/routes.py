from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("invoices", __name__)
