"""The sheets and columns of the GSTR-1 offline template, version 2.1."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from triveni.billing.gst import is_service_code
from triveni.billing.models import Unit
from triveni.billing.states import format_state
from triveni.reports.schemas import CellType, Gstr1Sheet
from triveni.reports.tables import build_cells

RATE_HEADERS = ["Rate", "Taxable Value", "Cess Amount"]
HSN_HEADERS = [
    "HSN",
    "Description",
    "UQC",
    "Total Quantity",
    "Total Value",
    "Rate",
    "Taxable Value",
    "Integrated Tax Amount",
    "Central Tax Amount",
    "State/UT Tax Amount",
    "Cess Amount",
]
HEADERS_BY_SHEET = {
    "b2b,sez,de": [
        "GSTIN/UIN of Recipient",
        "Receiver Name",
        "Invoice Number",
        "Invoice date",
        "Invoice Value",
        "Place Of Supply",
        "Reverse Charge",
        "Applicable % of Tax Rate",
        "Invoice Type",
        "E-Commerce GSTIN",
        *RATE_HEADERS,
    ],
    "b2cl": [
        "Invoice Number",
        "Invoice date",
        "Invoice Value",
        "Place Of Supply",
        "Applicable % of Tax Rate",
        *RATE_HEADERS,
        "E-Commerce GSTIN",
    ],
    "b2cs": ["Type", "Place Of Supply", "Applicable % of Tax Rate", *RATE_HEADERS, "E-Commerce GSTIN"],
    "cdnr": [
        "GSTIN/UIN of Recipient",
        "Receiver Name",
        "Note Number",
        "Note Date",
        "Note Type",
        "Place Of Supply",
        "Reverse Charge",
        "Note Supply Type",
        "Note Value",
        "Applicable % of Tax Rate",
        *RATE_HEADERS,
    ],
    "cdnur": [
        "UR Type",
        "Note Number",
        "Note Date",
        "Note Type",
        "Place Of Supply",
        "Note Value",
        "Applicable % of Tax Rate",
        *RATE_HEADERS,
    ],
    "exemp": ["Description", "Nil Rated Supplies", "Exempted(other than nil rated/non GST supply)", "Non-GST Supplies"],
    "hsn(b2b)": HSN_HEADERS,
    "hsn(b2c)": HSN_HEADERS,
    "docs": ["Nature of Document", "Sr. No. From", "Sr. No. To", "Total Number", "Cancelled"],
}

UQC_BY_UNIT = {
    None: "NOS-NUMBERS",
    Unit.NOS: "NOS-NUMBERS",
    Unit.PCS: "PCS-PIECES",
    Unit.SET: "SET-SETS",
    Unit.BOX: "BOX-BOX",
    Unit.PACK: "PAC-PACKS",
    Unit.BAG: "BAG-BAGS",
    Unit.DOZEN: "DOZ-DOZENS",
    Unit.KG: "KGS-KILOGRAMS",
    Unit.GRAM: "GMS-GRAMMES",
    Unit.TONNE: "TON-TONNES",
    Unit.LITRE: "LTR-LITRES",
    Unit.METRE: "MTR-METERS",
    Unit.SQFT: "SQF-SQUARE FEET",
}

# The template's list of places spells these differently from `STATE_NAMES`.
TEMPLATE_PLACE_NAMES = {
    "01": "01-Jammu & Kashmir",
    "26": "26-Dadra & Nagar Haveli & Daman & Diu",
    "31": "31-Lakshdweep",
    "35": "35-Andaman & Nicobar Islands",
}
# A document's value repeats on the row of each of its rates.
UNSUMMED_HEADERS = {"Rate", "Total Quantity", "Invoice Value", "Note Value"}

# Maps a header to its value. A sheet takes the headers that it has, and leaves its other columns empty.
SheetRow = dict[str, Any]


def get_uqc(hsn_sac: str | None, unit: Unit | None) -> str:
    return "NA" if is_service_code(hsn_sac) else UQC_BY_UNIT.get(unit, "OTH-OTHERS")


def format_place_of_supply(state_code: str) -> str:
    return TEMPLATE_PLACE_NAMES.get(state_code) or format_state(state_code)


def get_cell_type(header: str) -> CellType:
    if header in ("Invoice date", "Note Date"):
        return "date"
    if header in ("Rate", "Total Quantity", "Total Number", "Cancelled"):
        return "number"
    return "money" if header.endswith(("Value", "Amount", "Supplies")) else "text"


def sum_column(header: str, rows: Sequence[SheetRow]) -> Decimal | None:
    if get_cell_type(header) in ("text", "date") or header in UNSUMMED_HEADERS:
        return None
    return sum((row.get(header, 0) for row in rows), Decimal())


def build_sheet(name: str, rows: Sequence[SheetRow]) -> Gstr1Sheet:
    headers = HEADERS_BY_SHEET[name]
    return Gstr1Sheet(
        name=name,
        headers=headers,
        cell_types=[get_cell_type(header) for header in headers],
        totals=build_cells(*(sum_column(header, rows) for header in headers)),
        rows=[build_cells(*map(row.get, headers)) for row in rows],
    )
