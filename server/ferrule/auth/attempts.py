"""Rate limits and lockouts, counted in PostgreSQL so that they hold across API processes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import ColumnElement, and_, case, delete, or_, update
from sqlalchemy.dialects.postgresql import insert

from ferrule.auth.models import AttemptCounter
from ferrule.database import db
from ferrule.errors import TooManyRequestsError


@dataclass(frozen=True)
class AttemptLimit:
    """`max_attempts` by `subject` within `period` lock that subject out for another `period`."""

    name: str
    subject: str
    max_attempts: int
    period: timedelta = timedelta(minutes=15)


def reserve_attempt(limits: Sequence[AttemptLimit], now: datetime) -> None:
    """Count one attempt against every limit and commit, or count none and raise a 429.

    Call this before checking a secret. Counting afterwards lets parallel guesses all through.
    """
    for limit in limits:
        attempt_count, expires_at = increment_counter(limit, now)
        if attempt_count > limit.max_attempts:
            db.session.rollback()
            raise build_lockout_error(min(expires_at - now, limit.period))
    db.session.commit()


def release_attempt(limits: Sequence[AttemptLimit]) -> None:
    """Take back a reserved attempt that turned out not to be a failure."""
    for limit in limits:
        db.session.execute(
            update(AttemptCounter)
            .where(match_counter(limit), AttemptCounter.attempt_count > 0)
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )


def reset_attempts(limits: Sequence[AttemptLimit]) -> None:
    for limit in limits:
        db.session.execute(delete(AttemptCounter).where(match_counter(limit)))


def match_counter(limit: AttemptLimit) -> ColumnElement[bool]:
    return and_(AttemptCounter.limit_name == limit.name, AttemptCounter.subject == limit.subject)


def increment_counter(limit: AttemptLimit, now: datetime) -> tuple[int, datetime]:
    period_end = now + limit.period
    next_count = AttemptCounter.attempt_count + 1
    has_expired = AttemptCounter.expires_at <= now
    starts_period = or_(has_expired, next_count == limit.max_attempts)
    statement = (
        insert(AttemptCounter)
        .values(
            limit_name=limit.name, subject=limit.subject, attempt_count=1, expires_at=period_end
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.limit_name, AttemptCounter.subject],
            set_={
                "attempt_count": case((has_expired, 1), else_=next_count),
                "expires_at": case((starts_period, period_end), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = db.session.execute(statement).one()
    return attempt_count, expires_at


def build_lockout_error(remaining_time: timedelta) -> TooManyRequestsError:
    seconds = ceil(remaining_time.total_seconds())
    minutes = ceil(seconds / 60)
    count, unit = (minutes, "minute") if minutes <= 60 else (ceil(minutes / 60), "hour")
    return TooManyRequestsError(
        "too_many_attempts",
        f"Too many attempts. Try again in {count} {unit}{'' if count == 1 else 's'}.",
        retry_after_seconds=seconds,
    )
