import pytest

from tests.catalogue.support import read_page
from tests.factories import create_category, create_product


@pytest.mark.parametrize(
    "text", ["2.5", "2.5mm", "2.5mm²", "2.5 mm2", "2.5 mil", "2,5mm", "2.50 sq mm", "2.5SQMM"]
)
@pytest.mark.parametrize("name", ["Cable 2.5mm²", "Cable 2.5 mm²", "Cable 2.5"])
def test_size_matches_in_any_notation_and_never_a_near_size(search_among, text, name):
    near_sizes = ["Cable 25mm²", "Cable 1.5mm²", "Cable 12.5mm²", "Cable 2.55mm²"]

    assert search_among(f"{text} cable", *near_sizes, name) == [name]


@pytest.mark.parametrize(
    ("text", "expected", "near_miss"),
    [
        ("6a", "MCB 6 Amp", "MCB 16A"),
        ("mcb 6", "MCB 6A 6kA", "MCB 63A 6kA"),
        ("10 amps", "Switch 10AX", "Switch 100A"),
        ("1mm", "Cable 1.0mm²", "Cable 10mm²"),
        (".75 flex", "Flex 0.75mm²", "Flex 75mm²"),
        ("3x.75", "Flex 3 Core (.75mm²)", "Flex 3 Core 75mm²"),
        ("20s gland", "Gland CW20S", "Gland CW20"),
        ("m20 gland", "Gland 20mm", "Gland 25mm"),
        ("2kw", "Heater 2,000W", "Heater 200W"),
        ("1.5m", "Batten 1500mm", "Batten 150mm"),
        ("27in", 'Heater 27"', 'Heater 11"'),
        ("5 foot", "Batten 1500mm", "Batten 1200mm"),
        ("3x10", "SWA Cable 3 Core 10mm²", "SWA Cable 4 Core 10mm²"),
        ("3 core 1.5", "Flex 3G1.5", "Flex 4G1.5"),
        ("4c 16mm", "Armoured 4x16mm", "Armoured 4x6mm"),
        ("25x16", "Trunking 25mm × 16mm", "Trunking 25 x 25mm"),
        ("16 x 25", "Trunking 25x16", "Trunking 16x16"),
        ("2.5mm x 100m", "Cable 2.5mm² 100m", "Cable 2.5mm² 50m"),
        ("19mm tape", "Tape 19mm x 33m", "Tape 50mm x 19m"),
        ("100x100", "Box 100 x 100 x 50mm", "Box 150 x 100 x 50mm"),
    ],
)
def test_units_and_dimensions(search_among, text, expected, near_miss):
    assert search_among(text, near_miss, expected) == [expected]


@pytest.mark.parametrize(
    ("text", "expected", "near_miss"),
    [
        ("b32", "MCB 32A B Curve", "MCB 32A C Curve"),
        ("b32", "MCB Type B 32 A", "MCB Type B 3A"),
        ("32 amp curve c", "RCBO C32", "RCBO B32"),
        ("type b rcbo", "RCBO B Curve Type A", "RCBO C Curve Type B"),
        ("type b rcd", "RCD Type B", "RCD Type A"),
        ("2g", "Socket 2-gang", "Socket 1 Gang"),
        ("1g 2w", "Switch One Gang Two Way", "Switch 2 Gang 1 Way"),
        ("1 gang 2 way", "Switch 1G2W", "Switch 2G1W"),
        ("3c", "Flex Three Core", "Flex 2 Core"),
        ("dp", "Switch Double Pole", "Double Switch"),
        ("2 pole", "Switch DP", "Switch TP"),
        ("t+e", "Twin & Earth", "Twin Socket with Earth Terminal"),
        ("3c&e", "Three Core and Earth", "3 Core Flex"),
        ("fp 2.5", "Fire Resistant Cable 2.5mm²", "Fire Resistant Cable 1.5mm²"),
        ("ip 66", "Box IP66", "Box IP65"),
    ],
)
def test_shorthand(search_among, text, expected, near_miss):
    assert search_among(text, near_miss, expected) == [expected]


