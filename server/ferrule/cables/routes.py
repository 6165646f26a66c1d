from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("cables", __name__)
