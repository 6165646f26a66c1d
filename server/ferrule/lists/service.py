from collections.abc import Mapping, Sequence
from copy import deepcopy
from datetime import timedelta
from typing import Any

from sqlalchemy import bindparam, case, delete, func, null, select
from sqlalchemy.dialects.postgresql import insert

from ferrule.auth.models import User
from ferrule.catalogue.models import Product
from ferrule.database import AnyRow, db
from ferrule.errors import UnauthorizedError
from ferrule.lists.edits import REFUSAL_MESSAGES, Edit, ListContent, ListEditor
from ferrule.lists.models import ListEditReceipt, UserList

# How long a phone that lost a response can stay offline and still replay safely.
RECEIPT_LIFETIME = timedelta(days=730)

RefusalsByEditId = dict[str, list[dict[str, Any]]]

IS_KNOWN_REVISION = UserList.revision.in_(bindparam("known_revisions", expanding=True))
SELECT_LISTS = (
    select(
        UserList.id,
        UserList.name,
        UserList.revision,
        UserList.updated_at,
        case((IS_KNOWN_REVISION, null()), else_=UserList.lines).label("lines"),
    )
    .where(UserList.user_id == bindparam("user_id"))
    .order_by(UserList.revision.desc())
)

INSERT_LIST = insert(UserList)
# `excluded` carries the column defaults: a new revision and the current time.
UPSERT_LIST = INSERT_LIST.on_conflict_do_update(
    index_elements=[UserList.user_id, UserList.id],
    set_={name: INSERT_LIST.excluded[name] for name in ("name", "lines", "revision", "updated_at")},
)


def get_lists(user_id: int, known_revisions: Sequence[int]) -> Sequence[AnyRow]:
    parameters = {"user_id": user_id, "known_revisions": known_revisions}
    return db.session.execute(SELECT_LISTS, parameters).all()


def apply_edits(user_id: int, edits: Sequence[Edit]) -> list[dict[str, Any]]:
    """Apply and commit, in order, each edit whose id has no receipt.

    Returns the refusals of all `edits`, replayed ones included, because the response that first
    reported them may have been lost.
    """
    lock_user(user_id)
    receipts = load_receipts(user_id, edits)
    editor = load_editor(user_id, edits)
    initial_contents = deepcopy(editor.contents)

    new_receipts: RefusalsByEditId = {}
    for edit in edits:
        if edit["id"] not in receipts:
            refusals = [refusal._asdict() for refusal in editor.apply_edit(edit)]
            receipts[edit["id"]] = new_receipts[edit["id"]] = refusals

    save_lists(user_id, initial_contents, editor.contents)
    save_receipts(user_id, new_receipts)
    db.session.commit()
    return [
        {**refusal, "edit_id": edit["id"], "message": REFUSAL_MESSAGES[refusal["code"]]}
        for edit in edits
        for refusal in receipts[edit["id"]]
    ]


def lock_user(user_id: int) -> None:
    """Serialise the batches of a user's phones. The user may have been deleted meanwhile."""
    statement = select(User.id).filter_by(id=user_id).with_for_update(key_share=True)
    if db.session.scalar(statement) is None:
        raise UnauthorizedError


def load_receipts(user_id: int, edits: Sequence[Edit]) -> RefusalsByEditId:
    rows = db.session.execute(
        select(ListEditReceipt.edit_id, ListEditReceipt.refusals).where(
            ListEditReceipt.user_id == user_id,
            ListEditReceipt.edit_id.in_([edit["id"] for edit in edits]),
        )
    )
    return {row.edit_id: row.refusals for row in rows}


def load_editor(user_id: int, edits: Sequence[Edit]) -> ListEditor:
    rows = db.session.execute(
        select(UserList.id, UserList.name, UserList.lines).where(
            UserList.user_id == user_id, UserList.id.in_({edit["list_id"] for edit in edits})
        )
    )
    contents = {
        row.id: ListContent(row.name, {int(line["productId"]): line["qty"] for line in row.lines})
        for row in rows
    }
    list_count = db.session.scalars(select(func.count()).where(UserList.user_id == user_id)).one()
    product_ids = {line["product_id"] for edit in edits for line in edit.get("lines", ())}
    known_product_ids = db.session.scalars(select(Product.id).where(Product.id.in_(product_ids)))
    return ListEditor(contents, list_count, set(known_product_ids))


def save_lists(
    user_id: int, initial_contents: Mapping[str, ListContent], contents: Mapping[str, ListContent]
) -> None:
    if deleted_ids := initial_contents.keys() - contents.keys():
        db.session.execute(
            delete(UserList).where(UserList.user_id == user_id, UserList.id.in_(deleted_ids))
        )
    initial_columns = {key: build_columns(content) for key, content in initial_contents.items()}
    rows = [
        {"user_id": user_id, "id": list_id, **columns}
        for list_id, content in contents.items()
        if (columns := build_columns(content)) != initial_columns.get(list_id)
    ]
    if rows:
        db.session.execute(UPSERT_LIST, rows)


def build_columns(content: ListContent) -> dict[str, Any]:
    lines = [
        {"productId": str(product_id), "qty": qty, "sort": index}
        for index, (product_id, qty) in enumerate(content.quantities.items())
    ]
    return {"name": content.name, "lines": lines}


def save_receipts(user_id: int, receipts: RefusalsByEditId) -> None:
    if not receipts:
        return
    db.session.execute(
        delete(ListEditReceipt).where(
            ListEditReceipt.user_id == user_id,
            ListEditReceipt.created_at < func.now() - RECEIPT_LIFETIME,
        )
    )
    db.session.execute(
        insert(ListEditReceipt),
        [
            {"user_id": user_id, "edit_id": edit_id, "refusals": refusals}
            for edit_id, refusals in receipts.items()
        ],
    )
