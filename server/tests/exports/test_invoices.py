from datetime import date
from decimal import Decimal

import pytest

from tests.billing_factories import create_invoice
from tests.exports.support import parse_rows
from tests.factories import create_account

SUPPLIER = "Northgate Electrical Wholesale Ltd"
DEFAULT_QUERY = {
    "from": "2026-11-01",
    "to": "2026-11-30",
    "nominalCode": "5000",
    "supplierReference": "NORTH01",
}
# The invoice's VAT is a penny under 20% of 1,234.56 (246.91), as line-by-line rounding can give.
EXPECTED_LINES = {
    "csv": [
        "\ufeffnumber,date,net,vat,gross",
        "INV-1,2026-11-03,1234.56,246.90,1481.46",
        "CN-1,2026-11-09,-10.00,-2.00,-12.00",
    ],
    "accounting": [
        "Supplier,Number,Date,Due Date,PO Reference,Type,Net,VAT,Gross,Currency",
        f"{SUPPLIER},INV-1,03/11/2026,31/12/2026,J-104,Invoice,1234.56,246.90,1481.46,GBP",
        f"{SUPPLIER},CN-1,09/11/2026,09/11/2026,,Credit note,-10.00,-2.00,-12.00,GBP",
    ],
    "xero": [
        "*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,"
        "POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,*InvoiceDate,*DueDate,Total,"
        "InventoryItemCode,Description,*Quantity,*UnitAmount,*AccountCode,*TaxType,TaxAmount,"
        "TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency",
        'NORTH01,,,,,,,,,,INV-1,03/11/2026,31/12/2026,1481.46,,"Materials, PO J-104",1,1234.56,'
        "5000,20% (VAT on Expenses),246.90,,,,,GBP",
        "NORTH01,,,,,,,,,,CN-1,09/11/2026,09/11/2026,-12.00,,Materials,1,-10.00,"
        "5000,20% (VAT on Expenses),-2.00,,,,,GBP",
    ],
    "sage": [
        "Type,Supplier Reference,Date,Supplier Name,Reference,Ledger Account,Details,Net,VAT Rate,"
        "VAT,Total,Analysis Type 1,Analysis Type 2,Analysis Type 3",
        f'Invoice,NORTH01,03-11-2026,{SUPPLIER},INV-1,5000,"Materials, PO J-104",1234.56,Standard,'
        "246.90,1481.46,,,",
        f"Cr Note,NORTH01,09-11-2026,{SUPPLIER},CN-1,5000,Materials,10.00,Standard,2.00,12.00,,,",
    ],
    "sage50": [
        "Type,Account Reference,Nominal A/C Ref,Department Code,Date,Reference,Details,Net Amount,"
        "Tax Code,Tax Amount",
        'PI,NORTH01,5000,,03/11/2026,INV-1,"Materials, PO J-104",1234.56,T1,246.90',
        "PC,NORTH01,5000,,09/11/2026,CN-1,Materials,10.00,T1,2.00",
    ],
}


@pytest.fixture
def get_export(client, headers):
    def get_export(**query):
        return client.get("/exports/invoices", query_string=DEFAULT_QUERY | query, headers=headers)

    return get_export


@pytest.mark.parametrize("format_name", EXPECTED_LINES)
def test_format_writes_an_invoice_and_a_credit_note(get_export, account, format_name):
    create_invoice(
        account=account,
        number="CN-1",
        type="credit_note",
        date=date(2026, 11, 9),
        due_date=None,
        net=Decimal("-10"),
        vat=Decimal("-2"),
    )
    create_invoice(
        account=account,
        number="INV-1",
        due_date=date(2026, 12, 31),
        po_ref="J-104",
        net=Decimal("1234.56"),
        vat=Decimal("246.90"),
    )

    response = get_export(format=format_name)

    assert response.text.split("\r\n") == [*EXPECTED_LINES[format_name], ""]


@pytest.mark.parametrize(
    ("net", "vat", "expected_code"),
    [("100", "0", "T0"), ("100", "5.01", "T5"), ("100", "12", "T1"), ("0.40", "0.08", "T1")],
)
def test_tax_code_follows_the_suppliers_vat(get_export, account, net, vat, expected_code):
    create_invoice(account=account, net=Decimal(net), vat=Decimal(vat))

    (row,) = parse_rows(get_export(format="sage50"))

    assert (row["Tax Code"], Decimal(row["Tax Amount"])) == (expected_code, Decimal(vat))


def test_range_includes_both_ends(get_export, account):
    for day in ("2026-10-31", "2026-11-01", "2026-11-30", "2026-12-01"):
        create_invoice(account=account, date=date.fromisoformat(day))

    assert [row["date"] for row in parse_rows(get_export())] == ["2026-11-01", "2026-11-30"]


def test_only_another_accounts_invoices_is_nothing_to_export(get_export):
    create_invoice(account=create_account())

    response = get_export()

    assert (response.status_code, response.data) == (204, b"")


@pytest.mark.parametrize(
    ("from_date", "to_date", "expected_status"),
    [
        ("2026-01-01", "2026-12-31", 204),
        ("2026-01-01", "2027-01-01", 422),
        ("2028-02-29", "2029-02-28", 204),
        ("2028-02-29", "2029-03-01", 422),
        ("2026-01-02", "2026-01-01", 422),
        ("0001-01-01", "0001-01-02", 422),
    ],
)
def test_range_is_at_most_12_months(get_export, from_date, to_date, expected_status):
    assert get_export(**{"from": from_date, "to": to_date}).status_code == expected_status


@pytest.mark.parametrize(
    ("format_name", "field_name", "value"),
    [
        ("xero", "nominalCode", " "),
        ("xero", "supplierReference", ""),
        ("sage", "supplierReference", "ELEVEN CHAR"),
        ("sage50", "supplierReference", "NINECHARS"),
    ],
)
def test_package_format_refuses_a_code_it_cannot_import(get_export, format_name, field_name, value):
    response = get_export(format=format_name, **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_typed_reference_cannot_become_a_formula(get_export, account):
    create_invoice(account=account)

    (row,) = parse_rows(get_export(format="xero", supplierReference="=1+1"))

    assert row["*ContactName"] == "'=1+1"
