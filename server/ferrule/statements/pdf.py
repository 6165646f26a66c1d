"""Lays out a statement on A4 pages with ReportLab."""

from datetime import date
from decimal import Decimal
from functools import partial
from io import BytesIO
from pathlib import Path
from typing import Any, NamedTuple
from xml.sax.saxutils import escape

from reportlab.lib import colors
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, LongTable, Paragraph, SimpleDocTemplate, Spacer, Table

from ferrule.statements.models import TransactionType
from ferrule.statements.queries import StatementDetail, TransactionDetail

# Part of the storage key. Increase it with any change here, so that stored PDFs are replaced.
LAYOUT_VERSION = 1

# PDF's built-in fonts lack Welsh and central European letters.
REGULAR_FONT, BOLD_FONT = "Arimo-Regular", "Arimo-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))

NAVY = colors.HexColor("#10375C")
GREY = colors.HexColor("#55667A")
BORDER = colors.HexColor("#DFE5EC")
FILL = colors.HexColor("#F5F7FA")

MARGIN = 16 * mm
# SimpleDocTemplate pads its frame by 6 points.
FRAME_PADDING = 6
CONTENT_WIDTH = A4[0] - 2 * MARGIN

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=8.5, leading=11.5)
LABEL = ParagraphStyle("label", BODY, textColor=GREY)
NAME = ParagraphStyle("name", BODY, fontName=BOLD_FONT, fontSize=12, leading=16)
SUPPLIER_NAME = ParagraphStyle("supplier", NAME, fontSize=15, leading=19, textColor=NAVY)
TITLE = ParagraphStyle("title", SUPPLIER_NAME, fontSize=22, leading=26, alignment=TA_RIGHT)

TYPE_LABELS: dict[str, str] = {
    TransactionType.INVOICE: "Invoice",
    TransactionType.CREDIT: "Credit note",
    TransactionType.PAYMENT: "Payment",
}
# Each heading with its column's width in mm.
TRANSACTION_COLUMNS = {
    "Date": 19,
    "Type": 19,
    "Reference": 25,
    "Your PO": 30,
    "Due": 19,
    "Debit": 21,
    "Credit": 21,
    "Balance": 24,
}


class Supplier(NamedTuple):
    name: str
    address_lines: list[str]
    phone: str
    vat_number: str


def render_statement(statement: StatementDetail, supplier: Supplier) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=MARGIN - FRAME_PADDING,
        rightMargin=MARGIN - FRAME_PADDING,
        topMargin=MARGIN,
        bottomMargin=MARGIN + 6 * mm,
        title=f"Statement to {format_date(statement.period_end)}",
        author=supplier.name,
        lang="en-GB",
    )
    flowables: list[Flowable] = [
        build_letterhead(statement, supplier),
        Spacer(0, 6 * mm),
        build_summary(statement),
        Spacer(0, 8 * mm),
        build_transactions(statement),
        Spacer(0, 6 * mm),
        build_paragraph(
            f"Please quote account {statement.account_number} with your payment. "
            f"For any query, call {supplier.phone}.",
            LABEL,
        ),
    ]
    draw_page_footer = partial(draw_footer, statement)
    document.build(flowables, onFirstPage=draw_page_footer, onLaterPages=draw_page_footer)
    return output.getvalue()


def build_letterhead(statement: StatementDetail, supplier: Supplier) -> Table:
    supplier_cell = [
        build_paragraph(supplier.name, SUPPLIER_NAME),
        build_paragraph(", ".join(supplier.address_lines), LABEL),
        build_paragraph(f"Tel {supplier.phone} · VAT number {supplier.vat_number}", LABEL),
    ]
    account_cell = [
        build_paragraph("Statement for", LABEL),
        build_paragraph(statement.account_name, NAME),
        build_paragraph(f"Account {statement.account_number}"),
    ]
    period = f"{format_date(statement.period_start)} to {format_date(statement.period_end)}"
    period_cell = [
        build_paragraph("Period", align_right(LABEL)),
        build_paragraph(period, align_right(NAME)),
        build_paragraph("Amounts in pounds, including VAT", align_right(BODY)),
    ]
    return Table(
        [[supplier_cell, build_paragraph("Statement", TITLE)], [account_cell, period_cell]],
        colWidths=[CONTENT_WIDTH * 0.64, CONTENT_WIDTH * 0.36],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, 0), 5 * mm),
            ("LINEBELOW", (0, 0), (-1, 0), 1.5, NAVY),
            ("TOPPADDING", (0, 1), (-1, 1), 6 * mm),
        ],
    )


