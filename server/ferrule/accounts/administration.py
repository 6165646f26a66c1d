"""What the supplier's staff do to an account's links."""

from collections.abc import Sequence

from sqlalchemy import select

from ferrule.accounts.link_codes import generate_link_code, hash_link_code
from ferrule.accounts.models import TradeAccount
from ferrule.accounts.service import build_account_number_limit
from ferrule.auth.attempts import reset_attempts
from ferrule.auth.models import User
from ferrule.database import db


def issue_link_code(account: TradeAccount) -> str:
    """Replace the account's link code, end its lockout, and commit. Linked users stay linked."""
    link_code = generate_link_code()
    reset_attempts([build_account_number_limit(account.account_number)])
    account.link_code_hash = hash_link_code(link_code)
    db.session.commit()
    return link_code


def list_users(account: TradeAccount) -> Sequence[User]:
    query = select(User).filter_by(account_id=account.id).order_by(User.email)
    return db.session.scalars(query).all()


def find_user(account: TradeAccount, email: str) -> User | None:
    query = select(User).filter_by(account_id=account.id, email=email.strip().lower())
    return db.session.scalar(query)


def unlink_user(account: TradeAccount, user: User) -> str:
    """Also replace the link code, which the user knows, and return the new one."""
    user.account_id = None
    user.linked_at = None
    return issue_link_code(account)
