"""Sign-in by a code that is mailed to the user."""

import hmac
import secrets
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from ferrule.adapters import MailError, RecipientRefusedError, get_mail_sender
from ferrule.auth.attempts import AttemptLimit, release_attempt, reserve_attempt, reset_attempts
from ferrule.auth.models import SignInCode, User, UserSession
from ferrule.auth.sessions import create_session
from ferrule.database import db
from ferrule.errors import InvalidInputError, UnauthorizedError, UnavailableError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


def send_sign_in_code(email: str, ip_address: str, now: datetime) -> None:
    """Mail a new code, which replaces any earlier one for `email`."""
    ip_address_limit = AttemptLimit(
        "code_by_ip_address", ip_address, current_app.config["SIGN_IN_CODES_PER_IP_ADDRESS"]
    )
    email_limits = build_email_limits(email)
    reserve_attempt([ip_address_limit, *email_limits], now)

    code = f"{secrets.randbelow(1_000_000):06}"
    try:
        mail_code(email, code)
    except RecipientRefusedError as error:
        raise InvalidInputError.for_field(
            "email_refused", "email", "We can't send mail to that address"
        ) from error
    except MailError as error:
        # A mail outage must not leave the user locked out once it is over.
        release_attempt(email_limits)
        db.session.commit()
        raise UnavailableError(
            "mail_unavailable", "We couldn't send your code. Try again in a moment."
        ) from error
    store_code(email, code, now)
    db.session.commit()


def sign_in(email: str, code: str, now: datetime) -> dict[str, Any]:
    """Exchange a mailed code for {token, user}. The first sign-in creates the user."""
    consume_code(email, code, now)
    reset_attempts(build_email_limits(email))
    user = db.session.scalars(
        insert(User)
        .values(email=email, display_name=email.partition("@")[0])
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()
    token = create_session(user, now)
    db.session.commit()
    return {"token": token, "user": user}


def sign_out(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def get_user(user_id: int) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise UnauthorizedError
    return user


def delete_user(user_id: int) -> None:
    """Foreign keys remove the user's sessions and lists, and keep the account's orders."""
    user = get_user(user_id)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.delete(user)
    db.session.commit()


def build_email_limits(email: str) -> list[AttemptLimit]:
    # With 5 attempts a code, the daily limit allows 100 guesses at a million values.
    return [
        AttemptLimit("code_by_email", email, 5),
        AttemptLimit("code_by_email_daily", email, 20, timedelta(days=1)),
    ]


def hash_code(email: str, code: str) -> str:
    """Key the hash, because a million candidates are quick to try against an unkeyed one."""
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def store_code(email: str, code: str, now: datetime) -> None:
    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


def mail_code(email: str, code: str) -> None:
    get_mail_sender().send_mail(
        to=email,
        subject=f"{code} is your Ferrule sign-in code",
        body=(
            f"Your sign-in code is {code}.\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email."
        ),
    )


def consume_code(email: str, code: str, now: datetime) -> None:
    """Commit the attempt first, then delete the code if it matches, or raise a 422."""
    attempt_count = db.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.attempt_count)
    )
    db.session.commit()
    if attempt_count is None:
        raise InvalidInputError.for_field(
            "code_expired", "code", "That code has expired. Ask for a new one."
        )
    matched_email = db.session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == hash_code(email, code))
        .returning(SignInCode.email)
    )
    if matched_email is None:
        raise InvalidInputError.for_field(
            "code_incorrect", "code", "That code isn't right. Check the latest email from us."
        )
