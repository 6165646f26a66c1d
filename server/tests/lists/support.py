from uuid import uuid4

LIST_ID = "kitchen-list"


def build_edit(edit_type, **fields):
    return {"id": uuid4().hex, "type": edit_type, "listId": LIST_ID, **fields}


def build_addition(*lines, **fields):
    """Each of `lines` is a (product_id, qty) pair."""
    additions = [{"productId": product_id, "qty": qty} for product_id, qty in lines]
    return build_edit("addLines", lines=additions, **fields)


def get_lines(body):
    """Return the (product_id, qty) pairs of the only list in the response `body`."""
    (user_list,) = body["items"]
    return [(line["productId"], line["qty"]) for line in user_list["lines"]]


def get_refusals(body):
    return [(refusal["code"], refusal["productId"]) for refusal in body["refusals"]]
