"""The declaration of a CSV column."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy.types import TypeEngine


@dataclass(frozen=True)
class CellType:
    """How a cell is read and staged.

    `parse` receives stripped, non-blank text and raises `CellError` if it is invalid. Error
    messages never quote the text of a cell type that `is_secret`.
    """

    parse: Callable[[str], Any]
    sql_type: TypeEngine[Any]
    is_secret: bool = False


@dataclass(frozen=True)
class Column:
    """One column of a kind.

    A required column must be in the header and, unless it `allows_blank`, filled in every row.
    A blank cell is staged as `default`. `aliases` are other header names for the column.
    """

    name: str
    cell_type: CellType
    is_required: bool = False
    allows_blank: bool = False
    default: Any = None
    aliases: tuple[str, ...] = ()
