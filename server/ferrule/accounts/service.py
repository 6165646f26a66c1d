from datetime import datetime

from sqlalchemy import bindparam, func, literal, select, true

from ferrule.accounts.link_codes import hash_link_code, normalize_code, verify_link_code
from ferrule.accounts.models import ACCOUNT_NUMBER_KEY, TradeAccount
from ferrule.auth.attempts import AttemptLimit, release_attempt, reserve_attempt
from ferrule.auth.models import User
from ferrule.database import AnyRow, db
from ferrule.errors import ConflictError, InvalidInputError
from ferrule.orders.models import HOLDS_CREDIT, Order, OrderStatus

MAX_LINK_FAILURES = 5

OPEN_ORDERS = (
    select(func.coalesce(func.sum(Order.total), 0).label("total"))
    .where(Order.account_id == TradeAccount.id, HOLDS_CREDIT)
    .lateral()
)
READY_ORDER_COUNT = (
    select(func.count())
    .where(Order.account_id == TradeAccount.id, Order.status == OrderStatus.READY)
    .scalar_subquery()
)
SELECT_ACCOUNT_SUMMARY = (
    select(
        TradeAccount.id,
        TradeAccount.account_number,
        TradeAccount.name,
        TradeAccount.balance,
        TradeAccount.credit_limit,
        TradeAccount.overdue,
        TradeAccount.currency,
        TradeAccount.updated_at,
        OPEN_ORDERS.c.total.label("held_by_orders"),
        (TradeAccount.credit_limit - TradeAccount.balance - OPEN_ORDERS.c.total).label(
            "available_credit"
        ),
        READY_ORDER_COUNT.label("ready_order_count"),
    )
    .join_from(TradeAccount, OPEN_ORDERS, true())
    .where(TradeAccount.id == bindparam("account_id"))
)


def get_account_summary(account_id: int) -> AnyRow:
    """`available_credit` is negative when the account is over its limit."""
    return db.session.execute(SELECT_ACCOUNT_SUMMARY, {"account_id": account_id}).one()


def find_account(account_number: str) -> TradeAccount | None:
    return db.session.scalar(
        select(TradeAccount).where(literal(normalize_code(account_number)) == ACCOUNT_NUMBER_KEY)
    )


def link_account(user: User, account_number: str, link_code: str, now: datetime) -> None:
    limits = [
        # By email, so that deleting the sign-in does not end the lockout.
        AttemptLimit("link_by_user", user.email, MAX_LINK_FAILURES),
        build_account_number_limit(account_number),
    ]
    reserve_attempt(limits, now)
    account = authenticate_account(account_number, link_code)
    if user.account_id not in (None, account.id):
        raise ConflictError(
            "account_already_linked", "You're already linked to another trade account"
        )
    release_attempt(limits)
    user.account_id = account.id
    user.linked_at = user.linked_at or now
    db.session.commit()


def build_account_number_limit(account_number: str) -> AttemptLimit:
    return AttemptLimit("link_by_account_number", normalize_code(account_number), MAX_LINK_FAILURES)


def authenticate_account(account_number: str, link_code: str) -> TradeAccount:
    account = find_account(account_number)
    if account is None or account.link_code_hash is None:
        # Takes as long as a check, so that the response time does not reveal account numbers.
        hash_link_code(link_code)
    elif verify_link_code(link_code, account.link_code_hash):
        return account
    raise InvalidInputError.for_field(
        "link_not_recognised", "linkCode", "Account number or code not recognised"
    )
