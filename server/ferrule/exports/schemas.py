from collections.abc import Iterable
from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta
from marshmallow import ValidationError, fields, validate, validates_schema

from ferrule.api.fields import Text
from ferrule.api.schema import BaseSchema
from ferrule.exports.catalogue import CATALOGUE_LAYOUTS
from ferrule.exports.invoice_layouts import INVOICE_LAYOUTS, SUPPLIER_REFERENCE_LENGTHS

MAX_RANGE = relativedelta(months=12)


def build_format_field(format_names: Iterable[str]) -> fields.String:
    return fields.String(
        data_key="format", load_default="csv", validate=validate.OneOf(list(format_names))
    )


def validate_year(day: date) -> None:
    if day.year < 1990:
        raise ValidationError("Enter a date from 1990 on")


class CatalogueExportQuerySchema(BaseSchema):
    format_name = build_format_field(CATALOGUE_LAYOUTS)
    bought_before = fields.Boolean(load_default=False)


class InvoiceExportQuerySchema(BaseSchema):
    format_name = build_format_field(INVOICE_LAYOUTS)
    from_date = fields.Date(data_key="from", required=True, validate=validate_year)
    to_date = fields.Date(data_key="to", required=True, validate=validate_year)
    nominal_code = Text(max_length=10, load_default="")
    supplier_reference = Text(max_length=255, load_default="")

    @validates_schema
    def validate_range(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["to_date"] < data["from_date"]:
            raise ValidationError("Enter a date on or after the start date", "to_date")
        # Both ends are included, so 1 January to the next 1 January is a day too long.
        if data["from_date"] <= data["to_date"] - MAX_RANGE:
            raise ValidationError("Choose 12 months or less", "to_date")

    @validates_schema
    def validate_package_codes(self, data: dict[str, Any], **kwargs: Any) -> None:
        max_length = SUPPLIER_REFERENCE_LENGTHS.get(data["format_name"])
        if max_length is None:
            return
        if not data["nominal_code"]:
            raise ValidationError("Enter the nominal code", "nominal_code")
        if not 1 <= len(data["supplier_reference"]) <= max_length:
            raise ValidationError(f"Enter 1 to {max_length} characters", "supplier_reference")