@pytest.mark.parametrize(
    ("text", "expected", "near_miss"),
    [
        ("choc block", "Connector Strip", "Service Connector Block"),
        ("double socket", "2 Gang Socket", "1 Gang Double Pole Socket"),
        ("2 gang socket", "Double Socket", "Single Socket"),
        ("breaker", "MCB", "RCBO"),
        ("singles", "Single Core Cable", "Single Socket"),
        ("switched spur", "Switched Fused Connection Unit", "Un-switched Fused Connection Unit"),
        ("outside socket", "Socket IP66", "Socket"),
    ],
)
def test_trade_slang(search_among, text, expected, near_miss):
    assert search_among(text, near_miss, expected) == [expected]


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("gu10s", "GU10"),
        ("boxes", "Box"),
        ("clip", "Clips"),
        ("batteries", "Battery"),
        ("switches", "Switch"),
    ],
)
def test_plural_and_singular_match_each_other(search_among, text, name):
    assert search_among(text, name) == [name]


def test_word_order_case_and_accents_are_ignored(search_among):
    assert search_among("WHITE socket decor", "Décor Socket White") == ["Décor Socket White"]


def test_partly_typed_search_finds_its_product_except_within_a_size(search):
    create_product(name="Twin and Earth Cable 2.5mm² Grey")
    text = "twin and earth 2.5mm grey"
    # "2" and "2.5m" are other sizes.
    typed_texts = [text[:length] for length in range(1, len(text) + 1)]

    assert [typed for typed in typed_texts if not search(typed)] == [
        "twin and earth 2",
        "twin and earth 2.",
        "twin and earth 2.5m",
    ]


def test_brand_and_spec_values_are_searched(search):
    specs = [{"key": "Colour", "value": "Red"}, {"key": "Poles", "value": "2"}]
    create_product(name="Isolator", brand="Tessel", specs=specs)

    assert search("tessel red dp isolator") == ["Isolator"]


def test_size_in_the_specs_does_not_stand_for_the_size_in_the_name(search):
    create_product(name="Cable 2.5mm²", specs=[{"key": "Earth conductor", "value": "1.5 mm²"}])

    assert search("1.5mm cable") == []


def test_category_name_finds_its_descendants_when_no_product_has_the_words(search):
    parent = create_category(name="Circuit protection")
    create_product(name="RCBO", category=create_category(parent=parent))
    create_product(name="Socket")

    assert search("circuit protection") == ["RCBO"]


@pytest.mark.parametrize("text", ["TE25-100", "te25100", "te25 100", "te25", "25-100"])
def test_whole_or_partial_product_code(search, text):
    create_product(name="Cable", code="TE25-100")
    create_product(name="Other", code="TE15-50")

    assert search(text) == ["Cable"]


@pytest.mark.parametrize("text", ["6a", "16mm", "2.5"])
def test_size_is_never_read_as_a_partial_code(search, text):
    create_product(code="MCB16A-116MM-12.5")

    assert search(text) == []


@pytest.mark.parametrize("text", ["221413", "221-413", "221 413"])
def test_makers_part_number_in_the_name(search_among, text):
    assert search_among(text, "Connector 221-412", "Connector 221-413") == ["Connector 221-413"]


@pytest.mark.parametrize("text", ["050000463916", "0050000463916", "0 50000 46391 6"])
def test_barcode(search, text):
    create_product(name="Tape", barcodes=["050000463916"])

    assert search(text) == ["Tape"]


@pytest.mark.parametrize(
    "text", ["%%%", "___", "'", "\\", "a:* & (", "!", "。", "💡", "1x", "9" * 200, "a " * 100]
)
def test_operators_and_symbols_are_plain_text(client, text):
    create_product(name="Socket", code="SK1")

    assert read_page(client, search=text)["items"] == []
