from decimal import Decimal

from sqlalchemy import func

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.ledger.models import Account, DailyTotal, Journal, LedgerEntry
from triveni.ledger.visibility import select_visible_journals
from triveni.reports.financial_statements import sum_net_debits
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import Period, build_cells, build_column, build_figures, resolve_period

GST_COLUMNS = [build_column("tax", "term", "title"), build_column("amount", "money", "amount")]
OUTPUT_TAX_ACCOUNTS = {"igst": Account.OUTPUT_IGST, "cgst": Account.OUTPUT_CGST, "sgst": Account.OUTPUT_SGST}
INPUT_TAX_ACCOUNTS = {"igst": Account.INPUT_IGST, "cgst": Account.INPUT_CGST, "sgst": Account.INPUT_SGST}


def sum_tax_entries(context: CompanyContext, period: Period) -> dict[str, Decimal]:
    """Return each account's net debit without journals: paying or setting off GST is not a sale or a purchase."""
    net_debits = sum_net_debits(context, DailyTotal.date.between(*period))
    journal_totals = context.session.execute(
        select_visible_journals(context)
        .join(LedgerEntry, LedgerEntry.source_id == Journal.id)
        .where(Journal.date.between(*period))
        .with_only_columns(LedgerEntry.account, func.sum(LedgerEntry.debit - LedgerEntry.credit))
        .group_by(LedgerEntry.account)
    )
    for account, net_debit in journal_totals:
        net_debits[account] = net_debits.get(account, ZERO) - net_debit
    return net_debits


def build_gst_summary(context: CompanyContext, query: ReportQuery) -> ReportTable:
    context.require_permission(Permission.BOOKS_MANAGE)
    net_debits = sum_tax_entries(context, resolve_period(context, query))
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
