from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("accounts", __name__)
