from sqlalchemy import BigInteger, bindparam, func, select

from ferrule.catalogue.models import AccountPrice, Product

# The account's price if it has one, else the list price, for any query that selects from Product.
# Execute the query with {"account_id": ...}, which is None for a guest.
ACCOUNT_PRICE = func.coalesce(
    select(AccountPrice.price)
    .where(
        AccountPrice.account_id == bindparam("account_id", type_=BigInteger),
        AccountPrice.product_id == Product.id,
    )
    .correlate(Product)
    .scalar_subquery(),
    Product.list_price,
).label("price")
