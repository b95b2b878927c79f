import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import joinedload, selectinload

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import NotFoundError
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.rental.challans.schemas import ChallanQuery
from triveni.rental.models import IS_INVOICE_CANCELLED, Challan, ChallanLine, ChallanStatus, RentalCharge
from triveni.rental.search import match_challan_search
from triveni.rental.visibility import select_visible_challans, select_visible_lines

CHALLAN_SORT_ORDER = SortOrder(Challan.date, Challan.number, descending=True)
CONTRACT_WARNING_PERIOD = dt.timedelta(days=30)
CHALLAN_LOAD_OPTIONS = (
    selectinload(Challan.lines).joinedload(ChallanLine.asset, innerjoin=True),
    selectinload(Challan.actions),
    joinedload(Challan.deposit),
)


def select_challans_with_lines(context: CompanyContext) -> Select[Challan]:
    return select_visible_challans(context).options(*CHALLAN_LOAD_OPTIONS)


def load_challan(context: CompanyContext, challan_id: UUID) -> Challan:
    """Return the challan as it is stored now, even if the session has loaded it before."""
    context.session.flush()
    challans = select_challans_with_lines(context).execution_options(populate_existing=True)
    return get_record(context, challans, challan_id)


def lock_customer_rentals(context: CompanyContext, customer_id: UUID) -> None:
    """Serialize everything that changes or bills the rentals of one customer."""
    context.acquire_lock(f"rental:{customer_id}")


def lock_challan(context: CompanyContext, challan_id: UUID) -> Challan:
    context.require_permission(Permission.RENTAL_WRITE)
    lock_customer_rentals(context, get_record(context, select_visible_challans(context), challan_id).customer_id)
    return load_challan(context, challan_id)


def get_line_challan_id(context: CompanyContext, line_id: UUID) -> UUID:
    challan_id = context.session.scalar(
        select_visible_lines(context).where(ChallanLine.id == line_id).with_only_columns(ChallanLine.challan_id)
    )
    if challan_id is None:
        raise NotFoundError(f"ChallanLine id={line_id} does not exist or is not visible")
    return challan_id


def select_invoiced_charges() -> Select[RentalCharge]:
    """Select the charges that link challans to uncancelled invoices. The statement is joined to `ChallanLine`."""
    return select(RentalCharge).join_from(RentalCharge, ChallanLine).where(~IS_INVOICE_CANCELLED)


def match_ending_contract(context: CompanyContext) -> ColumnElement[bool]:
    return and_(Challan.status == ChallanStatus.OPEN, Challan.contract_end <= context.today + CONTRACT_WARNING_PERIOD)


def select_listed_challans(context: CompanyContext, query: ChallanQuery) -> Select[Challan]:
    challans = select_challans_with_lines(context)
    if query.q:
        challans = challans.where(match_challan_search(context, query.q))
    if query.customer_id:
        challans = challans.where(Challan.customer_id == query.customer_id)
    if query.invoice_id:
        charges = select_invoiced_charges().where(RentalCharge.invoice_id == query.invoice_id)
        challans = challans.where(Challan.id.in_(charges.with_only_columns(ChallanLine.challan_id)))
    if query.status:
        challans = challans.where(Challan.status.in_(query.status))
    if query.is_ending:
        challans = challans.where(match_ending_contract(context))
    return challans


def list_challans(context: CompanyContext, query: ChallanQuery) -> RowPage[Challan]:
    return fetch_page(context.session, select_listed_challans(context, query), CHALLAN_SORT_ORDER, query)
