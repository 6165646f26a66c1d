from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("stores", __name__)
