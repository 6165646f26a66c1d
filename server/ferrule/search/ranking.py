"""The statements that select a page of matches. migrations/search/ranking.sql has the order."""

import re
from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Text,
    bindparam,
    cast,
    func,
    null,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY, array

from ferrule.api.pagination import PAGE_QUERY_LIMIT
from ferrule.catalogue.listing import (
    BOUGHT_PRODUCT_IDS,
    CATEGORY_TREE_IDS,
    SORT_KEY_PARAMETERS,
    CatalogueRequest,
    FilterSet,
)
from ferrule.catalogue.models import NORMALIZED_CODE, Category, Product
from ferrule.catalogue.summaries import (
    SELECT_PRODUCT_SUMMARIES,
    Rows,
    build_barcode_condition,
)
from ferrule.database import AnySelect, db
from ferrule.search.query import SearchQuery, build_tsqueries

# The tokens of one size or rating, which is never a partial code: "6a" must not find MCB16A.
SIZE_PATTERN = re.compile(r"(.curve )?(\d{1,3}|\d+[.a-z]\S*)")
MIN_PARTIAL_CODE_LENGTH = 3


def bind_tsquery(name: str) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=Text), TSQUERY)


SELECT_MATCHING_CATEGORY_IDS = select(Category.id).where(
    Category.search_vector.bool_op("@@")(bind_tsquery("match_query"))
)
TYPED_CODE = bindparam("code", type_=Text)
AFTER_KEY = cast(array([bindparam(name) for name in SORT_KEY_PARAMETERS]), ARRAY(BigInteger))


@cache
def build_text_select(filters: FilterSet) -> AnySelect:
    keys = func.rank_products(
        TYPED_CODE,
        bind_tsquery("match_query"),
        bind_tsquery("accessory_query"),
        bind_tsquery("subject_query"),
        bind_tsquery("exact_query"),
        CATEGORY_TREE_IDS if filters.has_category else null(),
        BOUGHT_PRODUCT_IDS if filters.is_bought_before else null(),
        AFTER_KEY if filters.has_cursor else null(),
        PAGE_QUERY_LIMIT,
    ).table_valued("penalty", "sales_rank", "name_length", "id")
    return (
        SELECT_PRODUCT_SUMMARIES.add_columns(keys.c.penalty, keys.c.sales_rank, keys.c.name_length)
        .join_from(keys, Product, Product.id == keys.c.id)
        .order_by(*keys.c)
    )


@cache
def build_identifier_select(filters: FilterSet) -> AnySelect:
    is_match = build_barcode_condition(bindparam("barcode")) | NORMALIZED_CODE.like(
        bindparam("code_pattern")
    )
    # 0 for a barcode, 1 for a code that starts with the search, and 2 for one that contains it.
    penalty = func.least(func.strpos(NORMALIZED_CODE, TYPED_CODE), 2).label("penalty")
    name_length = func.length(Product.name).label("name_length")
    sort_key = (penalty, Product.sales_rank, name_length, Product.id)
    statement = (
        SELECT_PRODUCT_SUMMARIES.add_columns(penalty, Product.sales_rank, name_length)
        .where(Product.active, is_match, *filters.build_conditions())
        .order_by(*sort_key)
        .limit(PAGE_QUERY_LIMIT)
    )
    if filters.has_cursor:
        return statement.where(tuple_(*sort_key) > tuple_(*map(bindparam, SORT_KEY_PARAMETERS)))
    return statement


def find_by_text(query: SearchQuery, request: CatalogueRequest) -> Rows:
    if not query.terms:
        return []
    parameters = request.parameters | build_tsqueries(query) | {"code": query.code}
    return db.session.execute(build_text_select(request.filters), parameters).all()


def find_by_identifier(query: SearchQuery, request: CatalogueRequest) -> Rows:
    """Match a whole barcode, which is printed with spaces, or any part of a product code."""
    barcode = query.text.replace(" ", "")
    is_partial_code = (
        " " not in query.text
        and len(query.code) >= MIN_PARTIAL_CODE_LENGTH
        and not SIZE_PATTERN.fullmatch(" ".join(query.tokens))
    )
    if not is_partial_code and not barcode.isdigit():
        return []
    escaped_code = re.sub(r"[\\%]", r"\\\g<0>", query.code)
    parameters = request.parameters | {
        "barcode": barcode,
        "code": query.code,
        "code_pattern": f"%{escaped_code}%" if is_partial_code else None,
    }
    return db.session.execute(build_identifier_select(request.filters), parameters).all()


def find_category_ids(query: SearchQuery) -> Sequence[int]:
    if not query.terms:
        return []
    return db.session.scalars(SELECT_MATCHING_CATEGORY_IDS, build_tsqueries(query)).all()
