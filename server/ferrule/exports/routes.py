from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("exports", __name__)
