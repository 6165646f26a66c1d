from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("statements", __name__)
