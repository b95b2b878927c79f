from sqlalchemy import ColumnElement, Select, and_, select

from triveni.companies.context import CompanyContext
from triveni.core.records import select_company_rows
from triveni.customers.visibility import match_permitted_customer
from triveni.rental.models import Asset, BillingRun, Challan, ChallanAction, ChallanLine


def select_visible_assets(context: CompanyContext, *, deleted: bool = False) -> Select[Asset]:
    return select_company_rows(Asset, context.company_id, deleted)


def match_visible_challan(context: CompanyContext) -> ColumnElement[bool]:
    return and_(Challan.company_id == context.company_id, match_permitted_customer(context, Challan.customer_id))


def select_visible_challans(context: CompanyContext) -> Select[Challan]:
    return select(Challan).where(match_visible_challan(context))


def select_visible_lines(context: CompanyContext) -> Select[ChallanLine]:
    """The statement is joined to `Challan`."""
    lines = select(ChallanLine).join(Challan, Challan.id == ChallanLine.challan_id)
    return lines.where(ChallanLine.company_id == context.company_id, match_visible_challan(context))


def select_visible_challan_actions(context: CompanyContext) -> Select[ChallanAction]:
    return select(ChallanAction).join(Challan).where(match_visible_challan(context))


def select_visible_billing_runs(context: CompanyContext) -> Select[BillingRun]:
    return select(BillingRun).filter_by(company_id=context.company_id, created_by_id=context.user_id)
