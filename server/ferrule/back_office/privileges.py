"""What the back office's database role may do. It has no access to a table that is absent here."""

from sqlalchemy import text

from ferrule.database import db

READ_WRITE = "SELECT, INSERT, UPDATE, DELETE"
ACCOUNT_COLUMNS = "account_number, name, credit_limit, balance, overdue, currency, price_band"

PRIVILEGES_BY_TABLE = {
    "categories": READ_WRITE,
    "products": READ_WRITE,
    "account_prices": READ_WRITE,
    "search_synonyms": READ_WRITE,
    "stores": READ_WRITE,
    "store_hours_exceptions": READ_WRITE,
    "stock_levels": READ_WRITE,
    "quotes": READ_WRITE,
    "quote_lines": READ_WRITE,
    "invoices": READ_WRITE,
    "invoice_lines": READ_WRITE,
    "statements": READ_WRITE,
    "statement_transactions": READ_WRITE,
    "trade_accounts": (
        f"SELECT (id, updated_at, {ACCOUNT_COLUMNS}), "
        f"INSERT ({ACCOUNT_COLUMNS}), UPDATE ({ACCOUNT_COLUMNS})"
    ),
    "users": "SELECT (id, email, display_name, account_id, linked_at)",
    "orders": "SELECT, UPDATE (status, vat, invoiced_at)",
    "order_lines": "SELECT",
    "order_status_events": "SELECT",
}


def role_exists(role_name: str) -> bool:
    query = text("SELECT 1 FROM pg_roles WHERE rolname = :role_name")
    return db.session.scalar(query, {"role_name": role_name}) is not None


def grant_privileges(role_name: str) -> None:
    quoted_role = db.engine.dialect.identifier_preparer.quote(role_name)
    connection = db.session.connection()
    for table_name, privileges in PRIVILEGES_BY_TABLE.items():
        connection.exec_driver_sql(f"GRANT {privileges} ON {table_name} TO {quoted_role}")
    db.session.commit()
