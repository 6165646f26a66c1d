"""The statements that select a page of matches. A lower penalty ranks first."""

import re
from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import InstrumentedAttribute

from ferrule.api.pagination import PAGE_QUERY_LIMIT
from ferrule.catalogue.listing import SORT_KEY_PARAMETERS, CatalogueRequest, FilterSet
from ferrule.catalogue.models import Category, Product
from ferrule.catalogue.summaries import (
    SELECT_PRODUCT_SUMMARIES,
    AnySelect,
    Rows,
    build_barcode_condition,
)
from ferrule.database import db
from ferrule.search.query import SearchQuery, build_tsqueries

# Each is larger than the sum of those below it.
ACCESSORY_PENALTY = 8
OFF_SUBJECT_PENALTY = 4
INEXACT_PENALTY = 2
OTHER_CATEGORY_PENALTY = 1
EXACT_CODE_PENALTY = -1

# The tokens of one size or rating, which is never a partial code: "6a" must not find MCB16A.
SIZE_PATTERN = re.compile(r"(.curve )?(\d{1,3}|\d+[.a-z]\S*)")
MIN_PARTIAL_CODE_LENGTH = 3


def bind_tsquery(name: str) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=Text), TSQUERY)


def build_match(vector: InstrumentedAttribute[str], name: str) -> ColumnElement[bool]:
    return vector.bool_op("@@")(bind_tsquery(name))


def build_penalty(condition: ColumnElement[bool], penalty: int) -> ColumnElement[int]:
    return case((condition, penalty), else_=0)


SELECT_MATCHING_CATEGORY_IDS = select(Category.id).where(
    build_match(Category.search_vector, "match_query")
)
SUBJECT_CATEGORY_IDS = func.array(
    select(Category.id)
    .where(build_match(Category.search_vector, "subject_query"))
    .scalar_subquery()
)

TEXT_CONDITION = Product.search_vector.bool_op("@@")(
    bind_tsquery("match_query").op("||")(bind_tsquery("code_query"))
)
TEXT_PENALTY = case(
    (build_match(Product.search_vector, "code_query"), EXACT_CODE_PENALTY),
    else_=build_penalty(build_match(Product.search_vector, "accessory_query"), ACCESSORY_PENALTY)
    + build_penalty(~build_match(Product.search_vector, "subject_query"), OFF_SUBJECT_PENALTY)
    + build_penalty(~build_match(Product.search_vector, "exact_query"), INEXACT_PENALTY)
    + build_penalty(~(Product.category_id == any_(SUBJECT_CATEGORY_IDS)), OTHER_CATEGORY_PENALTY),
)

NORMALIZED_CODE = func.normalize_product_code(Product.code, type_=Text)
PARTIAL_CODE = bindparam("code", type_=Text)
IDENTIFIER_CONDITION = build_barcode_condition(bindparam("barcode")) | NORMALIZED_CODE.like(
    bindparam("code_pattern")
)
# A barcode has position 0, and a code that starts with the search ranks above one that contains it.
IDENTIFIER_PENALTY = func.least(func.strpos(NORMALIZED_CODE, PARTIAL_CODE), 2, type_=Integer)


def build_ranked_select(
    condition: ColumnElement[bool], penalty: ColumnElement[int], filters: FilterSet
) -> AnySelect:
    # Among equal penalties the better seller is first, then the name with the least else in it.
    sort_key = (
        penalty.label("penalty"),
        Product.sales_rank,
        func.length(Product.name).label("name_length"),
        Product.id,
    )
    statement = (
        SELECT_PRODUCT_SUMMARIES.add_columns(*sort_key[:3])
        .where(Product.active, condition, *filters.build_conditions())
        .order_by(*sort_key)
        .limit(PAGE_QUERY_LIMIT)
    )
    if filters.has_cursor:
        return statement.where(tuple_(*sort_key) > tuple_(*map(bindparam, SORT_KEY_PARAMETERS)))
    return statement


@cache
def build_text_select(filters: FilterSet) -> AnySelect:
    return build_ranked_select(TEXT_CONDITION, TEXT_PENALTY, filters)


@cache
def build_identifier_select(filters: FilterSet) -> AnySelect:
    return build_ranked_select(IDENTIFIER_CONDITION, IDENTIFIER_PENALTY, filters)


def find_by_text(query: SearchQuery, request: CatalogueRequest) -> Rows:
    if not query.terms:
        return []
    parameters = request.parameters | build_tsqueries(query)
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
