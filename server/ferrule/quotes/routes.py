from ferrule.api.blueprint import Blueprint

blueprint = Blueprint("quotes", __name__)
