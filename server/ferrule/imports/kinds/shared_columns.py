"""Columns that several kinds have."""

from ferrule.imports.cells.text import BOOLEAN, build_code_type
from ferrule.imports.columns import Column

CODE = build_code_type(64)

ACCOUNT_NUMBER = Column(
    "account_number", CODE, is_required=True, aliases=("account_no", "account_code")
)
PRODUCT_CODE = Column("product_code", CODE, is_required=True, aliases=("sku",))
STORE_CODE = Column("store_code", CODE, is_required=True, aliases=("branch_code",))
# Upsert it with keep_if_null, so that a blank cell does not restore a withdrawn record.
ACTIVE = Column("active", BOOLEAN)
