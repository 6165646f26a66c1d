"""Holds the search target on model-labelled queries. `pytest -rP` prints the scores."""

import csv
from pathlib import Path

import pytest

from dev.demo import DEMO_DIRECTORY
from ferrule.imports.service import import_file

DATA_DIRECTORY = Path(__file__).parent / "data"
DEMO_PRODUCTS = DEMO_DIRECTORY / "data" / "products.csv"


@pytest.mark.parametrize(
    ("products_path", "queries_name"),
    [
        (DEMO_PRODUCTS, "tuning_queries.csv"),
        (DEMO_PRODUCTS, "fresh_queries_1.csv"),
        (DEMO_PRODUCTS, "fresh_queries_2.csv"),
        (DEMO_PRODUCTS, "fresh_queries_3.csv"),
        (DATA_DIRECTORY / "terse_products.csv", "terse_queries.csv"),
    ],
    ids=["tuning", "fresh_1", "fresh_2", "fresh_3", "terse"],
)
def test_expected_product_is_in_the_top_five_for_90_percent_of_queries(
    search, products_path, queries_name
):
    import_file("products", products_path)
    with (DATA_DIRECTORY / queries_name).open(encoding="utf-8") as file:
        expected_names = {row["query"]: row["expected_name"] for row in csv.DictReader(file)}

    results = {query: search(query) for query in expected_names}

    misses = [query for query, name in expected_names.items() if name not in results[query][:5]]
    first_count = sum(results[query][:1] == [name] for query, name in expected_names.items())
    print(f"top five {len(results) - len(misses)}, first {first_count}, of {len(results)}")
    assert len(misses) <= 0.1 * len(results), misses
