"""Resolves category paths to rows of the category tree, creating those that are missing."""

from collections import defaultdict
from typing import Any

import sqlalchemy as sa

from ferrule.catalogue.models import Category
from ferrule.database import db
from ferrule.imports.cells.products import CATEGORY_SEPARATOR
from ferrule.imports.errors import ImportFileError

# More than this means that the column holds something else, such as product names.
MAX_CATEGORY_PATH_COUNT = 10_000


def resolve_category_paths(path_column: sa.Column[Any]) -> sa.Values:
    """Return `(path, category_id)` for each staged path. Names match in any case.

    A new category sorts after its siblings, so the file's order becomes the app's.
    """
    paths = db.session.scalars(
        sa.select(path_column)
        .group_by(path_column)
        .order_by(sa.func.min(path_column.table.c.row_number))
        .limit(MAX_CATEGORY_PATH_COUNT + 1)
    ).all()
    if len(paths) > MAX_CATEGORY_PATH_COUNT:
        raise ImportFileError(f"The file has more than {MAX_CATEGORY_PATH_COUNT:,} categories.")

    children_by_parent_id: dict[int | None, dict[str, Category]] = defaultdict(dict)
    for category in db.session.scalars(sa.select(Category)):
        children_by_parent_id[category.parent_id][category.name.casefold()] = category

    rows = []
    for path in paths:
        category_id = None
        for name in path.split(CATEGORY_SEPARATOR):
            category_id = _get_or_create_id(name, category_id, children_by_parent_id[category_id])
        rows.append((path, category_id))
    return sa.values(
        sa.column("path", sa.Text), sa.column("category_id", sa.BigInteger), name="category_paths"
    ).data(rows)


def _get_or_create_id(name: str, parent_id: int | None, siblings: dict[str, Category]) -> int:
    if name.casefold() not in siblings:
        last_sort = max((sibling.sort for sibling in siblings.values()), default=0)
        category = Category(name=name, parent_id=parent_id, sort=last_sort + 1)
        db.session.add(category)
        db.session.flush()
        siblings[name.casefold()] = category
    return siblings[name.casefold()].id
