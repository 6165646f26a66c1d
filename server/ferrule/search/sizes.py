"""Other notations for a size token. Each is the same size: none is a near value."""

import re
from decimal import Decimal

from ferrule.search.thesaurus import Alternative

SIZE_PATTERN = re.compile(r"(?P<number>\d+(?:\.\d+)?)(?P<unit>[a-z]*)")
DIMENSIONS_PATTERN = re.compile(r"(?P<numbers>[\d.]+(?:x[\d.]+)+)[a-z]*")
THREAD_PATTERN = re.compile(r"m(?P<number>[\d.]+)")

# unit: (other unit, factor)
UNIT_CONVERSIONS = {
    "m": ("mm", Decimal(1000)),
    "cm": ("mm", Decimal(10)),
    "mm": ("m", Decimal("0.001")),
    "kw": ("w", Decimal(1000)),
    "w": ("kw", Decimal("0.001")),
}


def list_size_alternatives(token: str) -> list[Alternative]:
    if match := SIZE_PATTERN.fullmatch(token):
        return list_unit_alternatives(match["number"], match["unit"])
    if match := DIMENSIONS_PATTERN.fullmatch(token):
        return list_dimension_alternatives(match["numbers"].split("x"))
    if match := THREAD_PATTERN.fullmatch(token):
        return [Alternative((f"{match['number']}mm",), is_exact=False)]
    return []


def list_unit_alternatives(number: str, unit: str) -> list[Alternative]:
    alternatives = []
    if unit in UNIT_CONVERSIONS:
        other_unit, factor = UNIT_CONVERSIONS[unit]
        alternatives.append(
            Alternative((f"{(Decimal(number) * factor).normalize():f}{other_unit}",))
        )
    match unit:
        case "" | "mm":
            alternatives.append(Alternative((f"m{number}",)))
        case "w":
            alternatives.append(Alternative((f"{number}way",)))
        case "way":
            alternatives.append(Alternative((f"{number}w",), is_exact=False))
    return alternatives


def list_dimension_alternatives(numbers: list[str]) -> list[Alternative]:
    """25x16 is also 16x25, and 3x10 is also 3 cores of 10 mm²."""
    return [
        Alternative(("x".join(numbers),)),
        Alternative(("x".join(reversed(numbers)),)),
        Alternative((f"{numbers[0]}core", *(f"{number}mm" for number in numbers[1:]))),
    ]
