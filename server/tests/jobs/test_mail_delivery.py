from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select, text

from ferrule.adapters import MailError, RecipientRefusedError
from ferrule.clock import get_current_time
from ferrule.database import db
from ferrule.notifications.delivery import send_pending_mail
from ferrule.notifications.models import PendingMail
from tests.billing_factories import create_quote
from tests.factories import create_account, create_order, create_product, create_user, save_row
from tests.support import fail_mail, run_in_parallel


@pytest.fixture
def order(account, user):
    product = create_product(code="TE25", name="Twin and earth", list_price=Decimal("684"))
    return create_order(
        account=account, user=user, products=[product], qty=2, number="10427", po_ref="J-104"
    )


def run_job(seconds_ahead=0):
    send_pending_mail(get_current_time() + timedelta(seconds=seconds_ahead))


def set_status(status):
    db.session.execute(text("UPDATE orders SET status = :status"), {"status": status})
    db.session.commit()


def list_subjects(outbox):
    return [message["subject"] for message in reversed(outbox.messages)]


def list_pending_mail():
    return db.session.scalars(select(PendingMail)).all()


def test_submitted_order_is_confirmed_to_its_user(order, user, outbox):
    run_job()

    [message] = outbox.messages
    assert message["to"] == user.email
    assert message["body"].startswith(
        "We've received order 10427.\n\n"
        "Your PO reference: J-104\n\n"
        "Collection from Leeds Central\n\n"
        "2 × Twin and earth (TE25): £1,368.00\n\n"
        "Total: £1,368.00 ex VAT\n\n"
    )


@pytest.mark.parametrize(
    ("status", "expected_subjects"),
    [
        ("accepted", []),
        ("picking", []),
        ("ready", ["Order 10427 is ready"]),
        ("dispatched", ["Order 10427 is on its way"]),
        ("completed", []),
        ("cancelled", ["Order 10427 has been cancelled"]),
    ],
)
def test_status_decides_the_mail(order, outbox, status, expected_subjects):
    set_status(status)

    run_job()

    assert list_subjects(outbox)[1:] == expected_subjects


def test_parallel_runs_send_each_mail_once(app, order, outbox):
    set_status("ready")

    def run_in_app_context(index):
        with app.app_context():
            run_job()

    run_in_parallel(run_in_app_context, 5)

    assert len(outbox.messages) == 2


@pytest.mark.parametrize("status", ["submitted", "dispatched"])
def test_order_loaded_as_history_sends_no_mail(account, user, status):
    submitted_at = get_current_time() - timedelta(hours=1)

    create_order(account=account, user=user, status=status, submitted_at=submitted_at)

    assert list_pending_mail() == []


def test_new_quote_is_mailed_to_every_user_of_its_account(account, user, outbox):
    colleague = create_user(account=account)
    create_user(account=create_account())
    create_quote(account=account, number="Q-5248", created_at=get_current_time())

    run_job()

    assert {(message["to"], message["subject"]) for message in outbox.messages} == {
        (user.email, "Quotation Q-5248 is ready"),
        (colleague.email, "Quotation Q-5248 is ready"),
    }


def test_quote_mail_has_its_total_and_uk_expiry(account, user, outbox):
    expires_at = datetime(2099, 6, 30, 16, tzinfo=UTC)
    create_quote(account=account, created_at=get_current_time(), expires_at=expires_at)

    run_job()

    assert "Total: £100.00 ex VAT\nValid until 30/06/2099, 17:00" in outbox.messages[0]["body"]


@pytest.mark.parametrize(
    ("status", "age_days", "days_left"), [("open", 5, 25), ("open", 1, -1), ("accepted", 0, 30)]
)
def test_quote_loaded_as_history_sends_no_mail(account, user, status, age_days, days_left):
    now = get_current_time()

    create_quote(
        account=account,
        status=status,
        created_at=now - timedelta(days=age_days),
        expires_at=now + timedelta(days=days_left),
    )

    assert list_pending_mail() == []


def test_unlinked_user_gets_no_mail(order, user, outbox):
    user.account_id = user.linked_at = None
    save_row(user)

    run_job()

    assert (outbox.messages, list_pending_mail()) == ([], [])


@pytest.mark.parametrize(("seconds_ahead", "expected_count"), [(0, 0), (15, 1)])
def test_failed_mail_is_retried_after_a_delay(order, outbox, seconds_ahead, expected_count):
    with fail_mail(outbox, MailError):
        run_job()

    run_job(seconds_ahead)

    assert len(outbox.messages) == expected_count


def test_later_mail_waits_for_the_users_retry(order, outbox):
    with fail_mail(outbox, MailError):
        run_job()
    set_status("cancelled")

    run_job()
    run_job(seconds_ahead=15)

    assert list_subjects(outbox) == ["We've received order 10427", "Order 10427 has been cancelled"]


def test_one_users_retry_does_not_hold_up_another(order, account, outbox):
    with fail_mail(outbox, MailError):
        run_job()
    colleague = create_user(account=account)
    create_order(account=account, user=colleague)

    run_job()

    assert [message["to"] for message in outbox.messages] == [colleague.email]


def test_mail_is_dropped_after_100_failures(order, outbox):
    db.session.execute(text("UPDATE pending_mail SET failure_count = 99"))

    with fail_mail(outbox, MailError):
        run_job()

    assert list_pending_mail() == []


def test_refused_recipient_is_not_retried(order, outbox):
    with fail_mail(outbox, RecipientRefusedError):
        run_job()

    assert list_pending_mail() == []
