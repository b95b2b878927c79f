from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from decimal import Decimal
from typing import TypeVar

from triveni.billing.gst import is_service_code
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.reports.gstr1.layout import HEADERS_BY_SHEET, SheetRow, build_sheet, format_place_of_supply, get_uqc
from triveni.reports.gstr1.series import summarize_series
from triveni.reports.gstr1.supplies import Supply, load_supplies
from triveni.reports.schemas import Gstr1Workbook, PeriodQuery
from triveni.reports.tables import resolve_period

KeyT = TypeVar("KeyT", bound=Hashable)

MAX_DESCRIPTION_LENGTH = 30


def group_supplies(supplies: Iterable[Supply], get_key: Callable[[Supply], KeyT]) -> defaultdict[KeyT, list[Supply]]:
    groups = defaultdict(list)
    for supply in supplies:
        groups[get_key(supply)].append(supply)
    return groups


def sum_taxable(supplies: Iterable[Supply]) -> Decimal:
    return sum((supply.taxable for supply in supplies), ZERO)


def build_document_row(supplies: Sequence[Supply]) -> SheetRow:
    supply = supplies[0]
    common_values = {
        "GSTIN/UIN of Recipient": supply.buyer_gstin,
        "Receiver Name": supply.buyer_name,
        "Place Of Supply": format_place_of_supply(supply.place_of_supply),
        "Reverse Charge": "N",
        "Rate": supply.gst_pct,
        "Taxable Value": abs(sum_taxable(supplies)),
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


def list_document_rows(supplies: Iterable[Supply]) -> list[SheetRow]:
    groups = group_supplies(supplies, lambda supply: (supply.number, supply.gst_pct))
    return [build_document_row(group) for group in groups.values()]


def summarize_b2cs(supplies: Iterable[Supply]) -> list[SheetRow]:
    groups = group_supplies(supplies, lambda supply: (supply.place_of_supply, supply.gst_pct))
    return [
        {
            "Type": "OE",
            "Place Of Supply": format_place_of_supply(state_code),
            "Rate": rate,
            "Taxable Value": taxable,
            "Cess Amount": ZERO,
        }
        for state_code, rate in sorted(groups)
        if (taxable := sum_taxable(groups[state_code, rate]))
    ]


def summarize_nil_rated(supplies: Iterable[Supply]) -> list[SheetRow]:
    groups = group_supplies(supplies, lambda supply: (bool(supply.buyer_gstin), supply.is_intra_state))
    return [
        {
            "Description": f"{scope} supplies to {buyer} persons",
            "Nil Rated Supplies": sum_taxable(groups[is_registered, is_intra_state]),
        }
        for is_registered, buyer in [(True, "registered"), (False, "unregistered")]
        for is_intra_state, scope in [(False, "Inter-State"), (True, "Intra-State")]
    ]


def build_hsn_row(supplies: Sequence[Supply]) -> SheetRow:
    first_supply = supplies[0]
    taxable = sum_taxable(supplies)
    cgst = sum((supply.component_tax for supply in supplies if supply.is_intra_state), ZERO)
    igst = sum((supply.component_tax for supply in supplies if not supply.is_intra_state), ZERO)
    return {
        "HSN": first_supply.hsn_sac,
        "Description": first_supply.desc.partition("\n")[0][:MAX_DESCRIPTION_LENGTH],
        "UQC": get_uqc(first_supply.hsn_sac, first_supply.unit),
        "Total Quantity": ZERO if is_service_code(first_supply.hsn_sac) else sum(supply.qty for supply in supplies),
        "Total Value": taxable + 2 * cgst + igst,
        "Rate": first_supply.gst_pct,
        "Taxable Value": taxable,
        "Integrated Tax Amount": igst,
        "Central Tax Amount": cgst,
        "State/UT Tax Amount": cgst,
        "Cess Amount": ZERO,
    }


def summarize_hsn(supplies: Iterable[Supply]) -> list[SheetRow]:
    groups = group_supplies(
        supplies, lambda supply: (supply.hsn_sac or "", get_uqc(supply.hsn_sac, supply.unit), supply.gst_pct)
    )
    return [build_hsn_row(groups[key]) for key in sorted(groups)]


def build_gstr1_workbook(context: CompanyContext, query: PeriodQuery) -> Gstr1Workbook:
    context.require_permission(Permission.BOOKS_MANAGE)
    period = resolve_period(context, query)
    supplies = load_supplies(context, period)
    supplies_by_sheet = group_supplies(supplies, lambda supply: supply.sheet_name)
    rows_by_sheet = {
        **{name: list_document_rows(supplies_by_sheet[name]) for name in ("b2b,sez,de", "b2cl", "cdnr", "cdnur")},
        "b2cs": summarize_b2cs(supplies_by_sheet["b2cs"]),
        "exemp": summarize_nil_rated(supplies_by_sheet["exemp"]),
        "hsn(b2b)": summarize_hsn(supply for supply in supplies if supply.buyer_gstin),
        "hsn(b2c)": summarize_hsn(supply for supply in supplies if not supply.buyer_gstin),
        "docs": summarize_series(context, period),
    }
    return Gstr1Workbook(
        sheets=[build_sheet(name, rows_by_sheet[name]) for name in HEADERS_BY_SHEET],
        missing_hsn_count=sum(supply.line_count for supply in supplies if supply.hsn_sac is None),
    )
