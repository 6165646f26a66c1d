from decimal import Decimal

import pytest

from tests.factories import create_account_price, create_product, create_stock_level
from tests.support import record_statements

SHOWER_QUERY = {
    "cableType": "twin_and_earth",
    "sizeMm2": "10",
    "conductors": "single_phase",
    "lengthM": "18",
}


def create_cable(code, price="4", **columns):
    defaults = {"cable_type": "twin_and_earth", "cable_size_mm2": 10, "cable_cores": 2}
    return create_product(
        code=code, list_price=Decimal(price), **defaults | {"length_m": 1} | columns
    )


def create_singles(*colours):
    for colour in colours:
        create_cable(colour, cable_type="singles", cable_cores=1, cable_colour=colour)


def get_offers(client, headers=None, **query):
    return client.get("/cables", query_string=SHOWER_QUERY | query, headers=headers).json["items"]


def get_quantities(client, **query):
    """Return a {product code: quantity} for each offer."""
    return [
        {line["product"]["code"]: line["qty"] for line in offer["lines"]}
        for offer in get_offers(client, **query)
    ]


def test_cut_length_rounds_up(client):
    create_cable("CUT")

    assert get_quantities(client, lengthM="18.1") == [{"CUT": 19}]


@pytest.mark.parametrize(("length_m", "expected"), [("18", "72.00"), ("45", "150.00")])
def test_cheapest_total_comes_first(client, length_m, expected):
    create_cable("CUT", "4")
    create_cable("DRUM", "150", length_m=50)

    assert get_offers(client, lengthM=length_m)[0]["total"] == expected


def test_account_price_decides_the_order(client, account, headers):
    create_cable("CUT", "4")
    drum = create_cable("DRUM", "150", length_m=50)
    create_account_price(account=account, product=drum, price=Decimal("70"))

    assert [offer["total"] for offer in get_offers(client, headers)] == ["70.00", "72.00"]


def test_account_price_can_bring_the_dearest_of_many_to_the_top(client, account, headers):
    products = [create_cable(f"CUT{price}", price) for price in range(1, 9)]
    create_account_price(account=account, product=products[-1], price=Decimal("0.5"))

    codes = [offer["lines"][0]["product"]["code"] for offer in get_offers(client, headers)]

    assert codes == ["CUT8", "CUT1", "CUT2", "CUT3", "CUT4"]


def test_offer_has_the_stock_of_the_store(client, store):
    create_stock_level(product=create_cable("CUT"), store=store, qty=240)

    assert get_offers(client, storeId=store.id)[0]["lines"][0]["product"]["stockQty"] == 240


@pytest.mark.parametrize(
    "columns",
    [
        {"cable_size_mm2": 6},
        {"cable_type": "flex"},
        {"cable_cores": 3},
        {"cable_type": None},
        {"length_m": None},
        {"active": False},
    ],
)
def test_matching_name_does_not_make_a_match(client, columns):
    create_cable("OTHER", name="Twin and earth 6242Y 10 mm², per metre", **columns)

    assert get_offers(client) == []


@pytest.mark.parametrize(
    ("conductors", "expected"),
    [("single_phase", "3C"), ("three_phase", "4C"), ("three_phase_and_neutral", "5C")],
)
def test_armoured_cable_has_a_core_for_the_protective_conductor(client, conductors, expected):
    for core_count in range(2, 6):
        create_cable(f"{core_count}C", cable_type="xlpe_swa", cable_cores=core_count)

    assert get_quantities(client, cableType="xlpe_swa", conductors=conductors) == [{expected: 18}]


@pytest.mark.parametrize(
    ("conductors", "expected"),
    [
        ("single_phase", ["brown", "blue", "green_yellow"]),
        ("three_phase", ["brown", "black", "grey", "green_yellow"]),
        ("three_phase_and_neutral", ["brown", "black", "grey", "blue", "green_yellow"]),
    ],
)
def test_singles_have_a_line_for_every_conductor(client, conductors, expected):
    create_singles("brown", "black", "grey", "blue", "green_yellow")

    quantities = get_quantities(client, cableType="singles", conductors=conductors)

    assert quantities == [dict.fromkeys(expected, 18)]


def test_singles_are_not_offered_without_green_and_yellow(client):
    create_singles("brown", "blue")

    assert get_offers(client, cableType="singles") == []


def test_radial_avoids_a_joint_when_one_length_covers_it(client):
    create_cable("SHORT", "20", length_m=10)
    create_cable("LONG", "150", length_m=50)

    assert get_quantities(client) == [{"LONG": 1}]


def test_ring_can_be_made_from_several_drums(client):
    create_cable("SHORT", "20", length_m=10)
    create_cable("LONG", "150", length_m=50)

    assert get_quantities(client, isRing="true") == [{"SHORT": 2}, {"LONG": 1}]


def test_run_longer_than_every_drum_is_marked_as_jointed(client):
    create_cable("DRUM", length_m=50)

    line = get_offers(client, lengthM="101")[0]["lines"][0]

    assert (line["qty"], line["isOneLength"]) == (3, False)


def test_drum_of_exactly_the_run_length_covers_it(client):
    create_cable("DRUM", length_m=Decimal("18.1"))

    assert get_quantities(client, lengthM="18.1") == [{"DRUM": 1}]


def test_quantity_above_9999_is_not_offered(client):
    create_cable("OFFCUT", length_m=Decimal("0.1"))

    assert get_offers(client, lengthM="1000") == []


def test_singles_take_one_statement(client):
    create_singles("brown", "blue", "green_yellow")

    with record_statements() as statements:
        get_offers(client, cableType="singles")

    assert len(statements) == 1


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lengthM", "0"),
        ("lengthM", "2001"),
        ("lengthM", "NaN"),
        ("sizeMm2", "1e999"),
        ("cableType", "coax"),
        ("conductors", "two_phase"),
    ],
)
def test_invalid_parameter_is_named(client, name, value):
    response = client.get("/cables", query_string=SHOWER_QUERY | {name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])
