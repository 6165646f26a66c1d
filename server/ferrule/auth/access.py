"""Route decorators that declare who may call a route. Each route has exactly one.

The decorator goes directly under the route's own, so that it runs before input is validated.
"""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import g, request

from ferrule.api.blueprint import Blueprint, View
from ferrule.auth.sessions import Principal, resolve_token
from ferrule.errors import ConflictError, UnauthorizedError

BEARER_SECURITY: dict[str, list[str]] = {"bearer": []}


def public(view: View) -> View:
    """Anyone may call the route, and a token is ignored."""
    return Blueprint.doc(security=[])(view)


def guest_allowed(view: View) -> View:
    """A token is optional. An invalid one answers 401, so list prices never pass for a user's."""
    return guard_view(view, get_optional_account_id, security=[BEARER_SECURITY, {}])


def sign_in_required(view: View) -> View:
    return guard_view(view, get_principal, security=[BEARER_SECURITY])


def account_required(view: View) -> View:
    return guard_view(view, get_account_id, security=[BEARER_SECURITY])


def guard_view(view: View, check_access: Callable[[], object], security: list[Any]) -> View:
    @wraps(view)
    def guarded_view(*args: Any, **kwargs: Any) -> Any:
        g.principal = authenticate_request()
        check_access()
        return view(*args, **kwargs)

    return Blueprint.doc(security=security)(guarded_view)


def authenticate_request() -> Principal | None:
    if "Authorization" not in request.headers:
        return None
    scheme, _, token = request.headers["Authorization"].partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError
    return resolve_token(token)


def get_principal() -> Principal:
    principal: Principal | None = g.principal
    if principal is None:
        raise UnauthorizedError
    return principal


def get_user_id() -> int:
    return get_principal().user_id


def get_account_id() -> int:
    account_id = get_principal().account_id
    if account_id is None:
        raise ConflictError("account_not_linked", "Link your trade account to continue")
    return account_id


def get_optional_account_id() -> int | None:
    """Return None for a guest, and for a user who has no linked account."""
    return None if g.principal is None else get_principal().account_id
