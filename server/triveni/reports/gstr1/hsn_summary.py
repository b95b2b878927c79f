from collections.abc import Iterable, Iterator
from decimal import Decimal

from triveni.billing.gst import TaxGroup, is_service_code
from triveni.core.money import ZERO, round_money
from triveni.reports.gstr1.layout import SheetRow, get_uqc
from triveni.reports.gstr1.supplies import Supply, SupplyLine

MAX_DESCRIPTION_LENGTH = 30


def list_line_taxes(supply: Supply) -> Iterator[tuple[SupplyLine, TaxGroup]]:
    """Split each rate's tax between its lines in proportion to their amounts, keeping the sum exact."""
    remainders = {group.gst_pct: group for group in supply.tax_groups}
    for line in supply.lines:
        remainder = remainders[line.gst_pct]
        share = line.amount / remainder.taxable if remainder.taxable else ZERO
        half_tax, igst = round_money(remainder.cgst * share), round_money(remainder.igst * share)
        remainders[line.gst_pct] = TaxGroup(
            line.gst_pct,
            remainder.taxable - line.amount,
            remainder.cgst - half_tax,
            remainder.sgst - half_tax,
            remainder.igst - igst,
        )
        yield line, TaxGroup(line.gst_pct, line.amount, half_tax, half_tax, igst)


def summarize_hsn(supplies: Iterable[Supply]) -> list[SheetRow]:
    """Sum the lines per code, unit and rate, net of credit notes."""
    rows: dict[tuple[str, str, Decimal], SheetRow] = {}
    for supply in supplies:
        for line, tax in list_line_taxes(supply):
            uqc = get_uqc(line.hsn_sac, line.unit)
            labels = {
                "HSN": line.hsn_sac,
                "Description": line.desc[:MAX_DESCRIPTION_LENGTH],
                "UQC": uqc,
                "Rate": line.gst_pct,
            }
            row = rows.setdefault((line.hsn_sac or "", uqc, line.gst_pct), labels)
            amounts = {
                "Total Quantity": ZERO if is_service_code(line.hsn_sac) else line.qty,
                "Total Value": tax.taxable + tax.cgst + tax.sgst + tax.igst,
                "Taxable Value": tax.taxable,
                "Integrated Tax Amount": tax.igst,
                "Central Tax Amount": tax.cgst,
                "State/UT Tax Amount": tax.sgst,
                "Cess Amount": ZERO,
            }
            for header, amount in amounts.items():
                row[header] = row.get(header, ZERO) + supply.sign * amount
    return [rows[key] for key in sorted(rows)]
