import logging
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from ferrule.adapters import RecipientRefusedError, get_mail_sender
from ferrule.auth.models import User
from ferrule.database import db
from ferrule.notifications.messages import build_message
from ferrule.notifications.models import PendingMail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 15
MAX_RETRY_DELAY_SECONDS = 30 * 60
# About two days of retries.
MAX_FAILURE_COUNT = 100


def send_pending_mail(now: datetime) -> None:
    """Send the messages that are due, oldest first, each in a transaction of its own.

    Stops at a failure, because the next message would wait for the same unreachable server.
    """
    while pending_mail := lock_next_mail(now):
        try:
            send_mail(pending_mail)
        except RecipientRefusedError:
            logger.warning("Dropped mail to user_id=%s: recipient refused", pending_mail.user_id)
        except Exception:
            # Postponing on any error keeps one faulty message from blocking the queue.
            logger.exception("Sending pending_mail id=%s failed", pending_mail.id)
            schedule_retry(pending_mail, now)
            break
        db.session.delete(pending_mail)
        db.session.commit()
    db.session.commit()


def lock_next_mail(now: datetime) -> PendingMail | None:
    """SKIP LOCKED gives each message to one worker only.

    A message waits for its user's earlier ones, so a retried "ready" never follows "cancelled".
    """
    earlier_mail = aliased(PendingMail)
    has_earlier_mail = exists().where(
        earlier_mail.user_id == PendingMail.user_id, earlier_mail.id < PendingMail.id
    )
    return db.session.scalar(
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= now, ~has_earlier_mail)
        .order_by(PendingMail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_mail(pending_mail: PendingMail) -> None:
    user = db.session.get_one(User, pending_mail.user_id)
    message = build_message(pending_mail)
    # Someone who has left the firm hears no more about its account.
    if user.account_id == message.account_id:
        get_mail_sender().send_mail(to=user.email, subject=message.subject, body=message.body)


def schedule_retry(pending_mail: PendingMail, now: datetime) -> None:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**pending_mail.failure_count
    pending_mail.next_attempt_at = now + timedelta(
        seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS)
    )
    pending_mail.failure_count += 1
    if pending_mail.failure_count >= MAX_FAILURE_COUNT:
        logger.error("Dropped mail to user_id=%s: too many failures", pending_mail.user_id)
        db.session.delete(pending_mail)
