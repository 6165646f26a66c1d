from datetime import UTC, datetime

from ferrule.feed.orders import OrderCursor
from tests.factories import create_order

OLD_TIME = datetime(2020, 1, 6, tzinfo=UTC)


def read_numbers(cursor):
    return [event["number"] for event in cursor.iterate_new_events()]


def test_first_connection_receives_only_the_orders_that_are_still_submitted(account):
    create_order(account=account, number="1")
    create_order(account=account, number="2", status="accepted")

    assert read_numbers(OrderCursor(None)) == ["1"]


def test_order_that_is_accepted_between_two_reads_is_sent(account):
    cursor = OrderCursor(None)

    create_order(account=account, number="1", status="accepted")

    assert read_numbers(cursor) == ["1"]


def test_each_order_is_sent_once(account):
    cursor = OrderCursor(None)
    create_order(account=account, created_at=OLD_TIME)
    create_order(account=account, created_at=OLD_TIME, status="accepted")
    create_order(account=account, status="accepted")

    assert [len(read_numbers(cursor)) for _ in range(3)] == [3, 0, 0]


def test_order_that_commits_after_a_higher_id_is_sent(account):
    cursor = OrderCursor(None)
    create_order(account=account, id=2)
    read_numbers(cursor)

    create_order(account=account, id=1, number="1", status="accepted")

    assert read_numbers(cursor) == ["1"]


def test_client_that_is_ahead_of_a_restored_database_receives_new_orders(account):
    cursor = OrderCursor(10**15)

    create_order(account=account, number="1", status="accepted")

    assert read_numbers(cursor) == ["1"]
