"""The kinds of `flask import`, in the order that their references require."""

from ferrule.imports.kinds import (
    accounts,
    invoices,
    prices,
    products,
    quotes,
    statements,
    stock,
    store_hours,
    stores,
    synonyms,
)

KINDS = {
    kind.name: kind
    for kind in (
        products.KIND,
        accounts.KIND,
        stores.KIND,
        store_hours.KIND,
        prices.KIND,
        stock.KIND,
        synonyms.KIND,
        quotes.KIND,
        invoices.KIND,
        statements.KIND,
    )
}
