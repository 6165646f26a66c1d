from ferrule.database import db
from ferrule.search.models import SearchSynonym
from tests.factories import create_product


def test_imported_synonym_is_used_by_search(run_import, client):
    create_product(code="CS15", name="Connector strip 15A")

    run_import("synonyms", "term,replacement", "Zigzag Block,Connector Strip")

    items = client.get("/catalogue", query_string={"search": "zigzag block"}).json["items"]
    assert [item["code"] for item in items] == ["CS15"]


def test_active_column_switches_synonym_off(run_import):
    run_import("synonyms", "term,replacement,relation", "zigzag,strip,Equivalent")

    run_import("synonyms", "term,replacement,active", "zigzag,strip,no")

    synonym = db.session.get(SearchSynonym, ("zigzag", "strip"))
    assert (synonym.relation, synonym.active) == ("equivalent", False)
