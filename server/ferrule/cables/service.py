from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import bindparam, func, select

from ferrule.cables.offers import MAX_OFFER_COUNT, Offer, build_offers
from ferrule.catalogue.models import CableColour, CableType, Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.catalogue.summaries import SELECT_PRODUCT_SUMMARIES
from ferrule.database import db


class Conductors(StrEnum):
    """The live conductors of a circuit. A protective conductor is always added."""

    SINGLE_PHASE = "single_phase"
    THREE_PHASE = "three_phase"
    THREE_PHASE_AND_NEUTRAL = "three_phase_and_neutral"


THREE_LINES = (CableColour.BROWN, CableColour.BLACK, CableColour.GREY)
LIVE_COLOURS = {
    Conductors.SINGLE_PHASE: (CableColour.BROWN, CableColour.BLUE),
    Conductors.THREE_PHASE: THREE_LINES,
    Conductors.THREE_PHASE_AND_NEUTRAL: (*THREE_LINES, CableColour.BLUE),
}

# Among products of one colour and length, only the cheapest few can be in an offer.
RANKED_CABLES = (
    select(
        Product.id,
        func.row_number()
        .over(
            partition_by=(Product.cable_colour, Product.length_m),
            order_by=(ACCOUNT_PRICE, Product.id),
        )
        .label("price_rank"),
    )
    .where(
        Product.active,
        Product.cable_type == bindparam("cable_type"),
        Product.cable_size_mm2 == bindparam("size_mm2"),
        Product.cable_cores == bindparam("core_count"),
        Product.length_m.is_not(None),
    )
    .subquery()
)
SELECT_CABLES = (
    SELECT_PRODUCT_SUMMARIES.add_columns(Product.cable_colour, Product.length_m)
    .join_from(RANKED_CABLES, Product, Product.id == RANKED_CABLES.c.id)
    .where(RANKED_CABLES.c.price_rank <= MAX_OFFER_COUNT)
)


@dataclass(frozen=True)
class CableRequest:
    cable_type: CableType
    size_mm2: float
    conductors: Conductors
    length_m: float
    is_ring: bool
    store_id: int | None
    account_id: int | None


def get_core_count(request: CableRequest) -> int:
    """Return the insulated cores of one product. The earth of twin and earth is bare."""
    live_count = len(LIVE_COLOURS[request.conductors])
    match request.cable_type:
        case CableType.SINGLES:
            return 1
        case CableType.TWIN_AND_EARTH:
            return live_count
        case _:
            return live_count + 1


def list_offers(request: CableRequest) -> list[Offer]:
    parameters = {**vars(request), "core_count": get_core_count(request)}
    products = db.session.execute(SELECT_CABLES, parameters).all()
    if request.cable_type == CableType.SINGLES:
        product_groups = [
            [product for product in products if product.cable_colour == colour]
            for colour in (*LIVE_COLOURS[request.conductors], CableColour.GREEN_YELLOW)
        ]
    else:
        product_groups = [list(products)]
    return build_offers(product_groups, request.length_m, request.is_ring)
