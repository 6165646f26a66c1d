"""A token is a JWT whose `jti` names a row of `sessions`. Deleting the row revokes the token."""

from datetime import datetime
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

from flask import current_app
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, func, select

from ferrule.auth.models import User, UserSession
from ferrule.database import db
from ferrule.errors import UnauthorizedError


class Principal(NamedTuple):
    session_id: UUID
    user_id: int
    account_id: int | None


SELECT_PRINCIPAL = (
    select(UserSession.id, User.id, User.account_id)
    .join(User)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now())
)


def create_session(user: User, now: datetime) -> str:
    """Add a session for `user` to the transaction, and return its token."""
    session_id = uuid4()
    expires_at = now + current_app.config["JWT_ACCESS_TOKEN_EXPIRES"]
    db.session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    token: str = create_access_token(str(user.auth_uid), additional_claims={"jti": str(session_id)})
    return token


@lru_cache(maxsize=10_000)
def decode_session_id(token: str) -> UUID:
    """Verify the token. Caching is safe: every request checks the session's row and its expiry."""
    try:
        return UUID(decode_token(token)["jti"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError from error


def resolve_token(token: str) -> Principal:
    row = db.session.execute(SELECT_PRINCIPAL, {"session_id": decode_session_id(token)}).first()
    if row is None:
        raise UnauthorizedError
    return Principal(*row)
