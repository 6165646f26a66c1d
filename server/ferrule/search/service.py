"""Tries the readings of a search in turn, and answers with the first that finds a product."""

from dataclasses import replace
from typing import NamedTuple

from ferrule.catalogue.listing import CatalogueRequest, list_products
from ferrule.catalogue.summaries import Rows
from ferrule.search.query import SearchQuery, parse_search
from ferrule.search.ranking import find_by_identifier, find_by_text, find_category_ids
from ferrule.search.spelling import generate_rewrites


class SearchResult(NamedTuple):
    rows: Rows
    corrected_search: str | None = None


def search_products(text: str, request: CatalogueRequest) -> SearchResult:
    query = parse_search(" ".join(text.split()))
    rows = (
        find_by_text(query, request)
        or find_by_identifier(query, request)
        or find_by_category_name(query, request)
    )
    if rows:
        return SearchResult(rows)
    for rewrite in generate_rewrites(query):
        corrected_query = parse_search(rewrite)
        rows = find_by_text(corrected_query, request) or find_by_category_name(
            corrected_query, request
        )
        if rows:
            return SearchResult(rows, rewrite)
    return SearchResult([])


def find_by_category_name(query: SearchQuery, request: CatalogueRequest) -> Rows:
    """List the categories that `query` names, such as "emergency lighting"."""
    if request.category_ids:
        return []
    category_ids = find_category_ids(query)
    return list_products(replace(request, category_ids=category_ids)) if category_ids else []
