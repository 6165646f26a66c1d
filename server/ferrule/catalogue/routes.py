from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("catalogue", __name__)
