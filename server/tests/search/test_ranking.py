import pytest

from ferrule.catalogue.models import UNRANKED
from tests.catalogue.support import read_all_pages
from tests.factories import create_category, create_product


def test_exact_code_is_first(search):
    create_product(name="MCB 32A B Curve", sales_rank=1)
    create_product(name="Bracket", code="B32")

    assert search("b32") == ["Bracket", "MCB 32A B Curve"]


@pytest.mark.parametrize(
    ("text", "product", "accessory"),
    [
        ("2.5 t&e", "Twin and Earth 2.5mm²", "Clips for 2.5mm² Twin and Earth"),
        ("2.5 t&e", "Twin and Earth 2.5mm²", "T&E Clips 2.5mm²"),
        ("20mm conduit", "Conduit 20mm", "Conduit Saddle 20mm"),
        ("16mm tails", "Tails 16mm²", "Tails 25mm² with 16mm² Earth"),
        ("spd", "Surge Protection Device", "Consumer Unit with SPD"),
        ("10mm earth", "Single Core 10mm² Green/Yellow", "Twin and Earth 10mm²"),
    ],
)
def test_product_ranks_above_a_better_selling_item_that_only_mentions_it(
    search_among, text, product, accessory
):
    assert search_among(text, accessory, product) == [product, accessory]


def test_requested_accessory_is_not_demoted(search_among):
    names = ["Gland Pack", "Cable with Gland"]

    assert search_among("gland", *reversed(names)) == names


def test_whole_word_ranks_above_a_longer_word(search_among):
    assert search_among("switch", "Switched Socket", "Switch") == ["Switch", "Switched Socket"]


def test_bare_number_is_a_size_before_it_is_a_length(search_among):
    names = ["Flex 10mm² 50m", "Flex 1.5mm² 10m"]

    assert search_among("flex 10", *reversed(names)) == names


def test_named_brand_ranks_above_its_generic_equivalent(search):
    create_product(name="Lever Connector", sales_rank=1)
    create_product(name="Splicing Terminal", brand="Wago")

    assert search("wago") == ["Splicing Terminal", "Lever Connector"]


def test_product_in_a_category_of_that_name_ranks_first(search):
    create_product(name="RCD Socket", sales_rank=1)
    create_product(name="RCD 63A", sales_rank=2, category=create_category(name="RCDs"))

    assert search("rcd") == ["RCD 63A", "RCD Socket"]


def test_better_seller_ranks_first_among_siblings(search_among):
    names = ["Socket Brushed Steel", "Socket White"]

    assert search_among("socket", *names) == names


def test_shorter_name_ranks_first_among_unranked_siblings(search):
    create_product(name="Socket Brushed Steel")
    create_product(name="Socket White")

    assert search("socket") == ["Socket White", "Socket Brushed Steel"]


def test_order_holds_across_pages_and_bands_of_best_sellers(client):
    band_edges = [1, 1_000, 1_001, 6_000, 6_001, 40_000, 40_001, UNRANKED]
    category = create_category()
    exact_code = create_product(code="CONDUIT", name="Conduit", category=category)
    products, accessories = (
        [
            create_product(name=name, sales_rank=sales_rank, category=category)
            for sales_rank in band_edges
            for _ in range(4)
        ]
        for name in ("Conduit", "Conduit Saddle")
    )

    pages = read_all_pages(client, search="conduit")

    expected_ids = [str(product.id) for product in (exact_code, *products, *accessories)]
    assert [item["id"] for page in pages for item in page] == expected_ids
