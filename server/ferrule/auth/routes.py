from typing import Any

from flask import request

from ferrule.api.blueprint import Blueprint
from ferrule.auth import service
from ferrule.auth.access import get_principal, get_user_id, public, sign_in_required
from ferrule.auth.models import User
from ferrule.auth.schemas import CodeRequestSchema, SessionRequestSchema, SessionSchema, UserSchema
from ferrule.clock import get_current_time

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@public
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(202)
def request_code(body: dict[str, str]) -> None:
    """Mail a 6-digit sign-in code."""
    service.send_sign_in_code(body["email"], str(request.remote_addr), get_current_time())


@blueprint.post("/auth/session")
@public
@blueprint.arguments(SessionRequestSchema)
@blueprint.response(200, SessionSchema)
def sign_in(body: dict[str, str]) -> dict[str, Any]:
    """Exchange a sign-in code for a bearer token."""
    return service.sign_in(body["email"], body["code"], get_current_time())


@blueprint.delete("/auth/session")
@sign_in_required
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the request's token."""
    service.sign_out(get_principal().session_id)


@blueprint.get("/auth/user")
@sign_in_required
@blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the signed-in user."""
    return service.get_user(get_user_id())


@blueprint.delete("/auth/user")
@sign_in_required
@blueprint.response(204)
def delete_user() -> None:
    """Delete the user and their lists. The trade account keeps its orders."""
    service.delete_user(get_user_id())
