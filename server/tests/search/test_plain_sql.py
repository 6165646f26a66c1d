"""The back office writes to the tables directly, and search must follow with no further step."""

import pytest
from sqlalchemy import select, text

from ferrule.database import db
from ferrule.search.models import SearchWord
from tests.factories import create_category, create_product

INSERT_PRODUCT = """
INSERT INTO public.products (code, name, category_id, unit, list_price)
SELECT 'NEW1', 'Contactor 25A', min(id), 'each', 1 FROM public.categories
"""


def execute_sql(statement):
    db.session.execute(text(statement))
    db.session.commit()


def read_vocabulary():
    return set(db.session.scalars(select(SearchWord.word)))


def test_inserted_product_is_found_even_when_misspelt(search):
    create_category()

    execute_sql(INSERT_PRODUCT)

    assert search("contatcor 25 amp") == ["Contactor 25A"]


def test_insert_works_under_the_empty_search_path_of_pg_restore(search):
    create_category()

    execute_sql(f"SET LOCAL search_path = ''; {INSERT_PRODUCT}")

    assert search("contactor") == ["Contactor 25A"]


def test_corrected_name_turns_its_old_spelling_into_a_misspelling(search):
    create_product(name="Soket")

    execute_sql("UPDATE products SET name = 'Socket'")

    assert search("soket") == ["Socket"]


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM products WHERE name = 'White Gizmo'",
        "UPDATE products SET active = false WHERE name = 'White Gizmo'",
        "UPDATE products SET name = 'White Socket'",
    ],
)
def test_vocabulary_loses_only_the_words_that_no_active_product_has(statement):
    create_product(name="White Gizmo")
    create_product(name="White Socket")

    execute_sql(statement)

    assert read_vocabulary() == {"white", "socket"}


def test_reinstated_product_returns_to_the_vocabulary():
    create_product(name="Gizmo", active=False)

    execute_sql("UPDATE products SET active = true")

    assert read_vocabulary() == {"gizmo"}


def test_truncate_empties_the_vocabulary():
    create_product(name="Gizmo")

    execute_sql("TRUNCATE products CASCADE")

    assert read_vocabulary() == set()


def test_renamed_category_is_found(search):
    create_product(name="Trunking")

    execute_sql("UPDATE categories SET name = 'Containment'")

    assert search("containment") == ["Trunking"]


def test_added_synonym_applies_to_the_next_search(search):
    create_product(name="Socket")
    assert search("wall hole") == []

    execute_sql("INSERT INTO search_synonyms (term, replacement) VALUES ('wall holes', 'socket')")

    assert search("wall hole") == ["Socket"]


def test_deactivated_synonym_stops_applying(search):
    create_product(name="Flexible Conduit")
    assert search("kopex") == ["Flexible Conduit"]

    execute_sql("UPDATE search_synonyms SET active = false WHERE term = 'kopex'")

    assert search("kopex") == []


@pytest.mark.parametrize(("relation", "expected"), [("one_way", []), ("equivalent", ["Gizmo"])])
def test_only_an_equivalent_synonym_applies_in_reverse(search, relation, expected):
    create_product(name="Gizmo")

    execute_sql(f"INSERT INTO search_synonyms VALUES ('gizmo', 'widget', '{relation}')")

    assert search("widget") == expected


def test_search_works_without_synonyms(search):
    create_product(name="Socket")

    execute_sql("DELETE FROM search_synonyms")

    assert search("socket") == ["Socket"]
