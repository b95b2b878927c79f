from decimal import Decimal

from sqlalchemy import func, select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.ledger.models import Account, LedgerEntry
from triveni.records.models import RecordType
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, resolve_period

GST_COLUMNS = [build_column("tax", "term", "title"), build_column("amount", "money", "amount")]
OUTPUT_TAX_ACCOUNTS = {"igst": Account.OUTPUT_IGST, "cgst": Account.OUTPUT_CGST, "sgst": Account.OUTPUT_SGST}
INPUT_TAX_ACCOUNTS = {"igst": Account.INPUT_IGST, "cgst": Account.INPUT_CGST, "sgst": Account.INPUT_SGST}


def sum_tax_entries(context: CompanyContext, query: ReportQuery) -> dict[str, Decimal]:
    """Return each tax account's debits less its credits."""
    net_debits = select(LedgerEntry.account, func.sum(LedgerEntry.debit - LedgerEntry.credit)).where(
        LedgerEntry.company_id == context.company.id,
        LedgerEntry.account.in_([*OUTPUT_TAX_ACCOUNTS.values(), *INPUT_TAX_ACCOUNTS.values()]),
        LedgerEntry.date.between(*resolve_period(context, query)),
        # A journal that pays or sets off GST is neither a sale nor a purchase of the period.
        LedgerEntry.source_type != RecordType.JOURNAL,
    )
    return dict(context.session.execute(net_debits.group_by(LedgerEntry.account)).all())


def build_gst_summary(context: CompanyContext, query: ReportQuery) -> ReportTable:
    context.require_permission(Permission.BOOKS_MANAGE)
    net_debits = sum_tax_entries(context, query)
    output_tax = {tax: ZERO - net_debits.get(account, ZERO) for tax, account in OUTPUT_TAX_ACCOUNTS.items()}
    input_credit = {tax: net_debits.get(account, ZERO) for tax, account in INPUT_TAX_ACCOUNTS.items()}
    sections = {
        "output_tax": output_tax,
        "input_credit": input_credit,
        "net_tax": {tax: output_tax[tax] - input_credit[tax] for tax in output_tax},
    }
    totals = {section: sum(amounts.values(), ZERO) for section, amounts in sections.items()}
    rows = []
    for section, amounts in sections.items():
        rows += [ReportRow(cells=build_cells(tax, amount), section=section) for tax, amount in amounts.items()]
        rows.append(ReportRow(cells=build_cells("total", totals[section]), section=section, is_total=True))
    return ReportTable(figures=build_figures(totals), columns=GST_COLUMNS, items=rows, next_cursor=None)
