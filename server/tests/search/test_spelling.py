import pytest

from tests.catalogue.support import read_page
from tests.factories import create_product


def read_result(client, text):
    page = read_page(client, search=text)
    return page["correctedSearch"], [item["name"] for item in page["items"]]


@pytest.mark.parametrize(
    ("text", "correction", "name"),
    [
        ("twin soket USB", "twin socket usb", "2 Gang Socket with USB"),
        ("20mm condiut", "20mm conduit", "Conduit 20mm"),
        ("dobule pole swich", "double pole switch", "DP Switch"),
        ("henly block", "henley block", "Service Connector Block"),
        ("unistr", "unistrut", "Slotted Channel"),
        ("choc bl", "choc block", "Connector Strip"),
        ("emersion", "immersion", "Immersion Heater"),
        ("cabletray", "cable tray", "Cable Tray"),
        ("pad lock", "padlock", "Padlock"),
    ],
)
def test_misspelling_is_corrected_and_reported(client, text, correction, name):
    create_product(name=name)

    assert read_result(client, text) == (correction, [name])


def test_search_that_matches_is_not_corrected(client):
    create_product(name="Socket")

    assert read_result(client, "sock") == (None, ["Socket"])


def test_correction_keeps_the_first_letter(client):
    create_product(name="MCB 32A")

    assert read_result(client, "rcob 32a") == (None, [])


def test_number_is_never_corrected_or_left_out(client):
    create_product(name="Cable 2.5mm²")

    assert read_result(client, "cabel 2.6") == (None, [])


def test_unknown_brand_is_left_out_and_reported(client):
    create_product(name="MCB 32A B Curve")

    assert read_result(client, "zentrix b32") == ("b32", ["MCB 32A B Curve"])


def test_colour_that_the_name_omits_is_left_out_and_reported(client):
    create_product(name="SWA Cable 6mm²")
    create_product(name="Black Tape")

    assert read_result(client, "black swa 6mm") == ("swa 6mm", ["SWA Cable 6mm²"])


def test_one_word_of_a_longer_search_is_left_out_and_reported(client):
    create_product(name="Extractor Fan 100mm")
    create_product(name="Shower Switch")

    assert read_result(client, "100mm shower fan") == ("100mm fan", ["Extractor Fan 100mm"])


@pytest.mark.parametrize("text", ["b63 rcbo", "b63 rcob"])
def test_type_of_protective_device_is_never_left_out(client, text):
    create_product(name="MCB 63A B Curve")
    create_product(name="RCBO 32A B Curve")

    assert read_result(client, text) == (None, [])
