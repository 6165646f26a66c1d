import pytest

from tests.factories import create_product
from tests.lists.support import LIST_ID, build_addition, build_edit, get_lines, get_refusals


def test_created_list_has_its_trimmed_name_and_no_lines(send_edits):
    (user_list,) = send_edits(build_edit("createList", name=" Van stock "))["items"]

    assert (user_list["id"], user_list["name"], user_list["lines"]) == (LIST_ID, "Van stock", [])


def test_creating_an_existing_list_keeps_its_lines(send_edits, product_ids):
    assert len(get_lines(send_edits(build_edit("createList", name="Other")))) == 3


def test_rename_changes_the_name(send_edits, product_ids):
    assert send_edits(build_edit("renameList", name="Loft"))["items"][0]["name"] == "Loft"


def test_deleted_list_is_gone(send_edits, product_ids):
    assert send_edits(build_edit("deleteList")) == {"items": [], "refusals": []}


def test_deleting_an_absent_list_is_not_refused(send_edits):
    assert send_edits(build_edit("deleteList"))["refusals"] == []


def test_adding_a_present_product_increases_its_quantity(send_edits, product_ids):
    first, second, third = product_ids

    body = send_edits(build_addition((second, 4)))

    assert get_lines(body) == [(first, 1), (second, 5), (third, 1)]


def test_withdrawn_product_can_be_added(send_edits, product_ids):
    product_id = str(create_product(active=False).id)

    assert get_lines(send_edits(build_addition((product_id, 2))))[-1] == (product_id, 2)


def test_addition_stops_at_9999(send_edits, product_ids):
    body = send_edits(build_addition((product_ids[0], 9999)))

    assert get_lines(body)[0] == (product_ids[0], 9999)
    assert get_refusals(body) == [("quantity_limit", product_ids[0])]


def test_addition_stops_at_500_lines(send_edits, product_ids, create_product_ids):
    new_ids = create_product_ids(498)

    body = send_edits(build_addition(*((product_id, 1) for product_id in new_ids)))

    assert len(get_lines(body)) == 500
    assert get_refusals(body) == [("line_limit", new_ids[-1])]


def test_unknown_product_is_left_out_of_an_addition(send_edits, product_ids):
    body = send_edits(build_addition(("999999999999", 1), (product_ids[0], 1)))

    assert [qty for _, qty in get_lines(body)] == [2, 1, 1]
    assert get_refusals(body) == [("product_not_found", "999999999999")]


def test_list_201_is_refused(send_edits):
    edits = [build_edit("createList", listId=f"list-{index:03}", name="A") for index in range(201)]

    for start in range(0, 201, 50):
        body = send_edits(*edits[start : start + 50])

    assert (len(body["items"]), get_refusals(body)) == (200, [("list_limit", None)])


@pytest.mark.parametrize(
    ("index", "after_index", "expected_order"),
    [(2, None, [2, 0, 1]), (0, 1, [1, 0, 2]), (0, 2, [1, 2, 0])],
)
def test_line_moves_after_its_neighbour(
    send_edits, product_ids, index, after_index, expected_order
):
    after_id = None if after_index is None else product_ids[after_index]

    body = send_edits(build_edit("moveLine", productId=product_ids[index], afterProductId=after_id))

    assert body["items"][0]["lines"] == [
        {"productId": product_ids[product_index], "qty": 1, "sort": sort}
        for sort, product_index in enumerate(expected_order)
    ]


def test_move_after_a_removed_line_is_refused(send_edits, product_ids):
    first, second, third = product_ids

    body = send_edits(
        build_edit("removeLine", productId=third),
        build_edit("moveLine", productId=first, afterProductId=third),
    )

    assert get_lines(body) == [(first, 1), (second, 1)]
    assert get_refusals(body) == [("line_not_found", first)]


def test_quantity_of_a_removed_line_is_refused(send_edits, product_ids):
    send_edits(build_edit("removeLine", productId=product_ids[0]))

    body = send_edits(build_edit("setQuantity", productId=product_ids[0], qty=5))

    assert get_refusals(body) == [("line_not_found", product_ids[0])]


def test_refused_edit_does_not_block_the_next(send_edits, product_ids):
    refused_edit = build_edit("renameList", listId="deleted-list", name="Loft")

    body = send_edits(refused_edit, build_edit("setQuantity", productId=product_ids[0], qty=7))

    assert get_lines(body)[0] == (product_ids[0], 7)
    assert body["refusals"] == [
        {
            "editId": refused_edit["id"],
            "code": "list_not_found",
            "message": "The list no longer exists.",
            "productId": None,
        }
    ]


@pytest.mark.parametrize(
    ("edit", "field"),
    [
        (build_edit("createList", name=" "), "name"),
        (build_edit("createList", name="x" * 61), "name"),
        (build_edit("createList", name="a\0b"), "name"),
        (build_edit("createList"), "name"),
        (build_edit("setQuantity", productId="1", qty=0), "qty"),
        (build_edit("setQuantity", productId="1", qty=10000), "qty"),
        (build_edit("setQuantity", qty=1), "productId"),
        (build_edit("moveLine", productId="1"), "afterProductId"),
        (build_addition(*[("1", 1)] * 501), "lines"),
        (build_edit("sortList"), "type"),
    ],
)
def test_malformed_edit_is_named_by_its_index(client, headers, edit, field):
    edits = [build_edit("deleteList"), edit]

    response = client.put("/lists", json={"edits": edits}, headers=headers)

    assert (response.status_code, list(response.json["fields"])) == (422, [f"edits.1.{field}"])
