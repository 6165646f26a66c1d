from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from ferrule.database import db
from ferrule.lists.models import ListEditReceipt, UserList
from tests.factories import create_auth_headers, create_user
from tests.lists.support import build_addition, build_edit, get_lines, get_refusals
from tests.support import record_statements, run_in_parallel


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_replayed_addition_counts_once(send_edits, product_ids):
    edit = build_addition((product_ids[0], 2))
    send_edits(edit)

    assert get_lines(send_edits(edit, edit))[0] == (product_ids[0], 3)


def test_replay_keeps_a_later_edit_of_the_same_line(send_edits, product_ids):
    edit = build_edit("setQuantity", productId=product_ids[0], qty=5)
    send_edits(edit)
    send_edits(build_edit("setQuantity", productId=product_ids[0], qty=8))

    assert get_lines(send_edits(edit))[0] == (product_ids[0], 8)


def test_replayed_creation_does_not_restore_a_deleted_list(send_edits):
    edit = build_edit("createList", name="Loft")
    send_edits(edit)
    send_edits(build_edit("deleteList"))

    assert send_edits(edit)["items"] == []


def test_replay_reports_the_original_refusal(send_edits):
    edit = build_edit("renameList", name="Loft")
    send_edits(edit, build_edit("createList", name="Kitchen"))

    body = send_edits(edit)

    assert (body["items"][0]["name"], get_refusals(body)) == ("Kitchen", [("list_not_found", None)])


def test_parallel_edits_of_different_lines_are_all_kept(send_edits, product_ids):
    def set_quantity(index):
        send_edits(build_edit("setQuantity", productId=product_ids[index], qty=10 + index))

    run_in_parallel(set_quantity, 3)

    assert [qty for _, qty in get_lines(send_edits())] == [10, 11, 12]


def test_parallel_replays_count_once(send_edits, product_ids):
    edit = build_addition((product_ids[0], 2))

    run_in_parallel(lambda index: send_edits(edit), 5)

    assert get_lines(send_edits())[0] == (product_ids[0], 3)


def test_receipts_are_deleted_after_two_years(send_edits, product_ids):
    db.session.execute(update(ListEditReceipt).values(created_at=func.now() - timedelta(days=731)))
    db.session.commit()

    send_edits(build_edit("renameList", name="Loft"))

    assert count_rows(ListEditReceipt) == 1


def test_only_changed_lists_are_sent_with_lines(client, headers, send_edits, product_ids):
    items = send_edits(build_edit("createList", listId="other-list", name="Loft"))["items"]
    query = {"knownRevisions": ",".join(item["revision"] for item in items)}
    send_edits(build_edit("moveLine", productId=product_ids[2], afterProductId=None))

    items = client.get("/lists", query_string=query, headers=headers).json["items"]

    assert [(item["name"], item["lines"] is None) for item in items] == [
        ("Kitchen rewire", False),
        ("Loft", True),
    ]


def test_statement_count_does_not_grow_with_the_batch(send_edits, product_ids):
    def count_statements(list_count):
        list_ids = [f"list-{list_count}-{index:03}" for index in range(list_count)]
        edits = [build_edit("createList", listId=list_id, name="A") for list_id in list_ids]
        edits += [build_addition((product_ids[0], 1), listId=list_id) for list_id in list_ids]
        with record_statements() as statements:
            send_edits(*edits)
        return len(statements)

    assert count_statements(25) == count_statements(1)


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_guest_is_refused(client, method):
    assert client.open("/lists", method=method, json={"edits": []}).status_code == 401


def test_user_with_no_linked_account_can_keep_lists(client):
    headers = create_auth_headers(create_user())

    client.put("/lists", json={"edits": [build_edit("createList", name="Loft")]}, headers=headers)

    assert client.get("/lists", headers=headers).json["items"][0]["name"] == "Loft"


def test_colleague_neither_sees_nor_deletes_a_list(client, account, send_edits, product_ids):
    headers = create_auth_headers(create_user(account=account))

    response = client.put("/lists", json={"edits": [build_edit("deleteList")]}, headers=headers)

    assert response.json["items"] == []
    assert len(send_edits()["items"]) == 1


def test_deleting_the_user_deletes_their_lists(client, headers, product_ids):
    client.delete("/auth/user", headers=headers)

    assert (count_rows(UserList), count_rows(ListEditReceipt)) == (0, 0)
