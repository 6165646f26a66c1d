import os
from concurrent.futures import ThreadPoolExecutor

import sqlalchemy as sa

from ferrule.accounts.link_codes import hash_link_code, normalize_code, verify_link_code
from ferrule.accounts.models import TradeAccount, build_account_number_key
from ferrule.database import db
from ferrule.imports.cells.numbers import AMOUNT, NON_NEGATIVE_AMOUNT
from ferrule.imports.cells.text import build_text_type, parse_code
from ferrule.imports.checks import reject_respelled_codes, reject_rows
from ferrule.imports.columns import CellType, Column
from ferrule.imports.errors import CellError
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACCOUNT_NUMBER
from ferrule.imports.staging import get_columns_except
from ferrule.imports.upsert import upsert_rows

MIN_LINK_CODE_LENGTH = 4


def parse_link_code(text: str) -> str:
    link_code = normalize_code(parse_code(text, 64))
    if len(link_code) < MIN_LINK_CODE_LENGTH:
        raise CellError(f"is shorter than {MIN_LINK_CODE_LENGTH} characters")
    return link_code


def apply_accounts(staging: sa.Table) -> ImportCounts:
    reject_respelled_codes(staging.c.account_number, TradeAccount.account_number)
    reject_equivalent_numbers(staging)
    # Hashing is slow, so it ends before any account is locked against orders.
    new_hashes = hash_changed_link_codes(staging) if "link_code" in staging.c else []
    return upsert_accounts(staging, new_hashes)


def reject_equivalent_numbers(staging: sa.Table) -> None:
    """Linking ignores spaces and hyphens, so AB-100 and AB100 cannot be two accounts."""
    numbers = sa.union(
        sa.select(staging.c.account_number), sa.select(TradeAccount.account_number)
    ).subquery()
    key = build_account_number_key(numbers.c.account_number)
    repeated_keys = sa.select(key).group_by(key).having(sa.func.count() > 1)
    reject_rows(
        staging.c.account_number,
        build_account_number_key(staging.c.account_number).in_(repeated_keys),
        "differs from another account's number only in spaces or hyphens",
    )


def upsert_accounts(staging: sa.Table, new_hashes: list[tuple[str, str]]) -> ImportCounts:
    source = sa.select(*get_columns_except(staging, "link_code"))
    if not new_hashes:
        return upsert_rows(TradeAccount, source, key=["account_number"])

    hashes = sa.values(
        sa.column("account_number", sa.Text), sa.column("hash", sa.Text), name="hashes"
    ).data(new_hashes)
    source = source.add_columns(hashes.c.hash.label("imported_link_code_hash")).outerjoin_from(
        staging, hashes, hashes.c.account_number == staging.c.account_number
    )
    counts = upsert_rows(
        TradeAccount, source, key=["account_number"], keep_if_null=["imported_link_code_hash"]
    )
    db.session.connection().execute(
        sa.update(TradeAccount)
        .where(TradeAccount.account_number == hashes.c.account_number)
        .values(link_code_hash=hashes.c.hash)
    )
    return counts


def hash_changed_link_codes(staging: sa.Table) -> list[tuple[str, str]]:
    """Return `(account_number, hash)` for each link code that differs from the last imported one.

    Comparing with the current code instead would let a nightly file restore a revoked one.
    """
    rows = db.session.execute(
        sa.select(
            staging.c.account_number, staging.c.link_code, TradeAccount.imported_link_code_hash
        )
        .outerjoin(TradeAccount, TradeAccount.account_number == staging.c.account_number)
        .where(staging.c.link_code.is_not(None))
    ).all()

    def hash_if_changed(row: sa.Row[str, str, str | None]) -> tuple[str, str] | None:
        account_number, link_code, imported_hash = row
        if imported_hash and verify_link_code(link_code, imported_hash):
            return None
        return account_number, hash_link_code(link_code)

    # Argon2 releases the GIL.
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        return list(filter(None, executor.map(hash_if_changed, rows)))


KIND = ImportKind(
    name="accounts",
    columns=(
        ACCOUNT_NUMBER,
        Column("name", build_text_type(200), is_required=True, aliases=("account_name",)),
        Column("credit_limit", NON_NEGATIVE_AMOUNT, is_required=True),
        Column("balance", AMOUNT, is_required=True),
        Column("overdue", NON_NEGATIVE_AMOUNT, default=0),
        Column("link_code", CellType(parse_link_code, sa.Text(), is_secret=True)),
        Column("price_band", build_text_type(40), default=""),
    ),
    key=("account_number",),
    apply=apply_accounts,
)
