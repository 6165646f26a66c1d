from ferrule.accounts import service
from ferrule.accounts.schemas import AccountSchema, LinkRequestSchema
from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import account_required, get_account_id, get_user_id, sign_in_required
from ferrule.auth.models import User
from ferrule.auth.schemas import UserSchema
from ferrule.auth.service import get_user
from ferrule.clock import get_current_time
from ferrule.database import AnyRow

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/account/link")
@sign_in_required
@blueprint.arguments(LinkRequestSchema)
@blueprint.response(200, UserSchema)
def link_account(body: dict[str, str]) -> User:
    """Link the user to a trade account. Five failures lock linking for 15 minutes."""
    user = get_user(get_user_id())
    service.link_account(user, body["account_number"], body["link_code"], get_current_time())
    return user


@blueprint.get("/account")
@account_required
@blueprint.response(200, AccountSchema)
def get_account() -> AnyRow:
    """Get the linked account's balance and credit."""
    return service.get_account_summary(get_account_id())
