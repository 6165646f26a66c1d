import sqlalchemy as sa

from ferrule.accounts.models import TradeAccount
from ferrule.catalogue.models import AccountPrice, Product
from ferrule.imports.cells.numbers import UNIT_PRICE
from ferrule.imports.checks import require_reference
from ferrule.imports.columns import Column
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACCOUNT_NUMBER, PRODUCT_CODE
from ferrule.imports.upsert import upsert_rows


def apply_prices(staging: sa.Table) -> ImportCounts:
    require_reference(staging.c.account_number, TradeAccount.account_number, "accounts")
    require_reference(staging.c.product_code, Product.code, "products")
    source = (
        sa.select(
            TradeAccount.id.label("account_id"), Product.id.label("product_id"), staging.c.price
        )
        .join_from(staging, TradeAccount, TradeAccount.account_number == staging.c.account_number)
        .join(Product, Product.code == staging.c.product_code)
    )
    return upsert_rows(AccountPrice, source, key=["account_id", "product_id"])


KIND = ImportKind(
    name="prices",
    columns=(ACCOUNT_NUMBER, PRODUCT_CODE, Column("price", UNIT_PRICE, is_required=True)),
    key=("account_number", "product_code"),
    apply=apply_prices,
)
