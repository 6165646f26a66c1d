"""The catalogue's filters and sort key, and its pages when there is no search text."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    any_,
    bindparam,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from ferrule.api.pagination import PAGE_QUERY_LIMIT
from ferrule.catalogue.models import Category, Product
from ferrule.catalogue.summaries import SELECT_PRODUCT_SUMMARIES, Rows
from ferrule.database import AnyRow, AnySelect, db
from ferrule.orders.models import Order, OrderLine, OrderStatus

# Search and listing share one cursor format. A listing's penalty and name length are always 0.
SORT_KEY_PARAMETERS = ("after_penalty", "after_sales_rank", "after_name_length", "after_id")

ROOT_CATEGORIES = (
    select(Category.id)
    .where(Category.id == any_(bindparam("category_ids", type_=ARRAY(BigInteger))))
    .cte("category_tree", recursive=True)
)
# UNION, not UNION ALL, so that a cycle in parent_id cannot recurse for ever.
CATEGORY_TREE = ROOT_CATEGORIES.union(
    select(Category.id).join(ROOT_CATEGORIES, Category.parent_id == ROOT_CATEGORIES.c.id)
)

# Unlike IN, an array is evaluated once, and is never planned as a join that scans the products.
CATEGORY_TREE_IDS = func.array(select(CATEGORY_TREE.c.id).scalar_subquery())
SELECT_BOUGHT_PRODUCT_IDS = (
    select(OrderLine.product_id)
    .distinct()
    .join(Order)
    .where(
        Order.account_id == bindparam("account_id"),
        Order.status.not_in([OrderStatus.DRAFT, OrderStatus.CANCELLED]),
    )
)
BOUGHT_PRODUCT_IDS = func.array(SELECT_BOUGHT_PRODUCT_IDS.scalar_subquery())


class FilterSet(NamedTuple):
    """Which filters a request uses. A statement is built once for each combination."""

    has_category: bool
    is_bought_before: bool
    has_cursor: bool

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = []
        if self.has_category:
            conditions.append(Product.category_id == any_(CATEGORY_TREE_IDS))
        if self.is_bought_before:
            conditions.append(Product.id == any_(BOUGHT_PRODUCT_IDS))
        return conditions


@dataclass(frozen=True)
class CatalogueRequest:
    account_id: int | None
    store_id: int | None
    category_ids: Sequence[int]
    is_bought_before: bool
    cursor: tuple[int, ...] | None

    @property
    def filters(self) -> FilterSet:
        return FilterSet(bool(self.category_ids), self.is_bought_before, self.cursor is not None)

    @property
    def parameters(self) -> dict[str, Any]:
        return {
            "account_id": self.account_id,
            "store_id": self.store_id,
            "category_ids": self.category_ids,
            **dict(zip(SORT_KEY_PARAMETERS, self.cursor or (), strict=False)),
        }


def get_sort_key(row: AnyRow) -> tuple[int, ...]:
    return (row.penalty, row.sales_rank, row.name_length, row.id)


def limit_to_page(statement: AnySelect, filters: FilterSet) -> AnySelect:
    statement = statement.where(Product.active).order_by(Product.sales_rank, Product.id)
    if filters.has_cursor:
        last_key = tuple_(bindparam("after_sales_rank"), bindparam("after_id"))
        statement = statement.where(tuple_(Product.sales_rank, Product.id) > last_key)
    return statement.limit(PAGE_QUERY_LIMIT)


def build_category_page_ids(filters: FilterSet) -> AnySelect:
    """Merge one index page from each category, so that the cost is independent of their sizes."""
    select_in_category = select(Product.id, Product.sales_rank).where(
        Product.category_id == CATEGORY_TREE.c.id
    )
    pages = limit_to_page(select_in_category, filters).correlate(CATEGORY_TREE).lateral()
    return (
        select(pages.c.id)
        .select_from(CATEGORY_TREE.join(pages, true()))
        .order_by(pages.c.sales_rank, pages.c.id)
        .limit(PAGE_QUERY_LIMIT)
    )


@cache
def build_listing_select(filters: FilterSet) -> AnySelect:
    if filters.has_category and not filters.is_bought_before:
        page_ids = func.array(build_category_page_ids(filters).scalar_subquery())
        conditions = [Product.id == any_(page_ids)]
    else:
        conditions = filters.build_conditions()
    statement = SELECT_PRODUCT_SUMMARIES.add_columns(
        literal(0).label("penalty"), Product.sales_rank, literal(0).label("name_length")
    )
    return limit_to_page(statement.where(*conditions), filters)


def list_products(request: CatalogueRequest) -> Rows:
    """Return a page of active products, best sellers first, plus one row if more follow."""
    return db.session.execute(build_listing_select(request.filters), request.parameters).all()
