"""Applies edits to one user's lists in memory. src/domain/listEdits.js predicts the same rules."""

from collections.abc import Callable, Mapping, Set
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, NamedTuple

from ferrule.api.fields import MAX_QUANTITY
from ferrule.lists.models import MAX_LIST_COUNT, MAX_LIST_LINES

Edit = Mapping[str, Any]


class EditType(StrEnum):
    CREATE_LIST = "createList"
    RENAME_LIST = "renameList"
    DELETE_LIST = "deleteList"
    ADD_LINES = "addLines"
    SET_QUANTITY = "setQuantity"
    MOVE_LINE = "moveLine"
    REMOVE_LINE = "removeLine"


class RefusalCode(StrEnum):
    LIST_LIMIT = "list_limit"
    LIST_NOT_FOUND = "list_not_found"
    LINE_LIMIT = "line_limit"
    LINE_NOT_FOUND = "line_not_found"
    PRODUCT_NOT_FOUND = "product_not_found"
    QUANTITY_LIMIT = "quantity_limit"


REFUSAL_MESSAGES = {
    RefusalCode.LIST_LIMIT: f"You can keep up to {MAX_LIST_COUNT} lists.",
    RefusalCode.LIST_NOT_FOUND: "The list no longer exists.",
    RefusalCode.LINE_LIMIT: f"A list holds up to {MAX_LIST_LINES} lines.",
    RefusalCode.LINE_NOT_FOUND: "A line was removed on another phone.",
    RefusalCode.PRODUCT_NOT_FOUND: "The product is no longer in the catalogue.",
    RefusalCode.QUANTITY_LIMIT: f"A line holds up to {MAX_QUANTITY} of one item.",
}


class Refusal(NamedTuple):
    code: RefusalCode
    product_id: int | None = None


@dataclass
class ListContent:
    name: str
    # Quantity by product id, in the list's order.
    quantities: dict[int, int]


@dataclass
class ListEditor:
    """`contents` holds every existing list that an edit names; `list_count` counts all lists."""

    contents: dict[str, ListContent]
    list_count: int
    known_product_ids: Set[int]

    def apply_edit(self, edit: Edit) -> list[Refusal]:
        if edit["type"] == EditType.CREATE_LIST:
            return self.create_list(edit)
        if edit["type"] == EditType.DELETE_LIST:
            return self.delete_list(edit)
        content = self.contents.get(edit["list_id"])
        if content is None:
            return [Refusal(RefusalCode.LIST_NOT_FOUND)]
        handlers: dict[str, Callable[[ListContent, Edit], list[Refusal]]] = {
            EditType.RENAME_LIST: rename_list,
            EditType.ADD_LINES: self.add_lines,
            EditType.SET_QUANTITY: set_quantity,
            EditType.MOVE_LINE: move_line,
            EditType.REMOVE_LINE: remove_line,
        }
        return handlers[edit["type"]](content, edit)

    def create_list(self, edit: Edit) -> list[Refusal]:
        if edit["list_id"] in self.contents:
            return []
        if self.list_count >= MAX_LIST_COUNT:
            return [Refusal(RefusalCode.LIST_LIMIT)]
        self.contents[edit["list_id"]] = ListContent(edit["name"], {})
        self.list_count += 1
        return []

    def delete_list(self, edit: Edit) -> list[Refusal]:
        if self.contents.pop(edit["list_id"], None):
            self.list_count -= 1
        return []

    def add_lines(self, content: ListContent, edit: Edit) -> list[Refusal]:
        """Add as much as fits, so that one full line does not cost the others."""
        quantities = content.quantities
        refusals = []
        for line in edit["lines"]:
            product_id = line["product_id"]
            if product_id not in self.known_product_ids:
                refusals.append(Refusal(RefusalCode.PRODUCT_NOT_FOUND, product_id))
            elif product_id not in quantities and len(quantities) >= MAX_LIST_LINES:
                refusals.append(Refusal(RefusalCode.LINE_LIMIT, product_id))
            else:
                total_qty = quantities.get(product_id, 0) + line["qty"]
                quantities[product_id] = min(total_qty, MAX_QUANTITY)
                if total_qty > MAX_QUANTITY:
                    refusals.append(Refusal(RefusalCode.QUANTITY_LIMIT, product_id))
        return refusals


def rename_list(content: ListContent, edit: Edit) -> list[Refusal]:
    content.name = edit["name"]
    return []


def set_quantity(content: ListContent, edit: Edit) -> list[Refusal]:
    if edit["product_id"] not in content.quantities:
        return [Refusal(RefusalCode.LINE_NOT_FOUND, edit["product_id"])]
    content.quantities[edit["product_id"]] = edit["qty"]
    return []


def move_line(content: ListContent, edit: Edit) -> list[Refusal]:
    """Position by neighbour, since an index changes with another phone's edits."""
    product_id, after_product_id = edit["product_id"], edit["after_product_id"]
    product_ids = [other_id for other_id in content.quantities if other_id != product_id]
    if product_id not in content.quantities or after_product_id not in [None, *product_ids]:
        return [Refusal(RefusalCode.LINE_NOT_FOUND, product_id)]
    index = 0 if after_product_id is None else product_ids.index(after_product_id) + 1
    product_ids.insert(index, product_id)
    content.quantities = {line_id: content.quantities[line_id] for line_id in product_ids}
    return []


def remove_line(content: ListContent, edit: Edit) -> list[Refusal]:
    content.quantities.pop(edit["product_id"], None)
    return []
