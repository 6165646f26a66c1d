"""The materials for typical jobs, and the sites that they are delivered to."""

from dataclasses import dataclass


@dataclass(frozen=True)
class OrderTemplate:
    label: str
    quantities_by_code: dict[str, int]


@dataclass(frozen=True)
class Site:
    address: str
    postcode: str
    contact_phone: str
    notes: str = ""


FIRST_FIX = OrderTemplate(
    "First fix",
    {
        "TE25-100": 3,
        "TE15-100": 2,
        "TCE15-50": 1,
        "TE60-M": 18,
        "BB2-35": 24,
        "BB1-25": 14,
        "CLP-TE25": 3,
        "GRM20-O": 1,
        "SLV3-GY": 1,
    },
)
SECOND_FIX = OrderTemplate(
    "Second fix",
    {
        "SK2G-DP": 20,
        "SK2G-USB": 4,
        "LS1G2W": 8,
        "LS2G2W": 3,
        "PEN6": 6,
        "SA-OPT": 2,
        "HA-MN": 1,
        "MS35-50": 30,
    },
)
BOARD_CHANGE = OrderTemplate(
    "Board change",
    {
        "CU10-SPD": 1,
        "RCB-B32": 3,
        "RCB-B16": 1,
        "RCB-B6": 3,
        "RCB-B40": 1,
        "TAIL25-PK": 1,
        "TG40": 1,
        "SG100-GYM": 12,
        "EC15": 2,
    },
)
KITCHEN = OrderTemplate(
    "Kitchen",
    {
        "TE25-100": 1,
        "DL6-FR": 12,
        "SK2G-DP-BS": 6,
        "FCU-S-BS": 3,
        "CK45-N": 1,
        "DLB2-35": 6,
        "221-413": 1,
    },
)
BATHROOM = OrderTemplate(
    "Bathroom",
    {
        "TE100-M": 16,
        "PS50-DP": 1,
        "RCB-B50": 1,
        "FAN100-T": 1,
        "FI10-TP": 1,
        "DLG-BW": 4,
        "GU10-CW": 4,
    },
)
GARAGE_SUPPLY = OrderTemplate(
    "Garage",
    {
        "SWA3C60-M": 28,
        "GL-CW20S": 1,
        "CLT6": 30,
        "CU2-GAR": 1,
        "MCSK2G": 3,
        "BAT1500-40": 2,
        "CD20-BK": 6,
        "SAD20-BK": 20,
        "CPL20-BK": 7,
    },
)
CHARGE_POINT = OrderTemplate(
    "EV charger", {"EVC7-T": 1, "SWA3C60-M": 14, "GL-CW20S": 1, "RCB2-B40": 1, "SCB100-SP": 2}
)
OUTSIDE_LIGHTS = OrderTemplate(
    "Outside lights", {"FL20-PIR": 2, "WPSK2G": 1, "WJB85-B": 2, "NYY3C15-M": 25, "NG20-BK": 6}
)
VAN_STOCK = OrderTemplate(
    "Van stock",
    {
        "221-413": 2,
        "221-412": 1,
        "TAPE-BK": 5,
        "CT200-BK": 3,
        "WP-RED": 4,
        "WS4-40": 2,
        "MCB-B32": 2,
        "JB30-3": 5,
    },
)
WORKSHOP = OrderTemplate(
    "Workshop",
    {
        "GCD20": 12,
        "GSAD20": 40,
        "GBT20": 8,
        "SG25-BR100": 1,
        "SG25-BL100": 1,
        "SG25-GY100": 1,
        "ISK16-230": 2,
        "RI32-4P": 1,
        "WPB1500-40": 6,
    },
)
# DL10-FR has since been withdrawn, so Reorder cannot add it.
LOFT_LIGHTING = OrderTemplate("Loft lighting", {"DL10-FR": 8, "TE10-100": 1, "DIM1G": 1})

ROUTINE_TEMPLATES = (
    FIRST_FIX,
    BOARD_CHANGE,
    VAN_STOCK,
    KITCHEN,
    SECOND_FIX,
    GARAGE_SUPPLY,
    BATHROOM,
    CHARGE_POINT,
    OUTSIDE_LIGHTS,
    WORKSHOP,
)

# Streets are invented, and phone numbers are from Ofcom's range reserved for drama.
SITES = (
    Site("14 Tenter Croft\nHorsforth\nLeeds", "LS18 4RF", "07700 900482", "Ring on arrival."),
    Site(
        "Plot 7, Millrace Gardens\nOtley", "LS21 1BQ", "07700 900517", "Report to the site office."
    ),
    Site("Unit 3, Tannery Yard\nPudsey", "LS28 6AT", "07700 900482"),
    Site(
        "The Old Dairy\nBeckside Lane\nIlkley", "LS29 8DE", "07700 900236", "Narrow lane, van only."
    ),
)
