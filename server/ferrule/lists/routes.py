from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("lists", __name__)
