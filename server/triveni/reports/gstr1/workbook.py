from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from triveni.billing.gst import TaxGroup
from triveni.billing.states import format_state
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.reports.gstr1.hsn_summary import summarize_hsn
from triveni.reports.gstr1.layout import HEADERS_BY_SHEET, SheetRow, build_sheet
from triveni.reports.gstr1.supplies import Supply, load_supplies
from triveni.reports.schemas import Gstr1Workbook, PeriodQuery
from triveni.reports.tables import resolve_period


def build_document_row(supply: Supply, group: TaxGroup) -> SheetRow:
    common_values = {
        "GSTIN/UIN of Recipient": supply.buyer_gstin,
        "Receiver Name": supply.buyer_name,
        "Place Of Supply": format_state(supply.place_of_supply),
        "Reverse Charge": "N",
        "Rate": group.gst_pct,
        "Taxable Value": group.taxable,
        "Cess Amount": ZERO,
    }
    if supply.is_credit_note:
        return common_values | {
            "Note Number": supply.number,
            "Note Date": supply.date,
            "Note Value": supply.total,
            "Note Type": "C",
            "Note Supply Type": "Regular B2B",
            "UR Type": "B2CL",
        }
    return common_values | {
        "Invoice Number": supply.number,
        "Invoice date": supply.date,
        "Invoice Value": supply.total,
        "Invoice Type": "Regular B2B",
    }


def list_taxed_groups(supplies: Sequence[Supply], sheet_name: str) -> list[tuple[Supply, TaxGroup]]:
    return [
        (supply, group)
        for supply in supplies
        if supply.sheet_name == sheet_name
        for group in supply.tax_groups
        if group.gst_pct
    ]


def summarize_b2cs(supplies: Sequence[Supply]) -> list[SheetRow]:
    totals: dict[tuple[str, Decimal], Decimal] = defaultdict(Decimal)
    for supply, group in list_taxed_groups(supplies, "b2cs"):
        totals[supply.place_of_supply, group.gst_pct] += supply.sign * group.taxable
    return [
        {
            "Type": "OE",
            "Place Of Supply": format_state(state_code),
            "Rate": rate,
            "Taxable Value": taxable,
            "Cess Amount": ZERO,
        }
        for (state_code, rate), taxable in sorted(totals.items())
        if taxable
    ]


def summarize_nil_rated(supplies: Sequence[Supply]) -> list[SheetRow]:
    totals = {
        (scope, buyer): ZERO for buyer in ("registered", "unregistered") for scope in ("Inter-State", "Intra-State")
    }
    for supply in supplies:
        scope = "Intra-State" if supply.is_intra_state else "Inter-State"
        buyer = "registered" if supply.buyer_gstin else "unregistered"
        totals[scope, buyer] += supply.sign * sum(group.taxable for group in supply.tax_groups if not group.gst_pct)
    return [
        {"Description": f"{scope} supplies to {buyer} persons", "Nil Rated Supplies": amount}
        for (scope, buyer), amount in totals.items()
    ]


def summarize_series(supplies: Sequence[Supply]) -> list[SheetRow]:
    series: dict[tuple[bool, str], list[Supply]] = defaultdict(list)
    # Sorting by length first puts counter 10000 after 9999.
    for supply in sorted(supplies, key=lambda supply: (len(supply.number), supply.number)):
        series[supply.is_credit_note, supply.number.rpartition("/")[0]].append(supply)
    return [
        {
            "Nature of Document": "Credit Note" if is_credit_note else "Invoices for outward supply",
            "Sr. No. From": documents[0].number,
            "Sr. No. To": documents[-1].number,
            "Total Number": len(documents),
            "Cancelled": sum(document.is_cancelled for document in documents),
        }
        for (is_credit_note, _prefix), documents in sorted(series.items())
    ]


def build_gstr1_workbook(context: CompanyContext, query: PeriodQuery) -> Gstr1Workbook:
    context.require_permission(Permission.BOOKS_MANAGE)
    numbered_supplies = load_supplies(context, resolve_period(context, query))
    supplies = [supply for supply in numbered_supplies if not supply.is_cancelled]
    rows_by_sheet = {
        name: [build_document_row(supply, group) for supply, group in list_taxed_groups(supplies, name)]
        for name in ("b2b,sez,de", "b2cl", "cdnr", "cdnur")
    } | {
        "b2cs": summarize_b2cs(supplies),
        "exemp": summarize_nil_rated(supplies),
        "hsn(b2b)": summarize_hsn(supply for supply in supplies if supply.buyer_gstin),
        "hsn(b2c)": summarize_hsn(supply for supply in supplies if not supply.buyer_gstin),
        "docs": summarize_series(numbered_supplies),
    }
    return Gstr1Workbook(
        sheets=[build_sheet(name, rows_by_sheet[name]) for name in HEADERS_BY_SHEET],
        missing_hsn_count=sum(line.hsn_sac is None for supply in supplies for line in supply.lines),
    )
