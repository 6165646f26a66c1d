from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("auth", __name__)
