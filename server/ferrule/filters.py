"""Optional filters of list queries. PostgreSQL drops one whose parameter is null."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, func, or_, tuple_
from sqlalchemy.orm import QueryableAttribute


def build_status_filter(status: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match the rows whose `status` equals the parameter of that name."""
    expected_status = bindparam("status", type_=Text)
    return or_(expected_status.is_(None), status == expected_status)


def build_search_filter(*columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match the rows that have the parameter `search` in one of `columns`, in any case."""
    search = bindparam("search", type_=Text)
    matches = (func.strpos(func.lower(column), func.lower(search)) > 0 for column in columns)
    return or_(search.is_(None), *matches)


def build_keyset_filter(
    sort_column: QueryableAttribute[Any], id_column: QueryableAttribute[int]
) -> ColumnElement[bool]:
    """Match the rows that follow the cursor, newest first. See `get_keyset_parameters`."""
    before_value = bindparam("before_value", type_=sort_column.type)
    is_before = tuple_(sort_column, id_column) < tuple_(before_value, bindparam("before_id"))
    return or_(before_value.is_(None), is_before)


def get_keyset_parameters(cursor: tuple[Any, int] | None) -> dict[str, Any]:
    before_value, before_id = cursor or (None, None)
    return {"before_value": before_value, "before_id": before_id}
