from decimal import Decimal

import pytest
from sqlalchemy import select

from ferrule.accounts.link_codes import hash_link_code, verify_link_code
from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kind import ImportCounts
from tests.factories import create_account

HEADER = "account_number,name,credit_limit,balance"
LINK_CODE_HEADER = f"{HEADER},link_code"


def get_account(account_number="A1"):
    return db.session.scalars(select(TradeAccount).filter_by(account_number=account_number)).one()


def import_link_code(run_import, link_code):
    return run_import("accounts", LINK_CODE_HEADER, f"A1,Calder,500,0,{link_code}")


def test_formatted_amounts_are_stored(run_import):
    run_import("accounts", f"{HEADER},overdue", 'A1,Calder,"£7,500",(£12.50),£ -')

    account = get_account()
    assert (account.credit_limit, account.balance, account.overdue) == (7500, Decimal("-12.5"), 0)


def test_link_code_is_stored_hashed(run_import):
    import_link_code(run_import, "CALDER482")

    assert verify_link_code("CALDER482", get_account().link_code_hash)


def test_repeated_link_code_is_unchanged(run_import):
    import_link_code(run_import, "CALDER482")

    assert import_link_code(run_import, "calder-482") == ImportCounts(0, 0, unchanged=1)


def test_new_link_code_replaces_stored_one(run_import):
    import_link_code(run_import, "CALDER482")

    import_link_code(run_import, "CALDER999")

    assert verify_link_code("CALDER999", get_account().link_code_hash)


def test_new_link_code_changes_only_its_own_account(run_import):
    run_import("accounts", LINK_CODE_HEADER, "A1,Calder,500,0,CODE1", "A2,Wharfe,500,0,CODE2")

    counts = run_import(
        "accounts", LINK_CODE_HEADER, "A1,Calder,500,0,CODE1", "A2,Wharfe,500,0,CODE3"
    )

    assert counts == ImportCounts(added=0, changed=1, unchanged=1)


def test_reimport_does_not_restore_revoked_link_code(run_import):
    import_link_code(run_import, "CALDER482")
    get_account().link_code_hash = hash_link_code("REISSUED")
    db.session.commit()

    import_link_code(run_import, "CALDER482")

    assert verify_link_code("REISSUED", get_account().link_code_hash)


def test_blank_link_code_keeps_stored_one(run_import):
    create_account(account_number="A1", link_code="CALDER482")

    import_link_code(run_import, "")

    assert verify_link_code("CALDER482", get_account().link_code_hash)


def test_error_does_not_quote_link_code(run_import):
    with pytest.raises(ImportFileError) as refusal:
        import_link_code(run_import, "XYZ")

    assert str(refusal.value) == "Row 2, column link_code: is shorter than 4 characters."


def test_account_numbers_that_are_typed_alike_are_refused(run_import):
    with pytest.raises(ImportFileError, match="Row 2, column account_number: 'A-1' differs"):
        run_import("accounts", HEADER, "A-1,Calder,500,0", "A1,Wharfe,500,0")


def test_number_that_differs_from_a_stored_one_by_a_hyphen_is_refused_by_row(run_import):
    create_account(account_number="AB100")

    with pytest.raises(ImportFileError, match="Row 2, column account_number: 'AB-100' differs"):
        run_import("accounts", "account_number,name,credit_limit,balance", "AB-100,Hartley,1,0")