def build_summary(statement: StatementDetail) -> Table:
    amounts_by_label = {
        "Opening balance": statement.opening,
        "Invoices": statement.sum_amounts(TransactionType.INVOICE),
        "Credit notes": statement.sum_amounts(TransactionType.CREDIT),
        "Payments": statement.sum_amounts(TransactionType.PAYMENT),
        "Closing balance": statement.closing,
    }
    return Table(
        [
            list(amounts_by_label),
            [format_amount(amount, "£") for amount in amounts_by_label.values()],
        ],
        colWidths=CONTENT_WIDTH / len(amounts_by_label),
        style=[
            ("FONT", (0, 0), (-1, 0), REGULAR_FONT, 8.5),
            ("FONT", (0, 1), (-1, 1), BOLD_FONT, 12),
            ("ALIGN", (0, 0), (-1, -1), "CENTER"),
            ("TEXTCOLOR", (0, 0), (-2, 0), GREY),
            ("BACKGROUND", (0, 0), (-2, -1), FILL),
            ("BACKGROUND", (-1, 0), (-1, -1), NAVY),
            ("TEXTCOLOR", (-1, 0), (-1, -1), colors.white),
            ("TOPPADDING", (0, 0), (-1, 0), 3 * mm),
            ("BOTTOMPADDING", (0, 1), (-1, 1), 3 * mm),
        ],
    )


def build_transactions(statement: StatementDetail) -> Table:
    rows = [
        list(TRANSACTION_COLUMNS),
        build_balance_row(statement.period_start, "Balance brought forward", statement.opening),
        *map(build_transaction_row, statement.transactions),
        build_balance_row(statement.period_end, "Closing balance", statement.closing),
    ]
    return LongTable(
        rows,
        colWidths=[width * mm for width in TRANSACTION_COLUMNS.values()],
        repeatRows=1,
        style=[
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT, BODY.fontSize, BODY.leading),
            ("FONT", (0, 0), (-1, 0), BOLD_FONT),
            ("FONT", (0, -1), (-1, -1), BOLD_FONT),
            ("BACKGROUND", (0, 0), (-1, 0), NAVY),
            ("TEXTCOLOR", (0, 0), (-1, 0), colors.white),
            ("BACKGROUND", (0, -1), (-1, -1), FILL),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, BORDER),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("ALIGN", (-3, 0), (-1, -1), "RIGHT"),
            ("LEFTPADDING", (0, 0), (-1, -1), 4),
            ("RIGHTPADDING", (0, 0), (-1, -1), 4),
            ("TOPPADDING", (0, 0), (-1, -1), 4),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
        ],
    )


def build_transaction_row(transaction: TransactionDetail) -> list[Any]:
    amount = format_amount(abs(transaction.amount))
    is_credit = transaction.amount < 0
    return [
        format_date(transaction.date),
        TYPE_LABELS[transaction.type],
        build_paragraph(transaction.ref),
        build_paragraph(transaction.po_ref),
        format_date(transaction.due_date) if transaction.due_date else "",
        "" if is_credit else amount,
        amount if is_credit else "",
        format_amount(transaction.balance),
    ]


def build_balance_row(day: date, label: str, balance: Decimal) -> list[Any]:
    return [format_date(day), label, "", "", "", "", "", format_amount(balance)]


def draw_footer(statement: StatementDetail, canvas: Canvas, document: SimpleDocTemplate) -> None:
    canvas.setFont(REGULAR_FONT, 8)
    canvas.setFillColor(GREY)
    period_end = format_date(statement.period_end)
    canvas.drawString(
        MARGIN, MARGIN, f"Account {statement.account_number} · Statement to {period_end}"
    )
    canvas.drawRightString(A4[0] - MARGIN, MARGIN, f"Page {canvas.getPageNumber()}")


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Paragraph parses its text as markup, which can load images."""
    return Paragraph(escape(text), style)


def align_right(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}_right", style, alignment=TA_RIGHT)


def format_date(day: date) -> str:
    return f"{day:%d/%m/%Y}"


def format_amount(amount: Decimal, symbol: str = "") -> str:
    return f"{'-' if amount < 0 else ''}{symbol}{abs(amount):,.2f}"
